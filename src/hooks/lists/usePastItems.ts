import { queryOptions, useQuery } from '@tanstack/react-query';
import { getPastItems, type PastItemDto } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';

const NO_ITEMS: PastItemDto[] = [];

export const pastItemsQuery = queryOptions({
  ...PERSISTED_QUERY,
  queryKey: queryKeys.pastItems,
  queryFn: async () => (await getPastItems()).data,
});

/** Returns the foods that the household has listed before, also offline. */
export function usePastItems(options?: { refetchOnMount: 'always' }): PastItemDto[] {
  return useQuery({ ...pastItemsQuery, ...options }).data ?? NO_ITEMS;
}
