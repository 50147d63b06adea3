import { Module } from '@nestjs/common';
import { HouseholdsModule } from '../households/households.module';
import { RecipeMembershipListener } from './recipe-membership.listener';
import { RecipeViewsService } from './recipe-views.service';
import { RecipesController } from './recipes.controller';
import { RecipesService } from './recipes.service';

@Module({
  imports: [HouseholdsModule],
  controllers: [RecipesController],
  providers: [RecipeMembershipListener, RecipeViewsService, RecipesService],
})
export class RecipesModule {}
