import { CART_ENVIRONMENT, createCartRun } from '../../test/cart-builders';
import { ListClient } from '../../test/list-client';
import { BRANCH_IDS, importBranch, importSmallCatalog, PRODUCT_LINES } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';
import { CartRunsService } from './cart-runs.service';

const MILK_LINE = { productId: 'milk-2l', quantity: 1, totalCents: 400, isOnPromotion: false };
const EQUAL_REPORT = { siteLines: [MILK_LINE], skippedLines: [] };

const server = useTestServer(() => ({ environment: CART_ENVIRONMENT }));
beforeAll(() => importSmallCatalog(server));

async function createList(items = ['milk'], user = undefined) {
  const owner = user ?? (await server.createUser());
  await owner.api.put('/store-set').send({ branchIds: BRANCH_IDS }).expect(200);
  const list = await ListClient.create(owner);
  await list.addItems(...items);
  return { api: owner.api, list };
}

async function createRun(state = 'signingIn') {
  const { api, list } = await createList();
  const run = await createCartRun({ api }, list.id, state);
  return { api, list, path: `/cart-runs/${run.id}` };
}

describe('GET /cart-profiles', () => {
  it('returns only the chains that have a profile', async () => {
    const { api } = await server.createUser();

    const { body } = await api.get('/cart-profiles').expect(200);

    expect(body).toMatchObject([{ chain: 'A', adapter: 'bearerGraphql', apiPaths: { cart: '/graphql' } }]);
  });
});

describe('POST /cart-runs', () => {
  it('plans the unchecked rows at the branch', async () => {
    const { api, list } = await createList([
      { text: 'beef mince', quantity: 750, unit: 'g' },
      { text: 'bread', checked: true },
      'ski boots',
    ]);

    expect(await createCartRun({ api }, list.id)).toMatchObject({
      state: 'signingIn',
      storeId: '9001',
      expectedCents: 1600,
      cartCents: null,
      lines: [{ rowNames: ['beef mince'], product: { productId: 'mince-400g', purchaseQuantity: 2 } }],
      omittedRows: [{ name: 'ski boots', reason: 'notFound' }],
    });
  });

  it('excludes an item with an unaccepted conflict', async () => {
    const user = await server.createUser();
    await user.api.post('/people').send({ displayLabel: 'Robin', allergies: ['gluten'], diets: [], dislikes: [] });
    const { list } = await createList(['milk', 'bread'], user);

    const { lines } = await createCartRun(user, list.id);

    expect(lines.map(line => line.product.productId)).toEqual(['milk-2l']);
  });

  it.each([
    ['a chain without a profile', ['milk'], 'b-north', 409, 'cartFillUnavailable'],
    ["a branch that is not one of the list's", ['milk'], 'a-south', 404, 'notFound'],
    ['a list with nothing to add', ['ski boots'], 'a-north', 409, 'nothingToAdd'],
  ])('refuses %s', async (_, items, branchId, statusCode, code) => {
    const { api, list } = await createList(items);

    const { body } = await api.post('/cart-runs').send({ listId: list.id, branchId });

    expect(body).toMatchObject({ statusCode, code });
  });
});

describe('a cart run', () => {
  it.each([
    ['signingIn', 'signingIn', 200],
    ['filling', 'signingIn', 200],
    ['verifying', 'signingIn', 200],
    ['signingIn', 'verifying', 409],
    ['verifying', 'filling', 409],
    ['verifying', 'matched', 400],
  ])('in the state %s answers a change to %s with %i', async (initialState, state, expectedStatus) => {
    const { api, path } = await createRun(initialState);

    await api.put(`${path}/state`).send({ state }).expect(expectedStatus);
  });

  it('stores a mismatch with its differing line', async () => {
    const { api, path } = await createRun('verifying');

    await api.put(`${path}/verification`).send({ siteLines: [{ ...MILK_LINE, totalCents: 430 }], skippedLines: [] });

    expect((await api.get(path)).body).toMatchObject({
      state: 'mismatch',
      expectedCents: 400,
      cartCents: 430,
      differences: [{ productId: 'milk-2l', reasons: ['price'], differenceCents: 30 }],
    });
  });

  it('answers a repeated verification with the stored result', async () => {
    const { api, path } = await createRun('verifying');
    const { body: firstResult } = await api.put(`${path}/verification`).send(EQUAL_REPORT).expect(200);

    await api.put(`${path}/verification`).send(EQUAL_REPORT).expect(200, firstResult);
  });

  it('cannot be verified before it is filled', async () => {
    const { api, path } = await createRun('signingIn');

    await api.put(`${path}/verification`).send(EQUAL_REPORT).expect(409);
  });

  it('cannot fail after it is verified', async () => {
    const { api, path } = await createRun('verifying');
    await api.put(`${path}/verification`).send(EQUAL_REPORT).expect(200);

    await api.put(`${path}/failure`).send({ reason: 'cancelled' }).expect(409);
  });

  it('records the cause of a failure', async () => {
    const { api, path } = await createRun('filling');

    await api.put(`${path}/failure`).send({ reason: 'cancelled' }).expect(200);

    expect((await api.get(path)).body).toMatchObject({ state: 'failed', errors: ['The fill was stopped.'] });
  });

  it('keeps its expected prices through a catalogue import', async () => {
    const { api, path } = await createRun('verifying');
    await importBranch(server, 'a-north', 'A', ['milk-2l,Whole Milk,Dale,2 l,9.00,,']);

    const { body } = await api.put(`${path}/verification`).send(EQUAL_REPORT);

    await importBranch(server, 'a-north', 'A', PRODUCT_LINES.A);
    expect(body.state).toBe('matched');
  });

  it.each([
    [[{ ...MILK_LINE, totalCents: 4.5 }]],
    [[{ ...MILK_LINE, totalCents: 1e300 }]],
    [[{ ...MILK_LINE, quantity: '1' }]],
    [[[MILK_LINE]]],
    [[null]],
    [null],
  ])('refuses the site lines %j', async siteLines => {
    const { api, path } = await createRun('verifying');

    await api.put(`${path}/verification`).send({ siteLines, skippedLines: [] }).expect(400);
  });

  it('is not found by another member of the household', async () => {
    const { owner, member } = await server.createHousehold();
    const { list } = await createList(['milk'], owner);
    const run = await createCartRun(owner, list.id);

    await member.api.get(`/cart-runs/${run.id}`).expect(404);
  });

  it('is not found once its list is deleted', async () => {
    const { api, list, path } = await createRun();

    await api.delete(list.path).expect(204);

    await api.get(path).expect(404);
  });

  it.each([
    [89, 200],
    [91, 404],
  ])('that is %i days old answers %i after the daily deletion', async (dayCount, expectedStatus) => {
    const { api, list, path } = await createRun();
    await server.dataSource.query(
      'UPDATE cart_runs SET created_at = now() - make_interval(days => $1) WHERE list_id = $2',
      [dayCount, list.id],
    );

    await server.app.get(CartRunsService).deleteExpiredRuns();

    await api.get(path).expect(expectedStatus);
  });
});
