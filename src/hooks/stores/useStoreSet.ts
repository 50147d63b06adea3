import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSyncActions } from '../../contexts/SyncContext';
import { saveStoreSet } from '../../services/generated';
import { queryKeys } from '../../services/queryKeys';

/** Saves the account's default branches, then fetches the lists that are priced at them. */
export function useSaveStoreSetMutation() {
  const queryClient = useQueryClient();
  const { refreshLists } = useSyncActions();
  return useMutation({
    mutationFn: async (branchIds: string[]) => (await saveStoreSet({ body: { branchIds } })).data,
    async onSuccess(storeSet) {
      queryClient.setQueryData(queryKeys.storeSet, storeSet);
      await refreshLists();
    },
  });
}
