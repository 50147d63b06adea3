import { useQuery } from '@tanstack/react-query';
import { useSyncActions } from '../../contexts/SyncContext';
import { getCartProfiles, type BranchDto } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';
import { requestPrices } from '../prices/useComparison';

/** Returns the chain's cart profile, if it has one, and the unchecked rows whose match at `branch` has low confidence. */
export function useCartPreparation(listId: string, branch: BranchDto) {
  const syncActions = useSyncActions();
  return useQuery({
    queryKey: queryKeys.cartPreparation(listId, branch.id),
    async queryFn() {
      const [profiles, { totals, rows }] = await Promise.all([getCartProfiles(), requestPrices(syncActions, listId)]);
      const lowConfidenceRowIds = totals.find(total => total.branch.id === branch.id)?.lowConfidenceRowIds ?? [];
      return {
        profile: profiles.data.find(profile => profile.chain === branch.chain),
        lowConfidenceRowIds: rows
          .filter(row => !row.checked && lowConfidenceRowIds.includes(row.rowId))
          .map(row => row.rowId),
      };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
