import { Module } from '@nestjs/common';
import { PricingModule } from '../pricing/pricing.module';
import { CartProfilesService } from './cart-profiles.service';
import { CartRunsController } from './cart-runs.controller';
import { CartRunsService } from './cart-runs.service';

@Module({
  imports: [PricingModule],
  controllers: [CartRunsController],
  providers: [CartProfilesService, CartRunsService],
})
export class CartRunsModule {}
