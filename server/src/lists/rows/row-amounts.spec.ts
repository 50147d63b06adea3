import { ListClient } from '../../../test/list-client';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();

async function createList() {
  return ListClient.create(await server.createUser());
}

function createFields(text, quantity = null, unit = null, note = null) {
  return { text, quantity, unit, note };
}

describe('the amount of a row', () => {
  it.each([
    [
      [
        ['beef mince', 400, 'g'],
        ['beef mince', 0.6, 'kg'],
      ],
      ['1 kg beef mince'],
    ],
    [
      [
        ['flour', 100, 'g'],
        ['flour', 0.25, 'kg'],
      ],
      ['350 g flour'],
    ],
    [
      [
        ['potato', 1],
        ['Potatoes', 4],
      ],
      ['5 Potatoes'],
    ],
    [
      [
        ['courgettes', 2],
        ['zucchini', 1],
      ],
      ['3 courgettes'],
    ],
    [
      [
        ['milk', 0.1, 'l'],
        ['milk', 0.2, 'l'],
      ],
      ['0.3 l milk'],
    ],
    [[['milk'], ['milk']], ['milk']],
    [[['milk'], ['milk', 2, 'l']], ['2 l milk']],
    [
      [
        ['salt', 1, 'pinch'],
        ['salt', 2, 'tsp'],
      ],
      ['2 tsp salt'],
    ],
    [
      [
        ['potatoes', 2],
        ['sweet potatoes', 2],
      ],
      ['2 potatoes', '2 sweet potatoes'],
    ],
    [
      [['butter'], ['unsalted butter']],
      ['butter', 'unsalted butter'],
    ],
    [
      [
        ['tuna', 2, 'can'],
        ['tuna', 300, 'g'],
      ],
      ['4 can tuna'],
    ],
    [
      [
        ['canned tomatoes', 300, 'g'],
        ['tomatoes', 2, 'can'],
      ],
      ['2.75 can canned tomatoes'],
    ],
    [
      [
        ['tomatoes', 300, 'g'],
        ['tomatoes', 2, 'can'],
      ],
      ['300 g tomatoes', '2 can tomatoes'],
    ],
    [
      [
        ['garlic', 1, 'bulb'],
        ['garlic', 5, 'clove'],
      ],
      ['1.5 bulb garlic'],
    ],
    [
      [
        ['bacon', 200, 'g'],
        ['bacon', 4, 'rasher'],
      ],
      ['300 g bacon'],
    ],
    [
      [
        ['rice', 1, 'bag'],
        ['rice', 300, 'g'],
      ],
      ['1 bag rice', '300 g rice'],
    ],
    [
      [
        ['rice', 1, 'bag', '600 g'],
        ['rice', 300, 'g'],
      ],
      ['1.5 bag rice'],
    ],
    [
      [
        ['cola', 1, 'pack', '6 pack'],
        ['cola', 1, 'pack', '12 pack'],
      ],
      ['3 pack cola'],
    ],
    [[['red onion', 1], ['red onions']], ['3 red onions']],
    [[['red onions'], ['red onions', 6]], ['6 red onions']],
    [
      [['🥑'], ['🧻']],
      ['🥑', '🧻'],
    ],
  ])('shows %j as %j', async (items, expectedLabels) => {
    const list = await createList();

    for (const item of items) await list.addItems(createFields(...item));

    expect(await list.getRowLabels()).toEqual(expectedLabels);
  });

  it('sums a volume and a mass of sugar in grams', async () => {
    const list = await createList();

    await list.addItems(createFields('sugar', 1, 'cup'), createFields('sugar', 150, 'g'));

    expect(await list.getRowLabels()).toEqual([expect.stringMatching(/^3[4-7]\d g sugar$/)]);
  });

  it('marks a row that has an amount and an item without one', async () => {
    const list = await createList();

    await list.addItems(createFields('milk', 200, 'ml'), createFields('milk'));

    expect((await list.getItems())[0].row).toMatchObject({ quantity: 200, includesDefaultAmount: true });
  });

  it('keeps the amount that was set for a whole row', async () => {
    const list = await createList();
    const [firstId, secondId] = await list.addItems(createFields('red onions'), createFields('red onions'));

    await list.editItem(firstId, { quantity: 2, unit: null });
    await list.editItem(secondId, { quantity: null, unit: null });

    expect(await list.getRowLabels()).toEqual(['2 red onions']);
  });
});
