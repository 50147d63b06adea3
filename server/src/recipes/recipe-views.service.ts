import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { PeopleService } from '../households/people.service';
import type { RecipeDto, RecipeVersionDto } from './dto/recipe.dto';
import { RecipeVersion } from './entities/recipe-version.entity';
import type { Recipe } from './entities/recipe.entity';
import { isReadOnly, requireRecipe } from './recipe-access';
import { createIngredientMarker, type IngredientMarker } from './recipe-content';
import { findVisibleRecipes } from './visible-recipes';

function toRecipeDto(user: AuthenticatedUser, recipe: Recipe, markIngredient: IngredientMarker): RecipeDto {
  return {
    id: recipe.id,
    ownerId: recipe.ownerId,
    name: recipe.name,
    servings: recipe.servings,
    ingredients: recipe.ingredients.map(markIngredient),
    steps: recipe.steps,
    illustration: recipe.illustration,
    sourceType: recipe.sourceType,
    sourceUrl: recipe.sourceUrl,
    currentVersion: recipe.currentVersion,
    isPrivate: recipe.isPrivate,
    isReadOnly: isReadOnly(user, recipe),
    updatedAt: recipe.updatedAt.toISOString(),
  };
}

/** Reads recipes as one user sees them, with the household's avoided ingredients marked. */
@Injectable()
export class RecipeViewsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly peopleService: PeopleService,
  ) {}

  async getRecipes(user: AuthenticatedUser): Promise<RecipeDto[]> {
    const [recipes, markIngredient] = await Promise.all([
      findVisibleRecipes(this.dataSource.manager, user),
      this.getIngredientMarker(user),
    ]);
    return recipes.map(recipe => toRecipeDto(user, recipe, markIngredient));
  }

  async getRecipe(user: AuthenticatedUser, id: string): Promise<RecipeDto> {
    return this.presentRecipe(user, await requireRecipe(this.dataSource.manager, user, id));
  }

  async presentRecipe(user: AuthenticatedUser, recipe: Recipe): Promise<RecipeDto> {
    return toRecipeDto(user, recipe, await this.getIngredientMarker(user));
  }

  async getVersions(user: AuthenticatedUser, recipeId: string): Promise<RecipeVersionDto[]> {
    const { manager } = this.dataSource;
    await requireRecipe(manager, user, recipeId);
    const versions = await manager.find(RecipeVersion, { where: { recipeId }, order: { version: 'DESC' } });
    return versions.map(({ version, snapshot, reason, createdAt }) => ({
      version,
      snapshot,
      reason,
      createdAt: createdAt.toISOString(),
    }));
  }

  async getIngredientMarker(user: AuthenticatedUser): Promise<IngredientMarker> {
    return createIngredientMarker(await this.peopleService.getRestrictions(user.householdId));
  }
}
