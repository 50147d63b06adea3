import { Module } from '@nestjs/common';
import { AiModule } from '../ai/ai.module';
import { HouseholdsModule } from '../households/households.module';
import { RecipeDraftsController } from './recipe-drafts.controller';
import { RecipeDraftsService } from './recipe-drafts.service';
import { RecipeMembershipListener } from './recipe-membership.listener';
import { RecipeViewsService } from './recipe-views.service';
import { RecipesController } from './recipes.controller';
import { RecipesService } from './recipes.service';

@Module({
  imports: [AiModule, HouseholdsModule],
  controllers: [RecipeDraftsController, RecipesController],
  providers: [RecipeDraftsService, RecipeMembershipListener, RecipeViewsService, RecipesService],
})
export class RecipesModule {}
