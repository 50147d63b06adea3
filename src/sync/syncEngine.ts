import type { KeyValueStorage } from '../platform/storage';
import type { ChangedResourceDto, ListDeltaDto } from '../services/generated';
import { createItemActions } from './itemActions';
import { createListActions } from './listActions';
import { ListFetcher } from './listFetcher';
import { ListSelectors } from './listSelectors';
import { LiveConnection, type ChangeMessage, type LiveSocket } from './liveConnection';
import { OutboxSender } from './outboxSender';
import { ServerClock } from './serverClock';
import { createShoppingActions } from './shoppingActions';
import { SyncStorage } from './syncStorage';
import { createSyncStore, removeStoredList } from './syncStore';
import type { SyncTransport } from './transport';
import type { ItemEstimate } from './types';

type Resource = ChangedResourceDto['resource'];
const RESOURCES: Resource[] = ['account', 'household', 'people', 'recipes', 'stores', 'lists'];

export interface SyncEngineOptions {
  userId: string;
  token: string;
  /** Holds the records of this account only. */
  storage: KeyValueStorage;
  transport: SyncTransport;
  createSocket(): LiveSocket;
  getDeviceTimeMs(): number;
  estimateItem(text: string): ItemEstimate;
  /** Server data outside the store has changed, or may have during a gap in the connection. */
  onResourceChanged(resource: Resource): void;
}

/** Connects the store, storage, outbox, fetcher and socket of one signed-in account. */
export function createSyncEngine(options: SyncEngineOptions) {
  const store = createSyncStore();
  const selectors = new ListSelectors(options.userId);
  const storage = new SyncStorage(store, options.storage);
  const clock = new ServerClock(store, options.getDeviceTimeMs);
  const fetcher = new ListFetcher(store, options.transport, clock);
  const sender = new OutboxSender(store, storage, options.transport, clock, fetcher);
  const context = { store, selectors, sender, clock, estimateItem: options.estimateItem };
  const itemActions = createItemActions(context);
  let isInForeground = false;

  const connection = new LiveConnection({
    token: options.token,
    createSocket: options.createSocket,
    onChange: receiveChange,
    onConnected() {
      void refreshLists();
      RESOURCES.forEach(resource => options.onResourceChanged(resource));
    },
    // If this request fails too, the app is offline. If not, it polls for changes until the socket reconnects.
    onDisconnected: () => fetcher.refreshLists(),
  });

  function receiveChange(message: ChangeMessage): void {
    switch (message.event) {
      case 'listChanged':
        fetcher.receiveDelta(message.data);
        break;
      case 'listRemoved':
        removeStoredList(store, message.data.id);
        // A fetch that is in flight can bring the list back; the index that follows it cannot.
        void fetcher.refreshLists();
        break;
      case 'resourceChanged':
        if (message.data.resource !== 'recipes') void fetcher.refreshLists();
        options.onResourceChanged(message.data.resource);
        break;
    }
  }

  /** Sends the outbox and fetches every changed list. Resolves to whether the fetch succeeded. */
  function refreshLists(): Promise<boolean> {
    void sender.task.run();
    return fetcher.refreshLists();
  }

  function refreshList(listId: string): Promise<boolean> {
    void sender.task.run();
    return fetcher.refreshList(listId);
  }

  store.subscribe((state, previousState) => {
    if (previousState.hasFetchFailed && !state.hasFetchFailed) sender.task.retryNow();
    if (previousState.hasSendFailed && !state.hasSendFailed) fetcher.task.retryNow();
  });

  return {
    store,
    selectors,

    actions: {
      ...itemActions,
      ...createListActions(context),
      ...createShoppingActions(context, itemActions),
      refreshList,
      refreshLists,
      /** Resolves to true once the server has every edit made so far, or to false when it cannot be reached. */
      sendOutbox: () => sender.task.run(),
      /** Stores a delta that another request returned. */
      receiveDelta: (delta: ListDeltaDto) => fetcher.receiveDelta(delta),
    },

    /** Call once, before any action. */
    load: () => storage.load(),

    /** Resolves when every edit made so far is in storage. */
    save: () => storage.flush(),

    enterForeground(): void {
      isInForeground = true;
      connection.connect();
      void refreshLists();
    },

    /** Timers stop in the background, so the socket closes now and not after a delay. */
    enterBackground(): void {
      isInForeground = false;
      connection.disconnect();
    },

    /** The device's report is a hint: only a successful request clears the offline status. */
    reportNetworkChange(isConnected: boolean): void {
      if (!isConnected) store.setState({ hasFetchFailed: true });
      else if (isInForeground) connection.connect();
      void refreshLists();
    },

    /** Resolves when the last write to storage is done. */
    stop(): Promise<void> {
      connection.disconnect();
      sender.task.stop();
      fetcher.task.stop();
      return storage.close();
    },
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
export type SyncActions = SyncEngine['actions'];
