import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountState, SyncState } from './types';

export type SyncStore = StoreApi<SyncState>;

export const EMPTY_ACCOUNT_STATE: AccountState = {
  outbox: [],
  rejections: [],
  shoppingSessions: {},
  listPreferences: {},
  members: [],
  clockOffsetMs: 0,
  hasFetchedLists: false,
};

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    ...EMPTY_ACCOUNT_STATE,
    lists: {},
    undoableChange: null,
    hasSendFailed: false,
    hasFetchFailed: false,
    hasStorageFailed: false,
  }));
}

export function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export function removeStoredList(store: SyncStore, listId: string): void {
  store.setState(state => ({
    lists: omitKey(state.lists, listId),
    listPreferences: omitKey(state.listPreferences, listId),
    shoppingSessions: omitKey(state.shoppingSessions, listId),
  }));
}
