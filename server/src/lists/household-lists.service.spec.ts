import { ListClient } from '../../test/list-client';
import { importSmallCatalog } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';

const PEANUT_ALLERGY = { displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] };

const server = useTestServer();
beforeAll(() => importSmallCatalog(server));

describe("a joiner's list", () => {
  async function joinWithList() {
    const { owner } = await server.createHousehold();
    await owner.api.post('/people').send(PEANUT_ALLERGY).expect(201);
    await owner.api
      .put('/store-set')
      .send({ branchIds: ['b-north'] })
      .expect(200);
    const joiner = await server.createUser();
    const list = await ListClient.create(joiner);
    await list.addItems('peanut butter');
    const { body: invite } = await owner.api.post('/invites').expect(201);
    await joiner.api.post(`/invites/${invite.url.split('/').at(-1)}/join`).send({});
    return { owner, joiner, list };
  }

  it('becomes private', async () => {
    const { list } = await joinWithList();

    expect(await list.getDelta()).toMatchObject({ isPrivate: true });
  });

  it('can be shared with the new household', async () => {
    const { owner, joiner, list } = await joinWithList();

    await joiner.api.patch(list.path).send({ isPrivate: false }).expect(200);

    expect(await list.forUser(owner).getRowLabels()).toEqual(['peanut butter']);
  });

  it("is checked against the new household's people", async () => {
    const { list } = await joinWithList();

    expect(await list.getItems()).toMatchObject([{ status: 'pending' }]);
  });

  it("takes the household owner's branches", async () => {
    const { list } = await joinWithList();

    expect((await list.getDelta()).branches).toMatchObject([{ id: 'b-north' }]);
  });
});

describe('after a member leaves', () => {
  async function leaveWithList(isPrivate) {
    const { owner, member } = await server.createHousehold();
    await owner.api
      .put('/store-set')
      .send({ branchIds: ['a-north'] })
      .expect(200);
    await member.api
      .put('/store-set')
      .send({ branchIds: ['b-north'] })
      .expect(200);
    const list = await ListClient.create(member, { isPrivate });
    await list.addItems('milk');
    await member.api.post('/household/leave');
    return { owner, member, list };
  }

  it("their shared list is the owner's, at the owner's branches", async () => {
    const { owner, list } = await leaveWithList(false);

    expect(await list.forUser(owner).getDelta()).toMatchObject({ ownerId: owner.id, branches: [{ id: 'a-north' }] });
  });

  it('they cannot read the shared list that they created', async () => {
    const { member, list } = await leaveWithList(false);

    await member.api.get(list.path).expect(404);
  });

  it('they keep their private list', async () => {
    const { list } = await leaveWithList(true);

    expect(await list.getRowLabels()).toEqual(['milk']);
  });
});

describe("after the owner's account is deleted", () => {
  it('the successor owns the shared list, whose items have no author', async () => {
    const { owner, member } = await server.createHousehold();
    const list = await ListClient.create(owner);
    await list.addItems('milk');

    await owner.api.delete('/me').query({ successorId: member.id }).expect(204);

    expect(await list.forUser(member).getDelta()).toMatchObject({ ownerId: member.id, items: [{ addedBy: null }] });
  });

  it('a successor without default branches takes theirs', async () => {
    const { owner, member } = await server.createHousehold();
    await owner.api
      .put('/store-set')
      .send({ branchIds: ['a-north'] })
      .expect(200);
    const list = await ListClient.create(owner);

    await owner.api.delete('/me').query({ successorId: member.id }).expect(204);

    expect((await list.forUser(member).getDelta()).branches).toMatchObject([{ id: 'a-north' }]);
  });

  it('their private list is gone', async () => {
    const { owner, member } = await server.createHousehold();
    const list = await ListClient.create(owner, { isPrivate: true });

    await owner.api.delete('/me').query({ successorId: member.id }).expect(204);

    expect(await server.dataSource.query('SELECT id FROM lists WHERE id = $1', [list.id])).toEqual([]);
  });
});
