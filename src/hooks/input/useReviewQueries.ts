import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useSyncActions } from '../../contexts/SyncContext';
import type { RecipeReviewParams } from '../../navigation/types';
import {
  previewItems,
  replaceDish,
  reviewDish,
  type ItemPreviewDto,
  type ProposedItemDto,
  type ReplaceDishDto,
} from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';
import { useActiveBranch } from '../lists/useLists';

/** Returns the match and the existing row of each proposed item, by the same keys. It saves nothing. */
export function useItemPreviews(listId: string, itemByKey: Record<string, ProposedItemDto>) {
  const { sendOutbox } = useSyncActions();
  const branchId = useActiveBranch(listId)?.id;
  const body = { branchId, items: Object.values(itemByKey) };
  return useQuery({
    queryKey: queryKeys.itemPreviews(listId, branchId, itemByKey),
    async queryFn({ signal }): Promise<Partial<Record<string, ItemPreviewDto>>> {
      // A list that was created a moment ago may still be in the outbox.
      await sendOutbox();
      const { items } = (await previewItems({ path: { id: listId }, body, signal })).data;
      return Object.fromEntries(Object.keys(itemByKey).map((key, index) => [key, items[index]]));
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useRecipeAsDish({ recipe: { name, servings, ingredients }, targetServings }: RecipeReviewParams) {
  const body = { name, servings, ingredients, targetServings };
  return useQuery({
    queryKey: queryKeys.recipeAsDish(body),
    queryFn: async () => (await reviewDish({ body })).data,
    gcTime: 0,
  });
}

export function useReplaceDish() {
  return useMutation({ mutationFn: async (body: ReplaceDishDto) => (await replaceDish({ body })).data });
}
