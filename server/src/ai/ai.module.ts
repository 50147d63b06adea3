import { Module } from '@nestjs/common';
import { HouseholdsModule } from '../households/households.module';
import { AiUsageService } from './ai-usage.service';
import { AiController } from './ai.controller';
import { DishReviewController } from './dish-review.controller';
import { ParseService } from './parse.service';
import { RecipeGenerationService } from './recipe-generation.service';

@Module({
  imports: [HouseholdsModule],
  controllers: [AiController, DishReviewController],
  providers: [AiUsageService, ParseService, RecipeGenerationService],
  exports: [AiUsageService, ParseService, RecipeGenerationService],
})
export class AiModule {}
