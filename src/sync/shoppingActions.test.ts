import { advanceTime, FakeDevice } from '../../test/FakeDevice';
import { createServerWithList, LIST_ID } from '../../test/listBuilders';

const HOUR_MS = 60 * 60 * 1000;
const AISLE_ORDER = ['produce', 'bakery', 'dairy-eggs'];

async function startShopping() {
  const server = createServerWithList([
    { text: 'basil', aisle: 'produce' },
    { text: 'bread', aisle: 'bakery' },
    { text: 'milk', aisle: 'dairy-eggs' },
  ]);
  const device = await FakeDevice.start(server);
  device.actions.startShopping(LIST_ID, 'tally', AISLE_ORDER);
  const checkRow = (name, checked = true) => device.actions.checkRowInStore(LIST_ID, device.getRow(name), checked);
  const finishShopping = () =>
    device.actions.finishShopping(
      LIST_ID,
      device.getList().rows.filter(row => row.checked),
    );
  return { server, device, checkRow, finishShopping };
}

function lapseSubscription(server) {
  server.lists.updateList(LIST_ID, { isReadOnly: true });
  server.handlers.applyOperations = ({ body }) => ({
    ...server.lists.getDelta(LIST_ID, body.since),
    rejectedOperations: body.operations.map(({ id }) => ({ id, code: 'listReadOnly', message: 'Read-only.' })),
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('reports the aisles in the order of the checks that stayed', async () => {
  const { server, checkRow, finishShopping } = await startShopping();
  checkRow('bread');
  checkRow('milk');
  checkRow('bread', false);
  checkRow('basil');

  finishShopping();
  await advanceTime();

  expect(server.getRequests('learnAisleOrder')[0].body).toEqual({
    branchId: 'tally',
    aisles: ['dairy-eggs', 'produce'],
  });
});

it('keeps its aisleOrder when it is resumed after a restart', async () => {
  const { device, checkRow } = await startShopping();
  checkRow('milk');
  await device.restart();

  device.actions.startShopping(LIST_ID, 'tally', ['dairy-eggs', 'bakery', 'produce']);

  expect(device.state.shoppingSessions[LIST_ID].aisleOrder).toEqual(['produce', 'bakery', 'dairy-eggs']);
});

it('learns from a session that was never finished when the next one starts', async () => {
  const { server, device, checkRow } = await startShopping();
  checkRow('milk');
  checkRow('bread');
  jest.setSystemTime(Date.now() + 24 * HOUR_MS);

  device.actions.startShopping(LIST_ID, 'tally', AISLE_ORDER);
  await advanceTime();

  expect(server.getRequests('learnAisleOrder')[0].body.aisles).toEqual(['dairy-eggs', 'bakery']);
});

describe('after a lapse', () => {
  it('keeps refused checks on the device, also through a restart', async () => {
    const { server, device, checkRow } = await startShopping();
    lapseSubscription(server);

    checkRow('milk');
    await advanceTime();
    await device.restart();

    expect(device.getRow('milk').checked).toBe(true);
    expect(device.state).toMatchObject({ outbox: [], rejections: [] });
  });

  it('drops those checks when the session is finished', async () => {
    const { server, device, checkRow, finishShopping } = await startShopping();
    lapseSubscription(server);
    checkRow('milk');
    await advanceTime();

    finishShopping();

    expect(device.getRow('milk').checked).toBe(false);
  });

  it('reports a refused addition with its text', async () => {
    const { server, device } = await startShopping();
    lapseSubscription(server);

    device.actions.addItems(LIST_ID, [{ text: 'jam' }]);
    await advanceTime();

    expect(device.state.rejections).toMatchObject([{ message: 'Read-only.', texts: ['jam'] }]);
  });
});
