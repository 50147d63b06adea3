import { queryOptions, useQuery } from '@tanstack/react-query';
import { getRecipes, getRecipeVersions, type RecipeDto } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';

/** One query holds every recipe in full, so that all of them are readable offline. */
export const recipesQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: queryKeys.recipes,
  queryFn: async () => (await getRecipes()).data,
});

export function useRecipes() {
  return useQuery(recipesQuery);
}

/** Returns undefined once the recipe is deleted or no longer shared. */
export function useRecipe(recipeId: string): RecipeDto | undefined {
  return useRecipes().data?.find(recipe => recipe.id === recipeId);
}

export function useRecipeVersions({ id, currentVersion }: RecipeDto) {
  return useQuery({
    queryKey: queryKeys.recipeVersions(id, currentVersion),
    queryFn: async () => (await getRecipeVersions({ path: { id } })).data,
    enabled: currentVersion > 1,
  });
}
