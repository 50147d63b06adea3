import { AppState } from 'react-native';
import type { ShortcutInbox, WidgetPublisher } from '../../homeScreen';
import type { ShareInbox } from '../../recipeSources';
import type { Unsubscribe } from '../../unsubscribe';
import AppGroup from '../specs/NativeAppGroupIOS';

/** The queue names and entry fields are those of ios/Shared/AppGroup.swift and its callers. */
type QueueName = 'shortcuts' | 'shares';

interface QueueEntry {
  id: string;
  createdAtMs: number;
  text?: string;
  listId?: string;
  imageUris?: string[];
}

/** Returns the oldest entry first. */
async function readQueue(queueName: QueueName): Promise<QueueEntry[]> {
  const entries = (await AppGroup.readQueue(queueName)).map(json => JSON.parse(json) as QueueEntry);
  return entries.sort((a, b) => a.createdAtMs - b.createdAtMs);
}

/** Another process sends no event, so every return to the foreground counts as a change. */
function subscribeToQueue(queueName: QueueName, handler: () => void): Unsubscribe {
  const subscriptions = [
    AppGroup.onQueueChanged(changedName => {
      if (changedName === queueName) handler();
    }),
    AppState.addEventListener('change', state => state === 'active' && handler()),
  ];
  AppGroup.observeQueues();
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export const widgetPublisher: WidgetPublisher = {
  publishSnapshot: snapshot => AppGroup.writeWidgetSnapshot(JSON.stringify(snapshot)),
};

export const shortcutInbox: ShortcutInbox = {
  readRequests: async () =>
    (await readQueue('shortcuts')).map(({ id, text = '', listId = null }) => ({ id, text, listId })),
  deleteRequest: id => AppGroup.deleteQueueEntry('shortcuts', id),
  onRequest: handler => subscribeToQueue('shortcuts', handler),
};

export const shareInbox: ShareInbox = {
  onShare(handler) {
    async function deliverShares() {
      for (const { id, text = '', imageUris } of await readQueue('shares')) {
        handler(imageUris ? { kind: 'images', imageUris } : { kind: 'text', text });
        await AppGroup.deleteQueueEntry('shares', id);
      }
    }
    // Deliveries run one at a time, so that none reads an entry twice. The next one retries a failure.
    let lastDelivery = Promise.resolve();
    function scheduleDelivery() {
      lastDelivery = lastDelivery.then(deliverShares).catch(() => undefined);
    }
    scheduleDelivery();
    return subscribeToQueue('shares', scheduleDelivery);
  },
};
