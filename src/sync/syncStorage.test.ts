import { advanceTime, FakeDevice } from '../../test/FakeDevice';
import { createServerWithList, getServerItems, LIST_ID } from '../../test/listBuilders';

const LIST_KEY = `list/${LIST_ID}`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('stores an operation before sending it, and its delta before deleting it', async () => {
  const server = createServerWithList(['milk']);
  const device = await FakeDevice.start(server);
  const events = [];
  device.storage.setItem = async (key, json) => {
    const { outbox } = JSON.parse(json).value;
    events.push(outbox ? `store outbox of ${outbox.length}` : 'store list');
  };
  server.lists.changes.subscribe(() => events.push('send'));

  device.updateRow('milk', { checked: true });
  await advanceTime();

  expect(events.filter((event, index) => event !== events[index - 1])).toEqual([
    'store outbox of 1',
    'send',
    'store list',
    'store outbox of 0',
  ]);
});

it('reports a full disk and still sends the operation', async () => {
  const server = createServerWithList(['milk']);
  const device = await FakeDevice.start(server);
  device.storage.setItem = () => Promise.reject(new Error('The disk is full'));

  device.updateRow('milk', { checked: true });
  await advanceTime();

  expect(device.state.hasStorageFailed).toBe(true);
  expect(getServerItems(server)[0].checked).toBe(true);
});

it.each([
  ['a truncated chunk', `${LIST_KEY}/0`, '{"formatVersion":1,"val'],
  ['another format version', LIST_KEY, JSON.stringify({ formatVersion: 0, value: { id: LIST_ID, version: 2 } })],
  ['a corrupt account record', 'sync', '\0'],
])('starts with its list after reading %s', async (_, key, json) => {
  const device = await FakeDevice.start(createServerWithList(['milk']));
  await device.storage.setItem(key, json);

  await device.restart();

  expect(device.getRowNames()).toEqual(['milk']);
});

it('rewrites only the chunk of a long list that changed', async () => {
  const device = await FakeDevice.start(
    createServerWithList(Array.from({ length: 120 }, (_, index) => `item ${index}`)),
  );
  const setItem = jest.spyOn(device.storage, 'setItem');

  device.updateRow('item 60', { checked: true });
  await advanceTime();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['sync', `${LIST_KEY}/1`, LIST_KEY, 'sync']);
});

it('forgets removed items at the next start', async () => {
  const device = await FakeDevice.start(createServerWithList(['milk']));
  device.actions.removeRows(LIST_ID, device.getList().rows);
  await advanceTime();

  await device.restart();

  expect(device.state.lists[LIST_ID].items).toEqual([]);
});

it('sends nothing once the engine is stopped', async () => {
  const server = createServerWithList(['milk']);
  const device = await FakeDevice.start(server);

  device.updateRow('milk', { checked: true });
  await device.engine.stop();
  await advanceTime(60_000);

  expect(server.getRequests('applyOperations')).toEqual([]);
});
