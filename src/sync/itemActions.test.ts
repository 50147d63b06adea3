import { FakeDevice } from '../../test/FakeDevice';
import { createServerWithList, LIST_ID } from '../../test/listBuilders';

const PEANUT_ALLERGY = { kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] };
const SATAY = { text: 'satay', estimate: { conflicts: [PEANUT_ALLERGY] } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['names a single row', [{ text: 'milk' }], 'Milk added'],
  ['counts items that share a row', [{ text: 'milk' }, { text: 'milk' }, { text: 'jam' }], '3 items added'],
  ['does not count a pending item', [{ text: 'milk' }, { text: 'jam' }, SATAY], '2 items added'],
  ['names a pending item that was added alone', [SATAY], 'Satay added'],
])('the Confirm bar %s', async (_title, items, expected) => {
  const device = await FakeDevice.start(createServerWithList([]));

  device.actions.announceAddition(LIST_ID, device.actions.addItems(LIST_ID, items));

  expect(device.state.undoableChange.message).toBe(expected);
});

describe('an unacknowledged note', () => {
  const CAKE = { text: 'cake', estimate: { conflicts: [] } };

  it('leaves a checked item unverified', async () => {
    const device = await FakeDevice.start(createServerWithList([]));
    const itemIds = device.actions.addItems(LIST_ID, [CAKE]);

    device.actions.updateItems(LIST_ID, itemIds, { note: 'the walnut one' });

    expect(device.getRow('cake').isUnverified).toBe(true);
  });

  it('is verified when the server parsed it with its item', async () => {
    const device = await FakeDevice.start(createServerWithList([]));

    device.actions.addItems(LIST_ID, [{ ...CAKE, note: 'a big one' }]);

    expect(device.getRow('cake').isUnverified).toBe(false);
  });
});
