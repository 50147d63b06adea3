import type { EntityManager, FindOptionsWhere } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user';
import { Recipe } from './entities/recipe.entity';

type Reader = Pick<AuthenticatedUser, 'id' | 'householdId'>;

/** The alternatives under which `user` may read a recipe. */
export function getVisibilityConditions({ id, householdId }: Reader): FindOptionsWhere<Recipe>[] {
  return [
    { householdId, isPrivate: false },
    { householdId, ownerId: id },
  ];
}

/** Returns the household's shared recipes and the private ones of `user`, most recently changed first. */
export function findVisibleRecipes(manager: EntityManager, user: Reader): Promise<Recipe[]> {
  return manager.find(Recipe, { where: getVisibilityConditions(user), order: { updatedAt: 'DESC', id: 'ASC' } });
}
