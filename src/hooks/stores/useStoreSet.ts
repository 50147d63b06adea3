import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncActions } from '../../contexts/SyncContext';
import { getStoreSet, saveStoreSet, updateList, type BranchDto } from '../../services/generated';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { queryKeys } from '../../services/queryKeys';

/** Each save holds the whole set, so saves run one after another and the last tap wins. */
const SAVE_SCOPE = { id: 'storeSet' };

const toRequestBody = (branches: BranchDto[]) => ({ branchIds: branches.map(branch => branch.id) });

export function useStoreSet() {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.storeSet,
    queryFn: async () => (await getStoreSet()).data,
  });
}

/** Saves the account's default branches, then fetches the lists that are priced at them. */
export function useSaveStoreSet() {
  const queryClient = useQueryClient();
  const { refreshLists } = useSyncActions();
  return useMutation({
    scope: SAVE_SCOPE,
    mutationFn: async (branches: BranchDto[]) => (await saveStoreSet({ body: toRequestBody(branches) })).data,
    async onSuccess(storeSet) {
      queryClient.setQueryData(queryKeys.storeSet, storeSet);
      await refreshLists();
    },
  });
}

/** Saves a list's own branches. An empty array returns the list to the defaults. */
export function useSaveListBranches(listId: string) {
  const { receiveDelta, sendOutbox } = useSyncActions();
  return useMutation({
    scope: SAVE_SCOPE,
    async mutationFn(branches: BranchDto[]) {
      // A list that was created a moment ago may still be in the outbox.
      await sendOutbox();
      return (await updateList({ path: { id: listId }, body: toRequestBody(branches) })).data;
    },
    onSuccess: receiveDelta,
  });
}
