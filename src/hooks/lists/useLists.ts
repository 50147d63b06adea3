import { useShallow } from 'zustand/react/shallow';
import { useSyncEngine, useSyncState } from '../../contexts/SyncContext';
import type { BranchDto } from '../../services/generated';
import type { ListPreferences, ListRow, ListView } from '../../sync/types';

/** Returns every list that the account can read, most recently edited first, including unsent changes. */
export function useLists(): ListView[] {
  const { selectors } = useSyncEngine();
  return useSyncState(useShallow(state => selectors.selectLists(state)));
}

/** Undefined for a list that is deleted, no longer shared or not fetched yet. */
export function useList(listId: string): ListView | undefined {
  const { selectors } = useSyncEngine();
  return useSyncState(state => selectors.selectList(state, listId));
}

/** Returns the row that holds `itemId`. A row's own id is the id of its first item. */
export function useListRow(listId: string, itemId: string): ListRow | undefined {
  const { selectors } = useSyncEngine();
  return useSyncState(state => selectors.selectList(state, listId)?.rows.find(row => row.itemIds.includes(itemId)));
}

/** Returns the branch whose prices and `aisleOrder` the list shows: the one chosen on this device, else the first. */
export function selectActiveBranch(branches: BranchDto[], preferences?: ListPreferences): BranchDto | undefined {
  return branches.find(branch => branch.id === preferences?.activeBranchId) ?? branches.at(0);
}

export function useActiveBranch(listId: string): BranchDto | undefined {
  const { selectors } = useSyncEngine();
  return useSyncState(state =>
    selectActiveBranch(selectors.selectList(state, listId)?.branches ?? [], state.listPreferences[listId]),
  );
}
