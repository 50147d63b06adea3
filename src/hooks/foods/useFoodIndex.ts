import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import { getFoodIndex, type FoodIndexDto } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';

export const foodIndexQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: queryKeys.foodIndex,
  queryFn: async () => (await getFoodIndex()).data,
  // A change to the household's people, and every reconnection, invalidate it.
  staleTime: Infinity,
});

/** Returns the known foods with their conflicts for this household, also offline. See `utils/foodLookup`. */
export function useFoodIndex(): FoodIndexDto | undefined {
  return useQuery(foodIndexQuery).data;
}

export function getCachedFoodIndex(queryClient: QueryClient): FoodIndexDto | undefined {
  return queryClient.getQueryData(foodIndexQuery.queryKey);
}
