import { randomUUID } from 'node:crypto';
import { useTestServer } from '../../test/test-server';
import { DISHES } from '../dishes/dish-library';

const server = useTestServer();

async function createUser(restrictions = {}) {
  const user = await server.createUser({ hasAiConsent: true });
  await user.api
    .post('/people')
    .send({ displayLabel: 'Robin', allergies: [], diets: [], dislikes: [], ...restrictions })
    .expect(201);
  return user;
}

async function parseText(user, text) {
  return (await user.api.post('/ai/parse').send({ text }).expect(200)).body;
}

async function createRecipe(user, name) {
  const ingredients = [{ quantity: 300, unit: 'g', name: 'red lentils', note: null }];
  const recipe = { id: randomUUID(), sourceType: 'text', name, servings: 4, ingredients, steps: [] };
  await user.api.post('/recipes').send(recipe).expect(201);
  return recipe;
}

describe('POST /ai/parse', () => {
  it('needs consent', async () => {
    const user = await server.createUser({ hasAiConsent: false });

    const { body } = await user.api.post('/ai/parse').send({ text: 'milk' }).expect(403);

    expect(body.code).toBe('aiConsentRequired');
  });

  it('describes known and unknown items', async () => {
    const { items } = await parseText(await createUser(), '2 l milk, zorvat');

    expect(items).toMatchObject([
      { name: 'milk', quantity: 2, unit: 'l', foodId: 'milk', isRecognized: true, conflicts: [] },
      { name: 'zorvat', quantity: null, unit: null, foodId: null, isRecognized: false, illustration: null },
    ]);
  });

  it('keeps an avoided item and names its conflict', async () => {
    const { items } = await parseText(await createUser({ allergies: ['peanuts'] }), 'satay sauce');

    expect(items[0].conflicts).toEqual([{ kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] }]);
  });

  it('does not mark a staple that was asked for by name', async () => {
    const { items } = await parseText(await createUser(), 'salt');

    expect(items[0].isStaple).toBe(false);
  });

  it("uses the household's usual servings for a dish without any", async () => {
    const { dishes } = await parseText(await createUser(), 'make carbonara');

    expect(dishes).toMatchObject([{ servings: 2, source: 'library', mealRequest: null }]);
  });

  it('includes the whole dish for an item that could be one', async () => {
    const { items } = await parseText(await createUser(), 'lasagne');

    expect(items[0].alternativeDish.items).toContainEqual(expect.objectContaining({ name: 'lasagne sheets' }));
  });

  it('includes the ready-made product for a dish that could be one', async () => {
    const { dishes } = await parseText(await createUser(), 'lasagne for dinner');

    expect(dishes[0].alternativeItem).toMatchObject({ name: 'lasagne' });
  });

  it.each(['tacos for four', 'lasagne for 6', 'make lasagne'])('includes no ready-made product for %j', async text => {
    const { dishes } = await parseText(await createUser(), text);

    expect(dishes).toMatchObject([{ alternativeItem: null }]);
  });

  it('includes the food itself when servings come with a food that names no dish', async () => {
    const { dishes } = await parseText(await createUser(), 'sausages for six');

    expect(dishes[0].alternativeItem).toMatchObject({ name: 'sausages' });
  });

  it("prefers the household's recipe to the library dish of that name", async () => {
    const user = await createUser();
    const { id } = await createRecipe(user, 'Lasagne');

    const { dishes } = await parseText(user, 'lasagne for 6');

    expect(dishes).toMatchObject([{ source: 'recipe', recipeId: id, items: [{ name: 'red lentils', quantity: 450 }] }]);
  });

  it("does not use another household's recipe", async () => {
    await createRecipe(await createUser(), 'Lasagne');

    const { dishes } = await parseText(await createUser(), 'lasagne for 6');

    expect(dishes[0].source).toBe('library');
  });

  it('keeps an unknown dish as an item when no language model is configured', async () => {
    const result = await parseText(await createUser(), 'zorvat for 4');

    expect(result).toMatchObject({ items: [{ name: 'zorvat', note: 'for 4' }], dishes: [] });
  });

  it('proposes different dishes for a meal request', async () => {
    const { dishes } = await parseText(await createUser(), 'two dinners and two more dinners for four');

    expect(new Set(dishes.map(({ name }) => name)).size).toBe(4);
  });

  it('proposes only dishes from which nothing must be left out', async () => {
    const { dishes } = await parseText(
      await createUser({ allergies: ['milk', 'gluten'] }),
      'three vegetarian dinners for four',
    );

    expect(dishes).toMatchObject(
      Array(3).fill({ servings: 4, omittedItems: [], mealRequest: { mealType: 'dinner', diet: 'vegetarian' } }),
    );
  });

  it('proposes dishes of the requested cuisine', async () => {
    const { dishes } = await parseText(await createUser(), 'two italian dinners');

    expect(dishes.map(({ name }) => DISHES.find(dish => dish.name === name).cuisine.toLowerCase())).toEqual([
      'italian',
      'italian',
    ]);
  });

  it('counts the meals that it cannot propose', async () => {
    const { dishes, unplannedMealCount } = await parseText(
      await createUser({ diets: ['vegan', 'gluten-free'] }),
      '50 breakfasts',
    );

    expect(unplannedMealCount).toBe(50 - dishes.length);
    expect(unplannedMealCount).toBeGreaterThan(0);
  });

  it('accepts 20,000 characters', async () => {
    const { items } = await parseText(await createUser(), '2 apples, '.repeat(2000));

    expect(items).toHaveLength(2000);
  });

  it.each([
    ['over 20,000 characters', 'a'.repeat(20_001), 'textTooLong'],
    ['over 50 dishes', '30 dinners and 30 lunches', 'tooManyDishes'],
    ['blank text', ' \n', 'invalidRequest'],
    ['a number', 12, 'invalidRequest'],
  ])('refuses %s', async (_description, text, code) => {
    const user = await createUser();

    const { body } = await user.api.post('/ai/parse').send({ text }).expect(400);

    expect(body.code).toBe(code);
  });

  it('ignores NUL characters', async () => {
    const { items } = await parseText(await createUser(), 'mi\0lk');

    expect(items).toMatchObject([{ name: 'milk' }]);
  });
});

describe('POST /ai/replace-dish', () => {
  const request = { mealType: 'dinner', diet: null, servings: 5, excludedNames: [] };

  it('proposes a dish that is not excluded, at the same servings', async () => {
    const user = await createUser();
    const excludedNames = DISHES.map(({ name }) => name).filter(name => name !== 'Lasagne');

    const { body } = await user.api
      .post('/ai/replace-dish')
      .send({ ...request, excludedNames })
      .expect(200);

    expect(body).toMatchObject({ name: 'Lasagne', servings: 5, mealRequest: { mealType: 'dinner', diet: null } });
  });

  it('keeps to the requested diet', async () => {
    const vegan = await createUser({ diets: ['vegan'] });
    const user = await createUser();
    const { body: dish } = await user.api
      .post('/ai/replace-dish')
      .send({ ...request, diet: 'vegan' })
      .expect(200);

    const review = { name: dish.name, servings: 5, targetServings: 5, ingredients: dish.items };
    const { body } = await vegan.api.post('/dishes/review').send(review).expect(200);

    expect(body.omittedItems).toEqual([]);
  });

  it('keeps to the keywords and the excluded foods', async () => {
    const user = await createUser();
    const candidateNames = ['Lasagne', 'Prawn linguine', 'Beef tacos'];
    const excludedNames = DISHES.map(({ name }) => name).filter(name => !candidateNames.includes(name));
    const criteria = { keywords: ['italian'], excludedFoods: ['prawns'] };

    const { body } = await user.api
      .post('/ai/replace-dish')
      .send({ ...request, ...criteria, excludedNames })
      .expect(200);

    expect(body).toMatchObject({ name: 'Lasagne', mealRequest: criteria });
  });

  it('answers 404 when every dish is excluded', async () => {
    const user = await createUser();

    await user.api
      .post('/ai/replace-dish')
      .send({ ...request, excludedNames: DISHES.map(({ name }) => name) })
      .expect(404);
  });

  it('needs consent', async () => {
    const user = await server.createUser({ hasAiConsent: false });

    await user.api.post('/ai/replace-dish').send(request).expect(403);
  });
});

describe('GET /ai/usage', () => {
  it('is zero for a new account, which needs no consent to read it', async () => {
    const user = await server.createUser({ hasAiConsent: false });

    const { body } = await user.api.get('/ai/usage').expect(200);

    expect(body).toMatchObject({
      requestCount: 0,
      tokensIn: 0,
      tokensOut: 0,
      previousMonths: [],
      hasLanguageModel: false,
    });
  });

  it('sums concurrent requests', async () => {
    const user = await createUser();
    await Promise.all([parseText(user, 'milk and bread'), parseText(user, 'add jam')]);

    const { body } = await user.api.get('/ai/usage').expect(200);

    expect(body).toMatchObject({ requestCount: 2, tokensIn: 5, tokensOut: 3 });
  });

  it('lists earlier months apart', async () => {
    const user = await createUser();
    await server.dataSource.query(`INSERT INTO ai_usage VALUES ($1, '2020-03', 1, 40, 9)`, [user.id]);

    const { body } = await user.api.get('/ai/usage').expect(200);

    expect(body).toMatchObject({
      tokensIn: 0,
      previousMonths: [{ month: '2020-03', requestCount: 1, tokensIn: 40, tokensOut: 9 }],
    });
  });
});
