import { useSyncState } from '../../contexts/SyncContext';

/** True from a failed request or a lost network until the outbox is acknowledged and the lists are fetched again. */
export function useIsOffline(): boolean {
  return useSyncState(state => state.hasSendFailed || state.hasFetchFailed);
}

export function useUnsentChangeCount(): number {
  return useSyncState(state => state.outbox.filter(entry => entry.type !== 'learnAisleOrder').length);
}

export function useHasUnsentItemEdits(listId: string): boolean {
  return useSyncState(state => state.outbox.some(entry => entry.type === 'editItem' && entry.listId === listId));
}
