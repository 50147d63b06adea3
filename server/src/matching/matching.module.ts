import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { HouseholdsModule } from '../households/households.module';
import { MatchingController } from './matching.controller';
import { MatchingService } from './matching.service';

@Module({
  imports: [CatalogModule, HouseholdsModule],
  controllers: [MatchingController],
  providers: [MatchingService],
  exports: [MatchingService],
})
export class MatchingModule {}
