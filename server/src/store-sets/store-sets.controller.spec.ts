import { ListClient } from '../../test/list-client';
import { BRANCH_IDS, importSmallCatalog } from '../../test/small-catalog';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();
beforeAll(() => importSmallCatalog(server));

function saveDefaults(user, branchIds) {
  return user.api.put('/store-set').send({ branchIds });
}

async function getBranchIds(list) {
  return (await list.getDelta()).branches.map(branch => branch.id);
}

describe('default branches', () => {
  it('keep the order in which they were chosen', async () => {
    const user = await server.createUser();
    await saveDefaults(user, ['c-north', 'a-north']).expect(200);

    expect(await getBranchIds(await ListClient.create(user))).toEqual(['c-north', 'a-north']);
  });

  it("are the household owner's for a member without any", async () => {
    const { owner, member } = await server.createHousehold();
    await saveDefaults(owner, ['a-north']);

    const { body } = await member.api.get('/store-set').expect(200);

    expect(body).toMatchObject({ isInherited: true, branches: [{ id: 'a-north' }] });
  });

  it("apply to a member's existing list when the owner sets them", async () => {
    const { owner, member } = await server.createHousehold();
    const list = await ListClient.create(member);

    await saveDefaults(owner, ['a-north']);

    expect(await getBranchIds(list)).toEqual(['a-north']);
  });

  it("are those of the list's owner for every reader", async () => {
    const { owner, member } = await server.createHousehold();
    await saveDefaults(owner, ['a-north']);
    await saveDefaults(member, ['b-north']);

    const list = await ListClient.create(member);

    expect(await getBranchIds(list.forUser(owner))).toEqual(['b-north']);
  });

  it.each([
    [['a-north', 'a-south'], 'duplicateChain'],
    [['a-north', 'a-north'], 'duplicateChain'],
    [['nowhere'], 'unknownBranch'],
    [[...BRANCH_IDS, 'a-south'], 'invalidRequest'],
    [['a\u0000'], 'invalidRequest'],
    [null, 'invalidRequest'],
  ])('refuse %j with %s', async (branchIds, expectedCode) => {
    const user = await server.createUser();

    const { body } = await saveDefaults(user, branchIds).expect(400);

    expect(body.code).toBe(expectedCode);
  });
});

describe("a list's own branches", () => {
  async function createListWithOwnBranch() {
    const user = await server.createUser();
    const list = await ListClient.create(user);
    await list.addItems('milk');
    await user.api
      .patch(list.path)
      .send({ branchIds: ['a-south'] })
      .expect(200);
    await saveDefaults(user, BRANCH_IDS);
    return { user, list };
  }

  it('are the only ones priced', async () => {
    const { list } = await createListWithOwnBranch();

    expect((await list.price()).totals.map(total => total.branch.id)).toEqual(['a-south']);
  });

  it('give way to the defaults when cleared', async () => {
    const { user, list } = await createListWithOwnBranch();

    await user.api.patch(list.path).send({ branchIds: [] }).expect(200);

    expect(await getBranchIds(list)).toEqual(BRANCH_IDS);
  });
});
