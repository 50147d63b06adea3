import { createInviteToken, createPerson, saveStoreSet } from '../../test/household-builders';
import { ListClient } from '../../test/list-client';
import { importSmallCatalog } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
beforeAll(() => importSmallCatalog(server));

describe("a joiner's list", () => {
  async function joinWithList() {
    const { owner } = await server.createHousehold();
    await createPerson(owner, { displayLabel: 'Robin', allergies: ['peanuts'] });
    await saveStoreSet(owner, 'b-north');
    const joiner = await server.createUser();
    await createPerson(joiner, { displayLabel: 'Kim', dislikes: ['peanuts'] });
    const list = await ListClient.create(joiner);
    await list.addItems({ text: 'peanut butter', acceptedConflicts: ['peanuts'] });
    await joiner.api.post(`/invites/${await createInviteToken(owner)}/join`).send({});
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

  it("is checked against the new household's people, whatever was accepted before", async () => {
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
    await saveStoreSet(owner, 'a-north');
    await saveStoreSet(member, 'b-north');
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

describe('a list that is left without default branches keeps those it had', () => {
  const KEPT_BRANCHES = { branches: [{ id: 'a-north' }], hasOwnBranches: true };

  it('when its creator leaves it to an owner who has none', async () => {
    const { owner, member } = await server.createHousehold();
    await saveStoreSet(member, 'a-north');
    const list = await ListClient.create(member);

    await member.api.post('/household/leave').expect(204);

    expect(await list.forUser(owner).getDelta()).toMatchObject(KEPT_BRANCHES);
  });

  it('when it goes with a removed member who has none', async () => {
    const { owner, member } = await server.createHousehold();
    await saveStoreSet(owner, 'a-north');
    const list = await ListClient.create(member, { isPrivate: true });

    await owner.api.delete(`/household/members/${member.id}`).expect(204);

    expect(await list.getDelta()).toMatchObject(KEPT_BRANCHES);
  });
});
