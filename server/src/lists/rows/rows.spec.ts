import { createAddition, createOperation } from '../../../dev/lists/create-operation';
import { ListClient } from '../../../test/list-client';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();

async function createList() {
  return ListClient.create(await server.createUser());
}

function createFields(text, quantity = null, unit = null) {
  return { text, quantity, unit };
}

describe('merging', () => {
  it('keeps the dish and note of each item in a row', async () => {
    const list = await createList();

    const [rowId] = await list.addItems(
      { text: 'beef mince', dishName: 'Tacos', note: 'Lean' },
      { text: 'beef mince', dishName: 'Lasagne' },
    );

    expect(await list.getItems()).toMatchObject([
      { rowId, dishName: 'Tacos', note: 'Lean' },
      { rowId, dishName: 'Lasagne', row: null },
    ]);
  });

  it('sums concurrent additions', async () => {
    const list = await createList();
    await list.addItems(createFields('beef mince', 250, 'g'));

    await Promise.all([500, 400].map(grams => list.addItems(createFields('beef mince', grams, 'g'))));

    expect(await list.getRowLabels()).toEqual(['1150 g beef mince']);
  });

  it.each([
    [0, '900 g beef mince'],
    [1, '650 g beef mince'],
  ])('subtracts only its own amount when item %i of a row is removed', async (index, expectedLabel) => {
    const list = await createList();
    const itemIds = await list.addItems(...[250, 500, 400].map(grams => createFields('beef mince', grams, 'g')));

    await list.editItem(itemIds[index], { status: 'removed' });

    expect(await list.getRowLabels()).toEqual([expectedLabel]);
  });

  it('moves a renamed item to the row of its new food', async () => {
    const list = await createList();
    const [, id] = await list.addItems(createFields('apples', 2), createFields('apples', 3), createFields('pears', 1));

    await list.editItem(id, { text: 'pears' });

    expect(await list.getRowLabels()).toEqual(['2 apples', '4 pears']);
  });
});

describe('checked items', () => {
  it('stay one row', async () => {
    const list = await createList();
    const itemIds = await list.addItems(createFields('apples', 2), createFields('apples', 3));

    await list.sendOperations(...itemIds.map(id => createOperation(id, { checked: true })));

    expect(await list.getRowLabels()).toEqual(['5 apples']);
  });

  it('do not absorb a new amount', async () => {
    const list = await createList();

    await list.addItems({ text: 'apples', quantity: 2, checked: true }, createFields('apples', 3));

    expect(await list.getRowLabels()).toEqual(['2 apples', '3 apples']);
  });

  it('are cleared without the amount that a partner added meanwhile', async () => {
    const list = await createList();
    const [id] = await list.addItems('milk');
    const offlineOperations = [createOperation(id, { checked: true }), createOperation(id, { status: 'removed' })];
    await list.sendOperations(createAddition(createFields('milk', 2)));

    await list.sendOperations(...offlineOperations);

    expect(await list.getItems()).toMatchObject([{ checked: false, row: { name: 'milk', quantity: 2 } }]);
  });
});

describe('plain items', () => {
  it('keep their text and get a food, an aisle and an amount', async () => {
    const list = await createList();

    await list.addItems({ text: '500 g beef mince', isPlain: true, quantity: null, unit: null });

    expect(await list.getItems()).toMatchObject([
      {
        text: '500 g beef mince',
        name: 'beef mince',
        quantity: 500,
        unit: 'g',
        foodId: 'beef-mince',
        aisle: 'meat-fish',
      },
    ]);
  });

  it('merge with parsed items', async () => {
    const list = await createList();
    await list.addItems(createFields('leeks', 1));

    await list.addItems({ text: '2 leeks', isPlain: true });

    expect(await list.getRowLabels()).toEqual(['3 leeks']);
  });

  it('take an edited amount over the one in their text', async () => {
    const list = await createList();
    const [id] = await list.addItems({ text: '2 leeks', isPlain: true });

    await list.editItem(id, { quantity: 5 });

    expect(await list.getRowLabels()).toEqual(['5 leeks']);
  });
});

describe('aisles', () => {
  it('follow an attribute of the food', async () => {
    const list = await createList();

    await list.addItems('mango', 'frozen mango');

    expect((await list.getItems()).map(item => item.aisle)).toEqual(['produce', 'frozen']);
  });

  it('put canned tomatoes in a row apart from fresh ones', async () => {
    const list = await createList();

    await list.addItems('tomatoes', createFields('tomatoes', 2, 'can'));

    expect(await list.getItems()).toMatchObject([
      { aisle: 'produce', row: { quantity: null } },
      { aisle: 'canned', row: { quantity: 2 } },
    ]);
  });

  it('can be set by hand', async () => {
    const list = await createList();
    const [id] = await list.addItems('eggs');

    expect((await list.editItem(id, { aisle: 'baking' })).items).toMatchObject([{ aisle: 'baking' }]);
  });
});
