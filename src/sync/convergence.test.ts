import fc from 'fast-check';
import { advanceTime, FakeDevice } from '../../test/FakeDevice';
import { createServerWithList, getServerItems, LIST_ID } from '../../test/listBuilders';

const MINUTE_MS = 60_000;
const CLOCK_ERRORS_MS = [0, -10 * MINUTE_MS, 24 * 60 * MINUTE_MS];

const actionArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.record({ type: fc.constant('add') }) },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      rowIndex: fc.nat(2),
      fields: fc.oneof(
        fc.record({ checked: fc.boolean() }),
        fc.record({ quantity: fc.integer({ min: 1, max: 99 }) }),
        fc.record({ note: fc.constantFrom('ripe', 'large', 'on special') }),
      ),
    }),
  },
  fc.record({ type: fc.constant('remove'), rowIndex: fc.nat(2) }),
  fc.record({ type: fc.constant('undo') }),
  { weight: 2, arbitrary: fc.record({ type: fc.constant('setReachable'), isReachable: fc.boolean() }) },
  fc.record({ type: fc.constant('setLatency'), latencyMs: fc.constantFrom(0, 200, 3000) }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('addFault'),
      fault: fc.constantFrom('dropRequest', 'dropResponse', 'repeatRequest'),
    }),
  },
  fc.record({ type: fc.constant('dropMessage') }),
  fc.record({ type: fc.constant('restart') }),
);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_ERRORS_MS.length - 1),
  action: actionArbitrary,
  delayMs: fc.constantFrom(1, 50, 1000, 20_000),
});

/** Performs `action` and writes its edit to `expectedItems`, so that the edit latest in real time remains there. */
async function performAction(device, action, expectedItems) {
  const { rows } = device.getList();
  const row = rows[action.rowIndex % rows.length];
  const change = device.state.undoableChange;
  if (action.type === 'add') {
    const text = `item ${expectedItems.size}`;
    const [id] = device.actions.addItems(LIST_ID, [{ text }]);
    expectedItems.set(id, { id, text, checked: false, quantity: null, note: null, status: 'confirmed' });
  } else if (action.type === 'edit' && row) {
    device.actions.updateRow(LIST_ID, row, action.fields);
    Object.assign(expectedItems.get(row.id), action.fields);
  } else if (action.type === 'remove' && row) {
    device.actions.removeRows(LIST_ID, [row]);
    expectedItems.get(row.id).status = 'removed';
  } else if (action.type === 'undo' && change) {
    device.actions.undoChange(change);
    expectedItems.get(change.removedItemIds[0]).status = 'confirmed';
  } else if (action.type === 'setReachable') device.isReachable = action.isReachable;
  else if (action.type === 'setLatency') device.latencyMs = action.latencyMs;
  else if (action.type === 'addFault') device.faults.push(action.fault);
  else if (action.type === 'dropMessage') device.dropsNextMessage = true;
  else if (action.type === 'restart') await device.restart();
}

function indexItems(items) {
  const activeItems = items.filter(item => item.status !== 'removed');
  return Object.fromEntries(
    activeItems.map(({ id, text, checked, quantity, note }) => [id, { text, checked, quantity, note }]),
  );
}

function indexRows(rows) {
  return indexItems(rows.map(row => ({ ...row, text: row.name, quantity: row.amounts[0]?.quantity ?? null })));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => jest.restoreAllMocks());

it('brings every device to the latest edit of every field, through network faults, restarts and wrong clocks', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async steps => {
      jest.clearAllTimers();
      const server = createServerWithList(['milk', 'bread']);
      const expectedItems = new Map(getServerItems(server).map(item => [item.id, { ...item }]));
      const devices = [];
      for (const clockErrorMs of CLOCK_ERRORS_MS) devices.push(await FakeDevice.start(server, { clockErrorMs }));

      for (const { deviceIndex, action, delayMs } of steps) {
        await performAction(devices[deviceIndex], action, expectedItems);
        await advanceTime(delayMs);
      }
      devices.forEach(device => Object.assign(device, { isReachable: true, faults: [], dropsNextMessage: false }));
      await advanceTime(2 * MINUTE_MS);
      // Only a later delta reveals a dropped message.
      server.lists.updateList(LIST_ID, { name: 'Big shop' });
      await advanceTime(MINUTE_MS);

      const expected = indexItems([...expectedItems.values()]);
      expect(indexItems(getServerItems(server))).toEqual(expected);
      for (const device of devices) {
        expect(indexRows(device.getList().rows)).toEqual(expected);
        expect(device.state).toMatchObject({ outbox: [], rejections: [], hasSendFailed: false, hasFetchFailed: false });
      }
    }),
    { seed: 20270109, numRuns: 60 },
  );
});
