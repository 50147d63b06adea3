import { ListClient } from '../../test/list-client';
import { BRANCH_IDS, importSmallCatalog } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';
import { MatchingService } from '../matching/matching.service';

const MINCE = { text: 'beef mince', quantity: 750, unit: 'g' };
const MINCE_TRAYS = { text: 'beef mince', quantity: 2, unit: 'tray', note: '750 g' };

const server = useTestServer();
beforeAll(() => importSmallCatalog(server));
afterEach(() => jest.restoreAllMocks());

async function createList(branchIds = BRANCH_IDS) {
  const user = await server.createUser();
  await user.api.put('/store-set').send({ branchIds }).expect(200);
  await user.api.post('/people').send({ displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] });
  return { user, list: await ListClient.create(user) };
}

function failBranch(failingBranchId) {
  const service = server.app.get(MatchingService);
  const matchItems = service.matchItems.bind(service);
  return jest
    .spyOn(service, 'matchItems')
    .mockImplementation((branchId, ...rest) =>
      branchId === failingBranchId ? Promise.reject(new Error('Unreadable catalogue')) : matchItems(branchId, ...rest),
    );
}

describe('POST /price', () => {
  it('covers the size in the note of an item', async () => {
    const { user, list } = await createList(['a-north']);
    await list.addItems(MINCE_TRAYS);

    const { body } = await user.api.post('/price').send({ listId: list.id }).expect(200);

    expect(body.totals).toMatchObject([{ totalCents: 3200 }]);
  });

  it('totals whole packs at promotional prices, checked rows included', async () => {
    const { list } = await createList();
    await list.addItems({ text: 'milk', checked: true }, MINCE, 'bread');

    expect((await list.price()).totals.map(total => total.totalCents)).toEqual([2300, 2470, 1700]);
  });

  it('lists a missing row under its branch, which is then not the cheapest', async () => {
    const { list } = await createList();
    const [, breadId] = await list.addItems('milk', 'bread');

    expect(await list.price()).toMatchObject({
      cheapestBranchId: 'b-north',
      commonRowCount: 1,
      totals: [{ missingRowIds: [] }, { missingRowIds: [] }, { missingRowIds: [breadId], commonTotalCents: 300 }],
    });
  });

  it('prices a merged row once', async () => {
    const { list } = await createList(['a-north']);
    await list.addItems({ ...MINCE, quantity: 250 }, { ...MINCE, quantity: 150 });

    expect(await list.price()).toMatchObject({ rows: [{ quantity: 400 }], totals: [{ totalCents: 800 }] });
  });

  it('lists a row as substituted where the named brand is missing', async () => {
    const { list } = await createList(['a-north', 'b-north']);
    const [id] = await list.addItems('Meadow milk');

    expect((await list.price()).totals.map(total => total.substitutedRowIds)).toEqual([[], [id]]);
  });

  it('leaves out a pending row', async () => {
    const { list } = await createList();
    await list.addItems('milk', 'peanut butter');

    expect(await list.price()).toMatchObject({ pendingCount: 1, rows: [{ name: 'milk' }] });
  });

  it('counts a row as missing where every product conflicts', async () => {
    const { list } = await createList(['a-north', 'b-north']);
    const [id] = await list.addItems('dark chocolate');

    expect(await list.price()).toMatchObject({
      rows: [{ matches: [{ status: 'matched' }, { status: 'conflicting' }] }],
      totals: [{ totalCents: 500 }, { totalCents: 0, missingRowIds: [id] }],
    });
  });

  it('matches plain items', async () => {
    const { list } = await createList(['a-north']);
    await list.addItems({ text: '500 g beef mince', isPlain: true });

    expect((await list.price()).totals).toMatchObject([{ totalCents: 1600 }]);
  });

  it('has no totals for a list without branches', async () => {
    const { list } = await createList([]);
    await list.addItems('milk');

    expect(await list.price()).toMatchObject({ totals: [], cheapestBranchId: null, pricesUpdatedAt: null });
  });

  it('dates the prices by the oldest import', async () => {
    const { list } = await createList(['c-north', 'a-north']);

    const { pricesUpdatedAt, totals } = await list.price();

    expect(pricesUpdatedAt).toBe(totals[1].branch.pricesUpdatedAt);
  });

  it('reports a failing branch and prices the others', async () => {
    const { list } = await createList(['a-north', 'b-north']);
    failBranch('b-north');
    const [id] = await list.addItems('milk');

    expect((await list.price()).totals).toMatchObject([
      { totalCents: 400, failureMessage: null },
      { missingRowIds: [id], failureMessage: "We couldn't get this store's prices just now." },
    ]);
  });

  it('prices a branch that failed earlier', async () => {
    const { list } = await createList(['b-north']);
    const failure = failBranch('b-north');
    await list.addItems('milk');
    await list.price();
    failure.mockRestore();

    expect((await list.price()).totals).toMatchObject([{ totalCents: 350, failureMessage: null }]);
  });
});

describe('POST /lists/:id/preview', () => {
  async function previewItems(user, list, body) {
    return (await user.api.post(`${list.path}/preview`).send(body).expect(200)).body.items;
  }

  it('matches each item at the requested branch', async () => {
    const { user, list } = await createList();

    const items = await previewItems(user, list, { branchId: 'c-north', items: [MINCE, { text: 'bread' }] });

    expect(items).toMatchObject([{ match: { product: { lineTotalCents: 1400 } } }, { match: { status: 'notFound' } }]);
  });

  it('covers the size in the note of an item', async () => {
    const { user, list } = await createList();

    const items = await previewItems(user, list, { items: [MINCE_TRAYS] });

    expect(items).toMatchObject([{ match: { product: { purchaseQuantity: 4 } } }]);
  });

  it('names the unchecked row that an item would join', async () => {
    const { user, list } = await createList([]);
    const [rowId] = await list.addItems({ ...MINCE, quantity: 250 }, { text: 'milk', checked: true });

    expect(await previewItems(user, list, { items: [MINCE, { text: 'milk' }] })).toEqual([
      { match: null, existingRow: { rowId, name: 'beef mince', quantity: 250, unit: 'g' } },
      { match: null, existingRow: null },
    ]);
  });

  it('saves nothing', async () => {
    const { user, list } = await createList([]);

    await previewItems(user, list, { items: [MINCE] });

    expect(await list.getDelta()).toMatchObject({ version: 1, items: [] });
  });
});
