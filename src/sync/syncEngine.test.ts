import { RouteError } from '../../dev/inMemoryServer/routeHandlers';
import { advanceTime, startTwoDevices } from '../../test/FakeDevice';
import { getServerItems, LIST_ID } from '../../test/listBuilders';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const SIX_FOODS = ['milk', 'bread', 'eggs', 'rice', 'tea', 'oats'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('on a slow network', () => {
  it('never shows a checked row as unchecked while a refetch is in flight', async () => {
    const { maya } = await startTwoDevices(SIX_FOODS);
    const checkedCounts = [];
    maya.engine.store.subscribe(() => checkedCounts.push(maya.getList().rows.filter(row => row.checked).length));
    maya.latencyMs = 3000;
    maya.actions.refreshList(LIST_ID);

    for (const name of SIX_FOODS) {
      maya.updateRow(name, { checked: true });
      await advanceTime(330);
    }
    await advanceTime(10_000);

    expect(checkedCounts.filter((count, index) => count !== checkedCounts[index - 1])).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('adds an item once when the response is lost and the request is retried', async () => {
    const { server, maya } = await startTwoDevices([]);
    maya.faults = ['dropResponse'];

    maya.actions.addItems(LIST_ID, [{ text: 'leeks', quantity: 2 }]);
    await advanceTime(MINUTE_MS);

    expect(server.getRequests('applyOperations')).toHaveLength(2);
    expect(maya.getList().rows).toMatchObject([{ name: 'leeks', amounts: [{ quantity: 2, unit: null }] }]);
  });

  it('goes offline when requests time out on a connected network, and keeps the list usable', async () => {
    const { maya } = await startTwoDevices(['milk']);
    maya.faults = Array(10).fill('dropRequest');

    maya.updateRow('milk', { checked: true });
    await advanceTime(15_000);

    expect(maya.isOffline).toBe(true);
    expect(maya.getRow('milk').checked).toBe(true);
  });

  it('doubles the delay between attempts while the server fails', async () => {
    const { server, maya } = await startTwoDevices(['milk']);
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);
    const attemptTimesMs = [];
    server.handlers.applyOperations = () => {
      attemptTimesMs.push(Date.now());
      throw new RouteError(503, 'Try again.');
    };

    maya.updateRow('milk', { checked: true });
    await advanceTime(10_000);
    random.mockRestore();

    expect(attemptTimesMs.map(timeMs => timeMs - attemptTimesMs[0])).toEqual([0, 1000, 3000, 7000]);
  });

  it('sends a long outbox in batches', async () => {
    const { server, maya } = await startTwoDevices([]);

    maya.actions.addItems(
      LIST_ID,
      Array.from({ length: 250 }, (_, index) => ({ text: `item ${index}` })),
    );
    await advanceTime();

    expect(server.getRequests('applyOperations').map(({ body }) => body.operations.length)).toEqual([100, 100, 50]);
  });
});

describe('offline', () => {
  it('shows an addition at once, and on the other device after reconnecting', async () => {
    const { maya, jo } = await startTwoDevices([]);
    await maya.setConnected(false);

    maya.actions.addItems(LIST_ID, [{ text: '2 leeks', isPlain: true }]);
    const namesWhileOffline = maya.getRowNames();
    await maya.setConnected(true);

    expect(namesWhileOffline).toEqual(['2 leeks']);
    expect(jo.getRowNames()).toEqual(['2 leeks']);
  });

  it('keeps deletions through a restart', async () => {
    const { maya, jo } = await startTwoDevices(SIX_FOODS);
    await maya.setConnected(false);

    maya.actions.removeRows(LIST_ID, maya.getList().rows.slice(0, 4));
    await maya.restart();
    await maya.setConnected(true);

    expect([maya.getRowNames(), jo.getRowNames()]).toEqual([
      ['tea', 'oats'],
      ['tea', 'oats'],
    ]);
  });

  it('creates a list and fills it', async () => {
    const { maya, jo } = await startTwoDevices([]);
    await maya.setConnected(false);

    const listId = maya.actions.createList('Barbecue');
    maya.actions.addItems(listId, [{ text: 'sausages' }]);
    await maya.restart();
    await maya.setConnected(true);

    expect(jo.getList(listId)).toMatchObject({ name: 'Barbecue', rows: [{ name: 'sausages' }] });
  });

  it('restores an item whose removal was already acknowledged', async () => {
    const { maya } = await startTwoDevices(['milk']);
    maya.actions.removeRows(LIST_ID, maya.getList().rows);
    await advanceTime();
    await maya.setConnected(false);

    maya.actions.undoChange(maya.state.undoableChange);
    await maya.restart();

    expect(maya.getRowNames()).toEqual(['milk']);
  });

  it('opens with its lists eight days later', async () => {
    const { maya } = await startTwoDevices(['milk']);
    maya.isReachable = false;
    jest.setSystemTime(Date.now() + 8 * DAY_MS);

    await maya.restart();

    expect(maya.getRowNames()).toEqual(['milk']);
  });

  it('keeps an hour of checks together with the additions and amounts of another device', async () => {
    const { maya, jo } = await startTwoDevices(['milk', 'bread']);
    await maya.setConnected(false);
    maya.updateRow('milk', { checked: true });
    await advanceTime(30 * MINUTE_MS);
    jo.actions.addItems(LIST_ID, [{ text: 'jam' }]);
    jo.updateRow('milk', { quantity: 3, unit: 'l' });
    await advanceTime(30 * MINUTE_MS);
    maya.updateRow('bread', { checked: true });

    await maya.setConnected(true);

    expect(maya.getList().rows).toMatchObject([
      { name: 'milk', checked: true, amounts: [{ quantity: 3, unit: 'l' }] },
      { name: 'bread', checked: true },
      { name: 'jam', checked: false },
    ]);
    expect(jo.getList().rows).toEqual(maya.getList().rows);
  });

  it('stays offline after the network returns until the outbox is acknowledged', async () => {
    const { maya } = await startTwoDevices(['milk']);
    await maya.setConnected(false);
    maya.updateRow('milk', { checked: true });
    await advanceTime();
    maya.latencyMs = 2000;

    await maya.setConnected(true);
    const wasOfflineWhileSending = maya.isOffline;
    await advanceTime(2000);

    expect([wasOfflineWhileSending, maya.isOffline]).toEqual([true, false]);
  });
});

describe('with wrong clocks', () => {
  it.each([
    ['slow', DAY_MS, -10 * MINUTE_MS],
    ['fast', -10 * MINUTE_MS, DAY_MS],
  ])(
    'lets the later edit win when it is made on the %s clock and arrives first',
    async (_, earlierErrorMs, laterErrorMs) => {
      const { server, maya, jo } = await startTwoDevices(
        ['milk'],
        { clockErrorMs: earlierErrorMs },
        { clockErrorMs: laterErrorMs },
      );
      await maya.setConnected(false);
      await maya.restart();
      maya.updateRow('milk', { note: 'earlier' });
      await advanceTime(1000);
      jo.updateRow('milk', { note: 'later' });
      await advanceTime(1000);

      await maya.setConnected(true);

      expect(getServerItems(server)[0].note).toBe('later');
    },
  );

  it('keeps the order of its own edits when the clock is set back between them', async () => {
    const { server, maya } = await startTwoDevices(['milk']);
    await maya.setConnected(false);
    maya.updateRow('milk', { checked: true });
    maya.clockErrorMs = -DAY_MS;
    maya.updateRow('milk', { checked: false });

    await maya.setConnected(true);

    expect(getServerItems(server)[0].checked).toBe(false);
  });
});
