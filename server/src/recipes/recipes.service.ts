import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { type AuthenticatedUser, canEditSharedRecords } from '../auth/authenticated-user';
import { ApiException, createNotFoundException } from '../errors/api.exception';
import { ChangePublisher } from '../events/change-publisher';
import type { RecipeContent } from '../recipe-changes/recipe-content.types';
import { chooseIllustration } from './choose-illustration';
import type { CreateRecipeDto, UpdateRecipeDto } from './dto/recipe.dto';
import { RecipeVersion } from './entities/recipe-version.entity';
import { Recipe } from './entities/recipe.entity';
import { assertEditable, lockEditableRecipe } from './recipe-access';
import { isSameContent, normalizeContent, pickContent } from './recipe-content';
import { MAX_HOUSEHOLD_RECIPE_COUNT } from './recipe-limits';

@Injectable()
export class RecipesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly changePublisher: ChangePublisher,
  ) {}

  /** A member who cannot edit shared recipes gets a private one. Repeating an id saves over its first version. */
  createRecipe(user: AuthenticatedUser, body: CreateRecipeDto): Promise<Recipe> {
    const content = normalizeContent(body);
    return this.changeRecipes(user, async manager => {
      await this.assertBelowRecipeLimit(manager, user.householdId);
      const recipe = manager.create(Recipe, {
        ...content,
        id: body.id,
        householdId: user.householdId,
        ownerId: user.id,
        isPrivate: Boolean(body.isPrivate) || !canEditSharedRecords(user),
        illustration: chooseIllustration(content),
        sourceType: body.sourceType,
        sourceUrl: body.sourceUrl ?? null,
        currentVersion: 1,
        updatedAt: new Date(),
      });
      await manager.createQueryBuilder().insert().into(Recipe).values(recipe).orIgnore().execute();
      return this.saveEdit(manager, await lockEditableRecipe(manager, user, body.id), { ...content, baseVersion: 1 });
    });
  }

  updateRecipe(user: AuthenticatedUser, id: string, body: UpdateRecipeDto): Promise<Recipe> {
    const edit = { ...body, ...normalizeContent(body) };
    return this.changeRecipes(user, async manager =>
      this.saveEdit(manager, await lockEditableRecipe(manager, user, id), edit),
    );
  }

  restoreVersion(user: AuthenticatedUser, recipeId: string, version: number): Promise<Recipe> {
    return this.changeRecipes(user, async manager => {
      const recipe = await lockEditableRecipe(manager, user, recipeId);
      const earlier = await manager.findOneBy(RecipeVersion, { recipeId, version });
      if (!earlier) throw createNotFoundException('That version is not available.');
      if (isSameContent(recipe, earlier.snapshot)) return recipe;
      return this.supersedeVersion(manager, recipe, earlier.snapshot, `Before restoring version ${version}`);
    });
  }

  setSharing(user: AuthenticatedUser, id: string, isPrivate: boolean): Promise<Recipe> {
    return this.changeRecipes(user, async manager => {
      const recipe = await lockEditableRecipe(manager, user, id);
      if (recipe.ownerId !== user.id) {
        const message = 'Only the person who added a recipe can change who sees it.';
        throw new ApiException(HttpStatus.FORBIDDEN, 'notRecipeOwner', message);
      }
      assertEditable(user, { isPrivate });
      await manager.update(Recipe, id, { isPrivate });
      return { ...recipe, isPrivate };
    });
  }

  deleteRecipe(user: AuthenticatedUser, id: string): Promise<void> {
    return this.changeRecipes(user, async manager => {
      await lockEditableRecipe(manager, user, id);
      await manager.delete(Recipe, id);
    });
  }

  private async assertBelowRecipeLimit(manager: EntityManager, householdId: string): Promise<void> {
    if ((await manager.countBy(Recipe, { householdId })) >= MAX_HOUSEHOLD_RECIPE_COUNT) {
      const message = `A household can keep up to ${MAX_HOUSEHOLD_RECIPE_COUNT} recipes. Delete one to make room.`;
      throw new ApiException(HttpStatus.CONFLICT, 'tooManyRecipes', message);
    }
  }

  private async saveEdit(manager: EntityManager, recipe: Recipe, edit: UpdateRecipeDto): Promise<Recipe> {
    // Equal content is either no edit or the repeat of a request whose response was lost.
    if (isSameContent(recipe, edit)) return recipe;
    if (edit.baseVersion !== recipe.currentVersion) {
      throw new ApiException(HttpStatus.CONFLICT, 'recipeEditConflict', 'Someone else has changed this recipe.');
    }
    const reason = edit.changeRequest ? `Before “${edit.changeRequest}”` : 'Before editing';
    return this.supersedeVersion(manager, recipe, pickContent(edit), reason);
  }

  private async supersedeVersion(
    manager: EntityManager,
    recipe: Recipe,
    content: RecipeContent,
    reason: string,
  ): Promise<Recipe> {
    const version = recipe.currentVersion;
    await manager.insert(RecipeVersion, { recipeId: recipe.id, version, snapshot: pickContent(recipe), reason });
    const columns = {
      ...content,
      illustration: chooseIllustration(content),
      currentVersion: version + 1,
      updatedAt: new Date(),
    };
    await manager.update(Recipe, recipe.id, columns);
    return { ...recipe, ...columns };
  }

  private changeRecipes<Result>(
    { householdId }: AuthenticatedUser,
    applyChange: (manager: EntityManager) => Promise<Result>,
  ): Promise<Result> {
    return this.dataSource.transaction(async manager => {
      const result = await applyChange(manager);
      await this.changePublisher.publish(manager, { householdId }, 'recipes');
      return result;
    });
  }
}
