import { HttpStatus } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { type AuthenticatedUser, canEditSharedRecords } from '../auth/authenticated-user';
import { ApiException, createNotFoundException } from '../errors/api.exception';
import { Recipe } from './entities/recipe.entity';
import { getVisibilityConditions } from './visible-recipes';

export function isReadOnly(user: AuthenticatedUser, { isPrivate }: Pick<Recipe, 'isPrivate'>): boolean {
  return !isPrivate && !canEditSharedRecords(user);
}

export function assertEditable(user: AuthenticatedUser, recipe: Pick<Recipe, 'isPrivate'>): void {
  if (isReadOnly(user, recipe)) {
    const message = 'Shared recipes are read-only until the household’s subscription is renewed.';
    throw new ApiException(HttpStatus.FORBIDDEN, 'recipeReadOnly', message);
  }
}

export async function requireRecipe(
  manager: EntityManager,
  user: AuthenticatedUser,
  id: string,
  lock?: { mode: 'pessimistic_write' },
): Promise<Recipe> {
  const where = getVisibilityConditions(user).map(condition => ({ ...condition, id }));
  const recipe = await manager.findOne(Recipe, { where, lock });
  if (!recipe) throw createNotFoundException('This recipe is no longer available.');
  return recipe;
}

export async function lockEditableRecipe(manager: EntityManager, user: AuthenticatedUser, id: string): Promise<Recipe> {
  const recipe = await requireRecipe(manager, user, id, { mode: 'pessimistic_write' });
  assertEditable(user, recipe);
  return recipe;
}
