import { ListClient } from '../../test/list-client';
import { importBranch, importSmallCatalog, PRODUCT_LINES } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';
import { MatchingService } from '../matching/matching.service';
import { ListMatchingService } from './list-matching.service';

const PREMIUM_MILK = { branchId: 'a-north', productId: 'milk-premium' };
const PEANUT_ALLERGY = { displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] };

const server = useTestServer();
beforeAll(() => importSmallCatalog(server));
afterEach(() => jest.restoreAllMocks());

async function createList(branchIds = ['a-north']) {
  const user = await server.createUser();
  await user.api.put('/store-set').send({ branchIds }).expect(200);
  return { user, list: await ListClient.create(user) };
}

async function waitForProducts(list) {
  return (await list.waitForMatches()).flatMap(item => item.row?.matches.map(match => match.product) ?? []);
}

/** Runs `interrupt` between the next pass's read of the list and its save. */
function interruptMatching(interrupt) {
  const service = server.app.get(MatchingService);
  const matchItems = service.matchItems.bind(service);
  return new Promise(resolve => {
    jest.spyOn(service, 'matchItems').mockImplementationOnce(async (...parameters) => {
      resolve(await interrupt());
      return matchItems(...parameters);
    });
  });
}

describe('background matching', () => {
  it('matches a new item at each branch', async () => {
    const { list } = await createList(['a-north', 'c-north']);

    await list.addItems('bread');

    expect(await list.waitForMatches()).toMatchObject([
      { allergens: ['gluten'], row: { matches: [{ status: 'matched' }, { status: 'notFound' }] } },
    ]);
  });

  it('leaves a plain item unpriced', async () => {
    const { list } = await createList();

    await list.addItems({ text: 'milk', isPlain: true }, 'bread');

    expect((await list.waitForMatches()).map(item => item.row.matches[0].status)).toEqual(['unpriced', 'matched']);
  });

  it('keeps the match of a row that is checked', async () => {
    const { list } = await createList();
    const [id] = await list.addItems('milk');
    await list.waitForMatches();

    const result = await list.editItem(id, { checked: true });

    expect(result).toMatchObject({
      cheapestTotal: { isOutdated: false },
      items: [{ row: { matches: [{ status: 'matched' }] } }],
    });
  });

  it('discards a result for an item that was renamed meanwhile', async () => {
    const { list } = await createList();
    const interruption = interruptMatching(async () => list.editItem((await list.getItems())[0].id, { text: 'bread' }));

    await list.addItems('milk');
    await interruption;

    expect(await waitForProducts(list)).toMatchObject([{ productId: 'bread' }]);
  });

  it('discards a result when an allergy was added meanwhile', async () => {
    const { user, list } = await createList();
    const interruption = interruptMatching(() => user.api.post('/people').send(PEANUT_ALLERGY));

    await list.addItems('dark chocolate');
    await interruption;

    expect(await waitForProducts(list)).toMatchObject([{ productId: 'chocolate-plain' }]);
  });

  it('drops a scheduled pass for a list that is priced first', async () => {
    const { user, list: blockingList } = await createList();
    const matchOutdatedRows = jest.spyOn(server.app.get(ListMatchingService), 'matchOutdatedRows');
    // A household's passes run in order: the priced list's waits for this one, and precedes the next.
    const interruption = interruptMatching(async () => {
      const list = await ListClient.create(user);
      await list.addItems('bread');
      await list.price();
      return list.id;
    });
    await blockingList.addItems('milk');
    const pricedListId = await interruption;

    await blockingList.addItems('bread');
    await blockingList.waitForMatches();

    expect(matchOutdatedRows.mock.calls.filter(([listId]) => listId === pricedListId)).toHaveLength(1);
  });

  it('redoes the matches when the list is read after an import', async () => {
    await importBranch(server, 'b-repriced', 'B');
    const { list } = await createList(['b-repriced']);
    await list.addItems('bread');
    await list.waitForMatches();

    await importBranch(server, 'b-repriced', 'B', ['bread,White Bread,Mill,700 g,9.99,,']);

    const delta = await waitUntil(async () => {
      const current = await list.getDelta();
      return !current.cheapestTotal.isOutdated && current;
    }, 'current prices');
    expect(delta.cheapestTotal.totalCents).toBe(999);
  });
});

describe('the cheapest total', () => {
  async function createPricedList() {
    const { user, list } = await createList(['a-north', 'b-north']);
    const [milkId] = await list.addItems('milk', 'bread');
    await list.waitForMatches();
    return { user, list, milkId };
  }

  it('is in the summary', async () => {
    const { user } = await createPricedList();

    const { body } = await user.api.get('/lists');

    expect(body.lists[0].cheapestTotal).toMatchObject({
      branch: { id: 'b-north' },
      totalCents: 670,
      isOutdated: false,
    });
  });

  it.each([{ quantity: 3 }, { status: 'removed' }, { text: 'beef mince' }])(
    'is outdated by the edit %j',
    async fields => {
      const { list, milkId } = await createPricedList();

      expect((await list.editItem(milkId, fields)).cheapestTotal).toMatchObject({ totalCents: 670, isOutdated: true });
    },
  );

  it('stays outdated while a plain item is unpriced', async () => {
    const { list } = await createPricedList();

    await list.addItems({ text: 'beef mince', isPlain: true }, 'dark chocolate');
    await list.waitForMatches();

    expect((await list.getDelta()).cheapestTotal.isOutdated).toBe(true);
  });
});

describe('a selected product', () => {
  it('replaces the automatic match', async () => {
    const { list } = await createList();
    const [id] = await list.addItems('milk');

    await list.editItem(id, { selectedProduct: PREMIUM_MILK });

    expect(await waitForProducts(list)).toMatchObject([{ productId: 'milk-premium', isSelected: true }]);
  });

  it("is the household's choice on the next list", async () => {
    const { user, list } = await createList();
    await list.addItems({ text: 'milk', selectedProduct: PREMIUM_MILK });
    const nextList = await ListClient.create(user);

    await nextList.addItems('Milk');

    expect(await waitForProducts(nextList)).toMatchObject([{ productId: 'milk-premium' }]);
  });

  it('is forgotten once cleared', async () => {
    const { list } = await createList();
    const [id] = await list.addItems({ text: 'milk', selectedProduct: PREMIUM_MILK });

    await list.editItem(id, { selectedProduct: { branchId: 'a-north', productId: null } });

    expect(await waitForProducts(list)).toMatchObject([{ productId: 'milk-2l' }]);
  });

  it('is dropped by a rename to another food', async () => {
    const { list } = await createList();
    const [id] = await list.addItems({ text: 'milk', selectedProduct: PREMIUM_MILK });

    await list.editItem(id, { text: 'bread' });

    expect(await waitForProducts(list)).toMatchObject([{ productId: 'bread' }]);
  });

  it('is substituted when it leaves the catalogue', async () => {
    await importBranch(server, 'a-shrinking', 'A');
    const { list } = await createList(['a-shrinking']);
    const [id] = await list.addItems({ text: 'milk', selectedProduct: { ...PREMIUM_MILK, branchId: 'a-shrinking' } });
    await list.waitForMatches();

    await importBranch(server, 'a-shrinking', 'A', PRODUCT_LINES.A.slice(0, 1));

    expect((await list.price()).totals).toMatchObject([{ totalCents: 400, substitutedRowIds: [id] }]);
  });

  it('makes its item pending when a new allergy conflicts with it', async () => {
    const { user, list } = await createList();
    await list.addItems({
      text: 'dark chocolate',
      selectedProduct: { branchId: 'a-north', productId: 'chocolate-traces' },
    });
    await list.waitForMatches();

    await user.api.post('/people').send(PEANUT_ALLERGY).expect(201);

    expect(await list.waitForMatches()).toMatchObject([{ status: 'pending', conflicts: [{ value: 'peanuts' }] }]);
  });

  it('keeps an accepted conflict on the item', async () => {
    const { user, list } = await createList();
    await user.api.post('/people').send(PEANUT_ALLERGY).expect(201);
    const selectedProduct = { branchId: 'a-north', productId: 'chocolate-traces' };

    await list.addItems({ text: 'dark chocolate', selectedProduct, acceptedConflicts: ['peanuts'] });
    await list.price();

    expect(await list.getItems()).toMatchObject([{ avoidFlag: 'keptAnyway', conflicts: [{ value: 'peanuts' }] }]);
  });

  it('counts once its conflict is accepted', async () => {
    const { user, list } = await createList();
    await user.api.post('/people').send(PEANUT_ALLERGY).expect(201);
    const selectedProduct = { branchId: 'a-north', productId: 'chocolate-traces' };

    await list.addItems({ text: 'dark chocolate', selectedProduct, acceptedConflicts: ['peanuts'] });

    expect((await list.price()).totals).toMatchObject([{ totalCents: 300 }]);
  });
});

describe('a purchase quantity', () => {
  const mince = { text: 'beef mince', quantity: 400, unit: 'g' };
  const purchaseQuantity = { branchId: 'a-north', quantity: 5 };

  it('overrides the computed number of packs', async () => {
    const { list } = await createList();

    await list.addItems({ ...mince, purchaseQuantity });

    expect(await waitForProducts(list)).toMatchObject([{ purchaseQuantity: 5, lineTotalCents: 4000 }]);
  });

  it('is void after an addition to the row', async () => {
    const { list } = await createList();

    await list.addItems({ ...mince, purchaseQuantity }, mince);

    expect(await waitForProducts(list)).toMatchObject([{ purchaseQuantity: 2 }]);
  });

  it('is reset by a new amount', async () => {
    const { list } = await createList();
    const [id] = await list.addItems({ ...mince, purchaseQuantity });

    await list.editItem(id, { quantity: 1200 });

    expect(await waitForProducts(list)).toMatchObject([{ purchaseQuantity: 3 }]);
  });
});
