import { AppState } from 'react-native';
import AppGroup from '../specs/NativeAppGroupIOS';
import { shareInbox, shortcutInbox } from './appGroup';

jest.mock('../specs/NativeAppGroupIOS', () => ({
  readQueue: jest.fn(),
  deleteQueueEntry: jest.fn(),
  observeQueues: jest.fn(),
  onQueueChanged: jest.fn(),
}));

let entries;

const flushPromises = () => new Promise(setImmediate);
const enterForeground = () => AppState.addEventListener.mock.lastCall[1]('active');

beforeEach(() => {
  entries = [];
  AppGroup.readQueue.mockImplementation(async () => entries.map(entry => JSON.stringify(entry)));
  AppGroup.deleteQueueEntry.mockImplementation(async (_, id) => (entries = entries.filter(entry => entry.id !== id)));
});

it('returns the oldest shortcut request first', async () => {
  entries = [
    { id: 'b', createdAtMs: 2, text: 'bread', listId: 'list' },
    { id: 'a', createdAtMs: 1, text: 'milk' },
  ];

  expect(await shortcutInbox.readRequests()).toEqual([
    { id: 'a', text: 'milk', listId: null },
    { id: 'b', text: 'bread', listId: 'list' },
  ]);
});

it('reports a request that Siri queues while the app runs', () => {
  const handler = jest.fn();
  shortcutInbox.onRequest(handler);

  AppGroup.onQueueChanged.mock.lastCall[0]('shortcuts');

  expect(handler).toHaveBeenCalledTimes(1);
});

it('delivers a waiting share once, although the launch and the foreground both read the queue', async () => {
  entries = [{ id: 'a', createdAtMs: 1, text: 'https://kitchen.example/dal' }];
  const handler = jest.fn();

  shareInbox.onShare(handler);
  enterForeground();
  await flushPromises();

  expect(handler.mock.calls).toEqual([[{ kind: 'text', text: 'https://kitchen.example/dal' }]]);
});

it('delivers images that were shared while the app was in the background', async () => {
  const handler = jest.fn();
  shareInbox.onShare(handler);
  await flushPromises();
  entries = [{ id: 'a', createdAtMs: 1, imageUris: ['file:///1.jpeg'] }];

  enterForeground();
  await flushPromises();

  expect(handler.mock.calls).toEqual([[{ kind: 'images', imageUris: ['file:///1.jpeg'] }]]);
});
