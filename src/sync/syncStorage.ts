import { shallow } from 'zustand/vanilla/shallow';
import type { KeyValueStorage } from '../platform/storage';
import { EMPTY_ACCOUNT_STATE, type SyncStore } from './syncStore';
import type { AccountState, OutboxEntry, StoredList } from './types';

const ACCOUNT_KEY = 'sync';
const LIST_KEY_PREFIX = 'list/';
/** Raise when `StoredList` changes shape. Lists in another format are discarded and fetched again. */
const LIST_FORMAT_VERSION = 1;
/** Raise only together with a migration in `load`: this record holds edits that exist nowhere else. */
const ACCOUNT_FORMAT_VERSION = 1;

function pickAccountState(state: AccountState): AccountState {
  const { outbox, rejections, shoppingSessions, listPreferences, members, clockOffsetMs, hasFetchedLists } = state;
  return { outbox, rejections, shoppingSessions, listPreferences, members, clockOffsetMs, hasFetchedLists };
}

/** Undo does not outlive the process, so a removed item is needed only by the outbox or to outrank a late delta. */
function pruneRemovedItems(list: StoredList, outbox: OutboxEntry[]): StoredList {
  const editedItemIds = new Set(outbox.filter(entry => entry.type === 'editItem').map(entry => entry.itemId));
  const items = list.items.filter(
    item => item.status !== 'removed' || item.version > list.version || editedItemIds.has(item.id),
  );
  return { ...list, items };
}

/** Mirrors one account's store in key-value storage: one record for each list and one for everything else. */
export class SyncStorage {
  private readonly savedLists = new Map<string, StoredList>();
  private savedAccountState = EMPTY_ACCOUNT_STATE;
  private lastWrite = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly store: SyncStore,
    private readonly storage: KeyValueStorage,
  ) {}

  /** Fills the store from storage, then saves its every change until `close`. */
  async load(): Promise<void> {
    const listKeys = (await this.storage.getAllKeys()).filter(key => key.startsWith(LIST_KEY_PREFIX));
    const [accountState, ...storedLists] = await Promise.all([
      this.readRecord<AccountState>(ACCOUNT_KEY, ACCOUNT_FORMAT_VERSION),
      // An unreadable list is fetched again.
      ...listKeys.map(key => this.readRecord<StoredList>(key, LIST_FORMAT_VERSION).catch(() => null)),
    ]);
    this.savedAccountState = accountState ?? EMPTY_ACCOUNT_STATE;
    for (const list of storedLists) {
      if (list) this.savedLists.set(list.id, pruneRemovedItems(list, this.savedAccountState.outbox));
    }
    this.store.setState({ ...this.savedAccountState, lists: Object.fromEntries(this.savedLists) });
    this.store.subscribe((state, previousState) => {
      if (state.hasStorageFailed === previousState.hasStorageFailed) void this.flush();
    });
  }

  /** Resolves when the current state is saved. A failure sets `hasStorageFailed`, and the next flush retries. */
  flush(): Promise<void> {
    if (this.isClosed) return this.lastWrite;
    this.lastWrite = this.lastWrite
      .then(() => this.writeChanges())
      .then(
        () => this.setStorageFailed(false),
        () => this.setStorageFailed(true),
      );
    return this.lastWrite;
  }

  /** Resolves when the writes already requested are done. No write starts afterwards. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.lastWrite;
  }

  private setStorageFailed(hasStorageFailed: boolean): void {
    if (this.store.getState().hasStorageFailed !== hasStorageFailed) this.store.setState({ hasStorageFailed });
  }

  /** Lists are written first, so that an entry leaves the stored outbox only after the delta that acknowledges it. */
  private async writeChanges(): Promise<void> {
    const state = this.store.getState();
    try {
      await this.writeLists(state.lists);
    } finally {
      await this.writeAccountState(pickAccountState(state));
    }
  }

  private async writeLists(lists: Record<string, StoredList>): Promise<void> {
    for (const listId of this.savedLists.keys()) {
      if (listId in lists) continue;
      await this.storage.removeItem(LIST_KEY_PREFIX + listId);
      this.savedLists.delete(listId);
    }
    for (const list of Object.values(lists)) {
      if (this.savedLists.get(list.id) === list) continue;
      await this.writeRecord(LIST_KEY_PREFIX + list.id, LIST_FORMAT_VERSION, list);
      this.savedLists.set(list.id, list);
    }
  }

  private async writeAccountState(accountState: AccountState): Promise<void> {
    if (shallow(accountState, this.savedAccountState)) return;
    await this.writeRecord(ACCOUNT_KEY, ACCOUNT_FORMAT_VERSION, accountState);
    this.savedAccountState = accountState;
  }

  private writeRecord(key: string, formatVersion: number, value: AccountState | StoredList): Promise<void> {
    return this.storage.setItem(key, JSON.stringify({ formatVersion, value }));
  }

  private async readRecord<Value>(key: string, formatVersion: number): Promise<Value | null> {
    const json = await this.storage.getItem(key);
    const record: { formatVersion: number; value: Value } | null = json === null ? null : JSON.parse(json);
    return record?.formatVersion === formatVersion ? record.value : null;
  }
}
