import { importSmallCatalog } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
beforeAll(() => importSmallCatalog(server));

function finishShop(user, aisles) {
  return user.api.post('/aisle-orders/a-north/shops').send({ aisles }).expect(201);
}

async function getFirstAislesByBranchId(user) {
  const { body } = await user.api.get('/aisle-orders').expect(200);
  return Object.fromEntries(body.orders.map(({ branchId, aisles }) => [branchId, aisles.slice(0, 3)]));
}

describe('aisle orders', () => {
  it("learns one branch's order for the whole household", async () => {
    const { owner, member } = await server.createHousehold();

    await finishShop(member, ['deli', 'bakery', 'produce']);

    expect(await getFirstAislesByBranchId(owner)).toEqual({ 'a-north': ['deli', 'bakery', 'produce'] });
  });

  it('keeps a manual order after a shop', async () => {
    const user = await server.createUser();
    await user.api
      .put('/aisle-orders/a-north')
      .send({ aisles: ['bakery', 'produce'] })
      .expect(200);

    await finishShop(user, ['deli', 'produce', 'bakery']);

    expect(await getFirstAislesByBranchId(user)).toEqual({ 'a-north': ['bakery', 'produce', 'deli'] });
  });

  it('learns again after a reset', async () => {
    const user = await server.createUser();
    await user.api
      .put('/aisle-orders/a-north')
      .send({ aisles: ['bakery', 'produce'] })
      .expect(200);
    await user.api.delete('/aisle-orders/a-north').expect(200);

    await finishShop(user, ['deli', 'produce', 'bakery']);

    expect(await getFirstAislesByBranchId(user)).toEqual({ 'a-north': ['deli', 'produce', 'bakery'] });
  });

  it('answers 404 for an unknown branch', async () => {
    const user = await server.createUser();

    await user.api.put('/aisle-orders/nowhere').send({ aisles: [] }).expect(404);
  });
});
