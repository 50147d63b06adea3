import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useConfirm } from '../../contexts/ConfirmContext';
import { getErrorCode } from '../../services/apiErrors';
import {
  createRecipe,
  deleteRecipe,
  getRecipe,
  restoreRecipeVersion,
  setRecipeSharing,
  updateRecipe,
  type CreateRecipeDto,
  type RecipeDto,
  type UpdateRecipeDto,
} from '../../services/generated';
import { recipesQuery } from './useRecipes';

/** Puts `recipe` first in the cache in place of the entry with `id`; null only removes that entry. */
async function replaceCachedRecipe(queryClient: QueryClient, id: string, recipe: RecipeDto | null): Promise<void> {
  const { queryKey } = recipesQuery;
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, (recipes = []) => [
    ...(recipe ? [recipe] : []),
    ...recipes.filter(other => other.id !== id),
  ]);
  void queryClient.invalidateQueries({ queryKey, exact: true });
}

function useRecipeMutation<Variables, Result extends RecipeDto | null>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: recipe => (recipe ? replaceCachedRecipe(queryClient, recipe.id, recipe) : undefined),
  });
}

export function useCreateRecipe() {
  return useRecipeMutation(async (body: CreateRecipeDto) => (await createRecipe({ body })).data);
}

/** Asks before saving over someone else's newer edit. The result is null when the user declines. */
export function useUpdateRecipe(id: string) {
  const confirm = useConfirm();

  async function saveRecipe(body: UpdateRecipeDto): Promise<RecipeDto | null> {
    try {
      return (await updateRecipe({ path: { id }, body })).data;
    } catch (error) {
      if (getErrorCode(error) !== 'recipeEditConflict') throw error;
    }
    const { data: newerRecipe } = await getRecipe({ path: { id } });
    const isConfirmed = await confirm({
      title: 'Save over a newer edit?',
      message: 'Someone changed this recipe while you were working on it. Their edit will stay in Versions.',
      confirmLabel: 'Save mine',
      cancelLabel: 'Not now',
    });
    return isConfirmed ? saveRecipe({ ...body, baseVersion: newerRecipe.currentVersion }) : null;
  }

  return useRecipeMutation(saveRecipe);
}

export function useRestoreRecipeVersion(id: string) {
  return useRecipeMutation(async (version: number) => (await restoreRecipeVersion({ path: { id, version } })).data);
}

export function useSetRecipeSharing(id: string) {
  return useRecipeMutation(
    async (isPrivate: boolean) => (await setRecipeSharing({ path: { id }, body: { isPrivate } })).data,
  );
}

/** `onDeleted` runs before the recipe leaves the cache, which unmounts the components that show it. */
export function useDeleteRecipe(id: string, onDeleted: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteRecipe({ path: { id } }),
    onSuccess() {
      onDeleted();
      return replaceCachedRecipe(queryClient, id, null);
    },
  });
}
