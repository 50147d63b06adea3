import { shallow } from 'zustand/vanilla/shallow';
import type { KeyValueStorage } from '../platform/storage';
import { joinRecords, LIST_KEY_PREFIX, splitIntoRecords, type ListRecord } from './listRecords';
import { EMPTY_ACCOUNT_STATE, type SyncStore } from './syncStore';
import type { AccountState, OutboxEntry, StoredList } from './types';

const ACCOUNT_KEY = 'sync';
/** Raise when `StoredList` changes shape. Lists in another format are discarded and fetched again. */
const LIST_FORMAT_VERSION = 1;
/** Raise only together with a migration in `load`: this record holds edits that exist nowhere else. */
const ACCOUNT_FORMAT_VERSION = 1;

function pickAccountState(state: AccountState): AccountState {
  const { outbox, rejections, shoppingSessions, listPreferences, members, clockOffsetMs, hasFetchedLists } = state;
  return { outbox, rejections, shoppingSessions, listPreferences, members, clockOffsetMs, hasFetchedLists };
}

/** Undo does not outlive the process, so a removed item is needed only by the outbox or to supersede a late delta. */
function pruneRemovedItems(list: StoredList, outbox: OutboxEntry[]): StoredList {
  const editedItemIds = new Set(outbox.filter(entry => entry.type === 'editItem').map(entry => entry.itemId));
  const items = list.items.filter(
    item => item.status !== 'removed' || item.version > list.version || editedItemIds.has(item.id),
  );
  return { ...list, items };
}

/** Mirrors one account's store in key-value storage: a few records for each list, and one for the rest. */
export class SyncStorage {
  private readonly savedListRecords = new Map<string, ListRecord | null>();
  private savedLists: Record<string, StoredList> | undefined;
  private savedAccountState = EMPTY_ACCOUNT_STATE;
  private lastWrite = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly store: SyncStore,
    private readonly storage: KeyValueStorage,
  ) {}

  /** Fills the store from storage, then saves its every change until `close`. */
  async load(): Promise<void> {
    this.savedAccountState = (await this.readRecord(ACCOUNT_KEY, ACCOUNT_FORMAT_VERSION)) ?? EMPTY_ACCOUNT_STATE;
    const listKeys = (await this.storage.getAllKeys()).filter(key => key.startsWith(LIST_KEY_PREFIX));
    await Promise.all(
      listKeys.map(async key => {
        // A list with an unreadable record is fetched again.
        this.savedListRecords.set(key, await this.readRecord<ListRecord>(key, LIST_FORMAT_VERSION).catch(() => null));
      }),
    );
    const { outbox } = this.savedAccountState;
    const lists = joinRecords(this.savedListRecords).map(list => [list.id, pruneRemovedItems(list, outbox)]);
    this.store.setState({ ...this.savedAccountState, lists: Object.fromEntries(lists) });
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
    if (lists === this.savedLists) return;
    const records = new Map(Object.values(lists).flatMap(splitIntoRecords));
    // Sorting puts a list's fields before its chunks, so an interrupted removal leaves no partial list.
    for (const key of [...this.savedListRecords.keys()].sort()) {
      if (records.has(key)) continue;
      await this.storage.removeItem(key);
      this.savedListRecords.delete(key);
    }
    for (const [key, record] of records) {
      if (shallow(this.savedListRecords.get(key), record)) continue;
      await this.writeRecord(key, LIST_FORMAT_VERSION, record);
      this.savedListRecords.set(key, record);
    }
    this.savedLists = lists;
  }

  private async writeAccountState(accountState: AccountState): Promise<void> {
    if (shallow(accountState, this.savedAccountState)) return;
    await this.writeRecord(ACCOUNT_KEY, ACCOUNT_FORMAT_VERSION, accountState);
    this.savedAccountState = accountState;
  }

  private writeRecord(key: string, formatVersion: number, value: AccountState | ListRecord): Promise<void> {
    return this.storage.setItem(key, JSON.stringify({ formatVersion, value }));
  }

  /** Returns null for a record that is absent, corrupt or in another format. Rejects when the storage itself fails. */
  private async readRecord<Value>(key: string, formatVersion: number): Promise<Value | null> {
    const json = await this.storage.getItem(key);
    try {
      const record: { formatVersion: number; value: Value } | null = JSON.parse(json ?? 'null');
      return record?.formatVersion === formatVersion ? record.value : null;
    } catch {
      return null;
    }
  }
}
