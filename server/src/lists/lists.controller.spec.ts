import { randomUUID } from 'node:crypto';
import { ListClient } from '../../test/list-client';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

async function getListNames(user) {
  const { body } = await user.api.get('/lists').expect(200);
  return body.lists.map(list => list.name);
}

describe('POST /lists', () => {
  it('shares a new list with the household', async () => {
    const { owner, member } = await server.createHousehold();

    await ListClient.create(member, { name: ' Beach  house ' });

    expect(await getListNames(owner)).toEqual(['Beach house']);
  });

  it('changes nothing when repeated', async () => {
    const user = await server.createUser();
    const list = await ListClient.create(user, { name: 'First' });
    await list.addItems('milk');

    const { body } = await user.api.post('/lists').send({ id: list.id, name: 'Second' }).expect(201);

    expect(body).toMatchObject({ name: 'First', version: 2, items: [{ text: 'milk' }] });
  });

  it('creates one list from concurrent requests', async () => {
    const user = await server.createUser();
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => ListClient.create(user, { id })));

    expect(await getListNames(user)).toEqual(['Weekly shop']);
  });

  it('does not revive a deleted list', async () => {
    const user = await server.createUser();
    const list = await ListClient.create(user);
    await user.api.delete(list.path).expect(204);

    await user.api.post('/lists').send({ id: list.id, name: 'Weekly shop' }).expect(404);
  });

  it.each(['', '   ', 'a'.repeat(101), 5, null])('refuses the name %j', async name => {
    const user = await server.createUser();

    await user.api.post('/lists').send({ id: randomUUID(), name }).expect(400);
  });
});

describe('PATCH /lists/:id', () => {
  it('lets a member rename a shared list', async () => {
    const { owner, member } = await server.createHousehold();
    const list = await ListClient.create(owner);

    await member.api.patch(list.path).send({ name: 'Big shop' }).expect(200);

    expect(await list.getDelta(1)).toMatchObject({ name: 'Big shop', version: 2 });
  });

  it('hides a list that its creator makes private, even from the household owner', async () => {
    const { owner, member } = await server.createHousehold();
    const list = await ListClient.create(member);

    await member.api.patch(list.path).send({ isPrivate: true }).expect(200);

    await owner.api.get(list.path).expect(404);
  });

  it("refuses to make someone else's list private", async () => {
    const { owner, member } = await server.createHousehold();
    const list = await ListClient.create(member);

    await owner.api.patch(list.path).send({ isPrivate: true }).expect(403);
  });
});

describe('GET /lists', () => {
  it('counts rows and shows unchecked foods first', async () => {
    const { owner } = await server.createHousehold();
    const list = await ListClient.create(owner);
    await list.addItems({ text: 'carrots', checked: true }, 'bananas', 'bananas', { text: 'tea', status: 'removed' });

    const { body } = await owner.api.get('/lists').expect(200);

    expect(body.lists).toMatchObject([{ itemCount: 2, remainingCount: 1, illustrations: ['banana', 'carrot'] }]);
  });

  it('names the users who can read each list', async () => {
    const { owner } = await server.createHousehold();
    await ListClient.create(owner);
    await ListClient.create(owner, { isPrivate: true });

    const { body } = await owner.api.get('/lists').expect(200);

    expect(body.lists.map(list => list.members.map(member => member.displayName))).toEqual([
      ['Maya'],
      ['Maya', 'Jordan'],
    ]);
  });

  it('puts the most recently edited list first', async () => {
    const user = await server.createUser();
    const firstList = await ListClient.create(user, { name: 'First' });
    await ListClient.create(user, { name: 'Second' });

    await firstList.addItems('milk');

    expect(await getListNames(user)).toEqual(['First', 'Second']);
  });

  it("omits deleted lists and other members' private ones", async () => {
    const { owner, member } = await server.createHousehold();
    await ListClient.create(member, { isPrivate: true });
    await owner.api.delete((await ListClient.create(owner)).path).expect(204);

    expect(await getListNames(owner)).toEqual([]);
  });
});

describe('GET /past-items', () => {
  async function getPastItems(user) {
    return (await user.api.get('/past-items').expect(200)).body;
  }

  it('ranks foods by how often they were checked', async () => {
    const { owner, member } = await server.createHousehold();
    const list = await ListClient.create(owner);
    const purchase = { checked: true, status: 'removed' };
    await list.addItems(
      'jam',
      { text: 'tea', ...purchase },
      { text: 'milk', ...purchase },
      { text: 'milk', ...purchase },
    );

    expect(await getPastItems(member)).toMatchObject([
      { name: 'milk', purchaseCount: 2, aisle: 'dairy-eggs' },
      { name: 'tea', purchaseCount: 1 },
      { name: 'jam', purchaseCount: 0 },
    ]);
  });

  it('keeps only the checked items of a deleted list', async () => {
    const user = await server.createUser();
    const list = await ListClient.create(user);
    await list.addItems({ text: 'milk', quantity: 2, unit: 'l', checked: true }, 'jam');

    await user.api.delete(list.path).expect(204);

    expect(await getPastItems(user)).toMatchObject([{ name: 'milk', quantity: 2, unit: 'l' }]);
  });

  it('omits an addition that was undone', async () => {
    const user = await server.createUser();
    await (await ListClient.create(user)).addItems({ text: 'mlik', status: 'removed' });

    expect(await getPastItems(user)).toEqual([]);
  });

  it("omits the items of another member's private list", async () => {
    const { owner, member } = await server.createHousehold();
    await (await ListClient.create(member, { isPrivate: true })).addItems('birthday cake');

    expect(await getPastItems(owner)).toEqual([]);
  });
});
