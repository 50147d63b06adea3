import { useSyncState } from '../../contexts/SyncContext';

const PRICE_NEUTRAL_FIELDS = ['aisle', 'checked', 'note'];

/** True from a failed request or a lost network until the outbox is acknowledged and the lists are fetched again. */
export function useIsOffline(): boolean {
  return useSyncState(state => state.hasSendFailed || state.hasFetchFailed);
}

export function useUnsentChangeCount(): number {
  return useSyncState(state => state.outbox.filter(entry => entry.type !== 'learnAisleOrder').length);
}

/** True while the outbox holds an edit that can change the list's totals. */
export function useHasUnsentPriceEdits(listId: string): boolean {
  return useSyncState(state =>
    state.outbox.some(
      entry =>
        entry.type === 'editItem' &&
        entry.listId === listId &&
        Object.keys(entry.fields).some(field => !PRICE_NEUTRAL_FIELDS.includes(field)),
    ),
  );
}
