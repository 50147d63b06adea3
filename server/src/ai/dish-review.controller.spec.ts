import { useTestServer } from '../../test/test-server';

const server = useTestServer();

function createIngredient(quantity, unit, name) {
  return { quantity, unit, name, note: null };
}

async function reviewIngredients(ingredients, allergies = []) {
  const user = await server.createUser({ hasAiConsent: false });
  await user.api.post('/people').send({ displayLabel: 'Robin', allergies, diets: [], dislikes: [] }).expect(201);
  const request = { name: 'Supper', servings: 4, targetServings: 6, ingredients };
  return (await user.api.post('/dishes/review').send(request).expect(200)).body;
}

describe('POST /dishes/review', () => {
  it('scales stated amounts to the target servings, without AI consent', async () => {
    const { items } = await reviewIngredients([
      createIngredient(300, 'g', 'pasta'),
      createIngredient(null, null, 'basil'),
    ]);

    expect(items.map(({ quantity }) => quantity)).toEqual([450, null]);
  });

  it('omits tap water but not water that is bought', async () => {
    const { items } = await reviewIngredients([
      createIngredient(1, 'l', 'Boiling water'),
      createIngredient(1, 'l', 'sparkling water'),
    ]);

    expect(items.map(({ name }) => name)).toEqual(['sparkling water']);
  });

  it('marks staples', async () => {
    const { items } = await reviewIngredients([createIngredient(1, 'tsp', 'salt'), createIngredient(2, null, 'leeks')]);

    expect(items.map(({ isStaple }) => isStaple)).toEqual([true, false]);
  });

  it('leaves out an avoided ingredient and offers a substitute in the same amount', async () => {
    const dish = await reviewIngredients([createIngredient(300, 'g', 'spaghetti')], ['gluten']);

    expect(dish).toMatchObject({
      items: [],
      omittedItems: [
        {
          name: 'spaghetti',
          conflicts: [{ value: 'gluten', personLabels: ['Robin'] }],
          substitute: { name: 'gluten free spaghetti', quantity: 450, conflicts: [] },
        },
      ],
    });
  });

  it('refuses a request without ingredients', async () => {
    const user = await server.createUser();

    await user.api.post('/dishes/review').send({ name: 'Supper', servings: 4, targetServings: 6 }).expect(400);
  });
});
