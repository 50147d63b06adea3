import { Module } from '@nestjs/common';
import { HouseholdsModule } from '../households/households.module';
import { ListsModule } from '../lists/lists.module';
import { MatchingModule } from '../matching/matching.module';
import { BranchMatcher } from './branch-matcher';
import { ComparisonService } from './comparison.service';
import { ListMatchingService } from './list-matching.service';
import { PreviewService } from './preview.service';
import { PricingController } from './pricing.controller';

@Module({
  imports: [HouseholdsModule, ListsModule, MatchingModule],
  controllers: [PricingController],
  providers: [BranchMatcher, ComparisonService, ListMatchingService, PreviewService],
  exports: [ComparisonService],
})
export class PricingModule {}
