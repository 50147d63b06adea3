import type { ListFetcher } from './listFetcher';
import { recordRejections, type RejectedEntry } from './rejections';
import { RetryingTask } from './retryingTask';
import type { ServerClock } from './serverClock';
import type { SyncStorage } from './syncStorage';
import { removeStoredList, type SyncStore } from './syncStore';
import { isNotFoundError, RequestRejectedError, type SyncTransport } from './transport';
import type { AisleOrderEntry, ItemEntry, ListEntry, OutboxEntry } from './types';

/** Below the server's limit of 500, so that one request completes within its timeout on a weak connection. */
const MAX_BATCH_SIZE = 100;
const LIST_REMOVED_MESSAGE = 'The list was deleted, or is no longer shared with you.';

/** Returns the operations on one list at the head of `outbox`. */
function getItemBatch(outbox: OutboxEntry[], listId: string): ItemEntry[] {
  const batch: ItemEntry[] = [];
  for (const entry of outbox) {
    if (entry.type !== 'editItem' || entry.listId !== listId || batch.length === MAX_BATCH_SIZE) break;
    batch.push(entry);
  }
  return batch;
}

/** Sends the outbox in order. An entry leaves it only when the server has accepted or refused it. */
export class OutboxSender {
  readonly task = new RetryingTask(
    () => this.drainOutbox(),
    hasSendFailed => this.store.setState({ hasSendFailed }),
  );

  constructor(
    private readonly store: SyncStore,
    private readonly storage: SyncStorage,
    private readonly transport: SyncTransport,
    private readonly clock: ServerClock,
    private readonly fetcher: ListFetcher,
  ) {}

  enqueue(entries: OutboxEntry[]): void {
    this.store.setState(state => ({ outbox: [...state.outbox, ...entries] }));
    void this.task.run();
  }

  private async drainOutbox(): Promise<void> {
    for (;;) {
      const { outbox } = this.store.getState();
      const [entry] = outbox;
      if (!entry) return;
      await this.storage.flush();
      // After sign-out, the transport can hold the token of another account.
      if (this.task.isStopped) return;
      if (entry.type === 'editItem') {
        const batch = getItemBatch(outbox, entry.listId);
        await this.sendEntries(entry.listId, batch, () => this.sendOperations(entry.listId, batch));
      } else if ('listId' in entry) {
        await this.sendEntries(entry.listId, [entry], () => this.sendListEntry(entry));
      } else {
        await this.sendAisleOrderEntry(entry);
      }
    }
  }

  private async sendEntries(
    listId: string,
    entries: (ItemEntry | ListEntry)[],
    send: () => Promise<RejectedEntry[]>,
  ): Promise<void> {
    const rejectedEntries = await send().catch((error: unknown) => {
      if (!(error instanceof RequestRejectedError)) throw error;
      const isListRemoved = isNotFoundError(error);
      if (isListRemoved) removeStoredList(this.store, listId);
      const message = isListRemoved ? LIST_REMOVED_MESSAGE : error.message;
      return entries
        .filter(entry => !(isListRemoved && entry.type === 'deleteList'))
        .map(entry => ({ entry, message, isListReadOnly: false }));
    });
    if (rejectedEntries.length > 0) this.store.setState(state => recordRejections(state, listId, rejectedEntries));
    this.removeEntries(entries);
  }

  private async sendOperations(listId: string, batch: ItemEntry[]): Promise<RejectedEntry[]> {
    const operations = batch.map(({ id, itemId, updatedAt, fields }) => ({ id, itemId, updatedAt, fields }));
    const since = this.store.getState().lists[listId]?.version;
    const result = await this.clock.calibrateWith(() => this.transport.applyOperations(listId, { operations, since }));
    this.fetcher.receiveDelta(result);
    return batch.flatMap(entry => {
      const rejection = result.rejectedOperations.find(operation => operation.id === entry.id);
      return rejection
        ? [{ entry, message: rejection.message, isListReadOnly: rejection.code === 'listReadOnly' }]
        : [];
    });
  }

  private async sendListEntry(entry: ListEntry): Promise<RejectedEntry[]> {
    if (entry.type === 'deleteList') {
      await this.transport.deleteList(entry.listId);
      removeStoredList(this.store, entry.listId);
    } else if (entry.type === 'createList') {
      const { listId: id, name, isPrivate } = entry;
      this.fetcher.receiveDelta(await this.transport.createList({ id, name, isPrivate }));
    } else {
      this.fetcher.receiveDelta(await this.transport.updateList(entry.listId, entry.changes));
    }
    return [];
  }

  private async sendAisleOrderEntry(entry: AisleOrderEntry): Promise<void> {
    try {
      if (entry.type === 'resetAisleOrder') await this.transport.resetAisleOrder(entry.branchId);
      else if (entry.type === 'saveAisleOrder') await this.transport.saveAisleOrder(entry.branchId, entry.aisles);
      else await this.transport.learnAisleOrder(entry.branchId, entry.aisles);
    } catch (error) {
      // A refusal means that the branch no longer exists, so its `aisleOrder` has no further use.
      if (!(error instanceof RequestRejectedError)) throw error;
    }
    this.removeEntries([entry]);
  }

  private removeEntries(entries: OutboxEntry[]): void {
    this.store.setState(state => ({ outbox: state.outbox.filter(entry => !entries.includes(entry)) }));
  }
}
