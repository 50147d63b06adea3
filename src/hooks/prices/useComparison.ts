import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSyncActions } from '../../contexts/SyncContext';
import { priceList, type ComparisonDto } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';
import type { SyncActions } from '../../sync/syncEngine';
import type { ListView } from '../../sync/types';
import { useHasUnsentPriceEdits } from '../lists/useSyncStatus';

export async function requestPrices({ sendOutbox, refreshList }: SyncActions, listId: string): Promise<ComparisonDto> {
  await sendOutbox();
  const comparison = (await priceList({ body: { listId } })).data;
  // Pricing stores new matches on the list, and the socket that would bring them may be down.
  void refreshList(listId);
  return comparison;
}

/** Prices `list` on every visit and after every change. `isOutdated` holds while the result predates a change. */
export function useComparison(list: ListView) {
  const syncActions = useSyncActions();
  const isFocused = useIsFocused();
  const hasUnsentEdits = useHasUnsentPriceEdits(list.id);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.comparison(list.id),
    queryFn: () => requestPrices(syncActions, list.id),
    gcTime: 0,
  });
  const isBehindList = data !== undefined && data.version < list.version;

  useEffect(() => {
    if (isFocused && isBehindList) void refetch();
  }, [isBehindList, isFocused, list.version, refetch]);

  return { comparison: data, isOutdated: isBehindList || hasUnsentEdits, error, isFetching, refetch };
}

/** Matches the rows that have no price yet: plain ones, and those whose branch failed. */
export function usePriceList(listId: string) {
  const syncActions = useSyncActions();
  return useMutation({ mutationFn: () => requestPrices(syncActions, listId) });
}
