import { randomUUID } from 'node:crypto';
import { createAddition, createOperation } from '../../../dev/lists/create-operation';
import { ListClient } from '../../../test/list-client';
import { useTestServer } from '../../../test/test-server';

const ONE_DAY_MS = 86_400_000;

const server = useTestServer();

async function createSharedList() {
  const { owner, member } = await server.createHousehold();
  const list = await ListClient.create(owner);
  return { owner, member, list, memberList: list.forUser(member) };
}

describe('last write wins', () => {
  it('keeps 50 concurrent checks from two members', async () => {
    const { list, memberList } = await createSharedList();
    const itemIds = await list.addItems(...Array.from({ length: 50 }, (_, index) => `item${index}`));

    await Promise.all(itemIds.map((id, index) => (index % 2 ? list : memberList).editItem(id, { checked: true })));

    expect((await list.getItems()).filter(item => item.checked)).toHaveLength(50);
  });

  it('discards an older write to the same field', async () => {
    const { list, memberList } = await createSharedList();
    const [id] = await list.addItems('flour');
    await list.editItem(id, { quantity: 1, unit: 'kg' });

    await memberList.editItem(id, { quantity: 500 }, -30_000);

    expect(await list.getRowLabels()).toEqual(['1 kg flour']);
  });

  it("keeps an hour of offline checks beside a partner's addition and amount", async () => {
    const { list, memberList } = await createSharedList();
    const [id] = await list.addItems('bananas');
    const offlineCheck = createOperation(id, { checked: true }, -3_000_000);
    await memberList.sendOperations(createOperation(id, { quantity: 6 }), createAddition({ text: 'jam' }));

    await list.sendOperations(offlineCheck);

    expect(await list.getItems()).toMatchObject([
      { text: 'bananas', quantity: 6, checked: true },
      { text: 'jam', checked: false },
    ]);
  });

  it('lets a later edit win over one from a clock that is a day fast', async () => {
    const { list, memberList } = await createSharedList();
    const [id] = await list.addItems('eggs');
    await list.editItem(id, { quantity: 3 }, ONE_DAY_MS);

    await memberList.editItem(id, { quantity: 2 });

    expect(await list.getRowLabels()).toEqual(['2 eggs']);
  });

  it('applies the later of two operations with equal timestamps', async () => {
    const { list } = await createSharedList();
    const [id] = await list.addItems('eggs');
    const first = createOperation(id, { quantity: 3 });

    await list.sendOperations(first, { ...first, id: randomUUID(), fields: { quantity: 2 } });

    expect(await list.getRowLabels()).toEqual(['2 eggs']);
  });

  it('does not revive a removed item on a later edit', async () => {
    const { list, memberList } = await createSharedList();
    const [id] = await list.addItems('milk');
    await list.editItem(id, { status: 'removed' }, -10_000);

    await memberList.editItem(id, { text: 'oat milk', checked: true });

    expect(await list.getItems()).toEqual([]);
  });

  it('restores a removed item with its fields', async () => {
    const { list } = await createSharedList();
    const [id] = await list.addItems({ text: 'milk', note: 'Blue top' });
    await list.editItem(id, { status: 'removed' });

    await list.editItem(id, { status: 'confirmed' });

    expect(await list.getItems()).toMatchObject([{ id, note: 'Blue top', status: 'confirmed' }]);
  });
});

describe('replays', () => {
  it('adds one amount when a request is retried', async () => {
    const { list } = await createSharedList();
    const addition = createAddition({ text: 'beef mince', quantity: 500, unit: 'g' });
    await list.sendOperations(addition);

    await list.sendOperations(addition);

    expect(await list.getRowLabels()).toEqual(['500 g beef mince']);
  });

  it('answers a retry with the item and no new version', async () => {
    const { list } = await createSharedList();
    const addition = createAddition({ text: 'milk' });
    await list.sendOperations(addition);

    const result = await list.sendOperations(addition);

    expect(result).toMatchObject({ sinceVersion: 2, version: 2, items: [{ text: 'milk' }], rejectedOperations: [] });
  });

  it('does not let a replayed future operation overwrite a later edit', async () => {
    const { list, memberList } = await createSharedList();
    const [id] = await list.addItems('eggs');
    const futureOperation = createOperation(id, { quantity: 3 }, ONE_DAY_MS);
    await list.sendOperations(futureOperation);
    await memberList.editItem(id, { quantity: 2 });

    await list.sendOperations(futureOperation);

    expect(await list.getRowLabels()).toEqual(['2 eggs']);
  });
});

describe('rejections', () => {
  it.each([[null], ['milk'], [[]], [{ fields: 1 }]])(
    'rejects the operation %j and applies the next one',
    async input => {
      const { list } = await createSharedList();

      const result = await list.sendOperations(input, createAddition({ text: 'bread' }));

      expect(result).toMatchObject({ items: [{ text: 'bread' }], rejectedOperations: [{ code: 'invalidOperation' }] });
    },
  );

  it('rejects an edit to an item that the list lacks', async () => {
    const { list } = await createSharedList();

    const result = await list.editItem(randomUUID(), { checked: true });

    expect(result.rejectedOperations).toMatchObject([{ code: 'itemNotFound' }]);
  });

  it('refuses a request with 501 operations', async () => {
    const { owner, list } = await createSharedList();
    const operations = Array.from({ length: 501 }, () => createAddition({ text: 'milk' }));

    await owner.api.post(`${list.path}/operations`).send({ operations }).expect(400);
  });

  it('rejects only the additions past 1,000 unremoved items', async () => {
    const { list } = await createSharedList();
    const [id] = await list.addItems(...Array(500).fill('milk'));
    await list.addItems(...Array(500).fill('bread'));
    const operations = [
      createAddition({ text: 'jam' }),
      createOperation(id, { status: 'removed' }),
      createAddition({ text: 'tea' }),
      createOperation(id, { status: 'confirmed' }),
    ];

    const result = await list.sendOperations(...operations);

    expect(result.rejectedOperations).toEqual([
      { id: operations[0].id, code: 'listFull', message: 'A list holds up to 1,000 items.' },
      { id: operations[3].id, code: 'listFull', message: 'A list holds up to 1,000 items.' },
    ]);
  });
});

describe('unusual input', () => {
  it.each([
    ["'); DROP TABLE lists; -- :listId $1", "'); DROP TABLE lists; -- :listId $1"],
    ['mi\u0000lk\n 2%', 'mi lk 2%'],
    ['tea \ud83d', 'tea'],
    ['🥑', '🥑'],
    ['\\u0000', '\\u0000'],
  ])('stores the text %j as %j', async (text, expectedText) => {
    const { list } = await createSharedList();

    await list.addItems(text);

    expect(await list.getItems()).toMatchObject([{ text: expectedText }]);
  });

  it('treats an upper-case item id as the same item', async () => {
    const { list } = await createSharedList();
    const [id] = await list.addItems('milk');

    await list.editItem(id.toUpperCase(), { checked: true });

    expect(await list.getItems()).toMatchObject([{ id, checked: true }]);
  });

  it('accepts a timestamp before 1970', async () => {
    const { list } = await createSharedList();

    await list.sendOperations({ ...createAddition({ text: 'milk' }), updatedAt: '0000-01-01T00:00:00Z' });

    expect(await list.getRowLabels()).toEqual(['milk']);
  });
});

describe('deltas', () => {
  it('holds only the items changed since a version, removed ones included', async () => {
    const { list } = await createSharedList();
    const [id] = await list.addItems('milk', 'bread');
    await list.editItem(id, { status: 'removed' });

    expect(await list.getDelta(2)).toMatchObject({ sinceVersion: 2, version: 3, items: [{ id, status: 'removed' }] });
  });

  it('holds the whole list for a version that the server has not reached', async () => {
    const { list } = await createSharedList();
    await list.addItems('milk');

    expect(await list.getDelta(99)).toMatchObject({ sinceVersion: 0, version: 2, items: [{ text: 'milk' }] });
  });

  it('answers operations with the changes that the client missed', async () => {
    const { owner, list, memberList } = await createSharedList();
    await memberList.addItems('jam');

    const { body } = await owner.api
      .post(`${list.path}/operations`)
      .send({ since: 1, operations: [createAddition({ text: 'tea' })] });

    expect(body).toMatchObject({ sinceVersion: 1, version: 3, items: [{ text: 'jam' }, { text: 'tea' }] });
  });

  it.each(['-1', '1.5', 'latest', '99999999999'])('refuses since=%s', async since => {
    const { owner, list } = await createSharedList();

    await owner.api.get(list.path).query({ since }).expect(400);
  });
});

describe('after a lapse', () => {
  async function createLapsedList() {
    const context = await createSharedList();
    const [itemId] = await context.list.addItems('milk');
    await server.setSubscriptionStatus(context.owner.householdId, 'lapsed');
    return { ...context, itemId };
  }

  it("rejects a member's new edit", async () => {
    const { memberList, itemId } = await createLapsedList();

    const result = await memberList.editItem(itemId, { checked: true });

    expect(result).toMatchObject({
      isReadOnly: true,
      items: [{ checked: false }],
      rejectedOperations: [{ code: 'listReadOnly' }],
    });
  });

  it("accepts a member's edit from before the lapse", async () => {
    const { memberList, itemId } = await createLapsedList();

    const result = await memberList.editItem(itemId, { checked: true }, -60_000);

    expect(result).toMatchObject({ items: [{ checked: true }], rejectedOperations: [] });
  });

  it("accepts the owner's edit", async () => {
    const { list, itemId } = await createLapsedList();

    expect(await list.editItem(itemId, { checked: true })).toMatchObject({
      isReadOnly: false,
      items: [{ checked: true }],
    });
  });

  it("makes a member's new list private and editable", async () => {
    const { member } = await createLapsedList();
    const list = await ListClient.create(member);

    const result = await list.sendOperations(createAddition({ text: 'tea' }));

    expect(result).toMatchObject({ isPrivate: true, isReadOnly: false, items: [{ text: 'tea' }] });
  });

  it.each(['patch', 'delete'])('refuses a %s of a shared list by a member', async method => {
    const { member, list } = await createLapsedList();

    const response = await member.api[method](list.path).send({ name: 'Mine' }).expect(403);

    expect(response.body.code).toBe('listReadOnly');
  });
});
