import { randomUUID } from 'node:crypto';
import { buildIngredient, buildRecipeContent, createRecipe } from '../../test/recipe-builders';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

function editRecipe(user, recipe, changes) {
  return user.api.put(`/recipes/${recipe.id}`).send({ ...recipe, baseVersion: recipe.currentVersion, ...changes });
}

async function getRecipeNames(user) {
  return (await user.api.get('/recipes').expect(200)).body.map(recipe => recipe.name);
}

async function getVersions(user, recipe) {
  return (await user.api.get(`/recipes/${recipe.id}/versions`).expect(200)).body;
}

describe('creating a recipe', () => {
  it('shares it with the household', async () => {
    const { owner, member } = await server.createHousehold();

    await createRecipe(member, { name: 'Dal' });

    expect(await getRecipeNames(owner)).toEqual(['Dal']);
  });

  it('saves one first version when the request is repeated', async () => {
    const user = await server.createUser();
    const id = randomUUID();

    await Promise.all([createRecipe(user, { id }), createRecipe(user, { id })]);

    expect((await user.api.get('/recipes')).body).toMatchObject([{ id, currentVersion: 1 }]);
  });

  it.each([
    [buildIngredient('rice', 200, 'Grams'), buildIngredient('rice', 200, 'g')],
    [buildIngredient('1 1/2 cups rice'), buildIngredient('rice', 1.5, 'cup')],
    [buildIngredient('5 spice powder'), buildIngredient('5 spice powder')],
    [{ name: 'salt', unit: ' ' }, buildIngredient('salt')],
  ])('stores the ingredient %j as %j', async (ingredient, expected) => {
    const recipe = await createRecipe(await server.createUser(), { ingredients: [ingredient] });

    expect(recipe.ingredients).toMatchObject([expected]);
  });

  it.each([
    [{ name: ' ' }, 'Enter a name of up to 200 characters.'],
    [{ servings: 0 }, 'Enter a number of servings from 1 to 999.'],
    [{ ingredients: [] }, 'Add at least one ingredient.'],
    [{ ingredients: [buildIngredient('rice', 1e9)] }, 'Enter an amount above 0 and up to 100,000.'],
    [{ steps: [7] }, 'Keep each step to 5000 characters.'],
    [{ sourceUrl: 'ftp://example.com' }, 'The link must start with http:// or https://.'],
  ])('refuses %j', async (overrides, message) => {
    const user = await server.createUser();
    const recipe = { id: randomUUID(), sourceType: 'text', ...buildRecipeContent(overrides) };

    await user.api.post('/recipes').send(recipe).expect(400, { statusCode: 400, code: 'invalidRequest', message });
  });
});

describe('reading recipes', () => {
  it('marks an ingredient that someone avoids', async () => {
    const user = await server.createUser();
    await createRecipe(user, { ingredients: [buildIngredient('satay sauce'), buildIngredient('rice')] });
    await user.api.post('/people').send({ displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] });

    const { body } = await user.api.get('/recipes');

    expect(body[0].ingredients.map(ingredient => ingredient.conflicts)).toEqual([
      [{ kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] }],
      [],
    ]);
  });

  it.each([
    ['get', ''],
    ['put', ''],
    ['delete', ''],
    ['put', '/sharing'],
    ['get', '/versions'],
    ['post', '/versions/1/restore'],
  ])('answers %s /recipes/:id%s with 404 for another household', async (method, path) => {
    const recipe = await createRecipe(await server.createUser());
    const stranger = await server.createUser();

    await stranger.api[method](`/recipes/${recipe.id}${path}`)
      .send({ ...recipe, baseVersion: 1 })
      .expect(404);
  });

  it('does not save over the recipe of another household that has the same id', async () => {
    const recipe = await createRecipe(await server.createUser());
    const stranger = await server.createUser();

    await stranger.api
      .post('/recipes')
      .send({ ...recipe, name: 'Taken' })
      .expect(404);
  });
});

describe('versions', () => {
  it('keeps the previous version of an edit', async () => {
    const user = await server.createUser();
    const recipe = await createRecipe(user);

    await editRecipe(user, recipe, { name: 'Pilaf' }).expect(200);

    expect(await getVersions(user, recipe)).toMatchObject([
      { version: 1, reason: 'Before editing', snapshot: buildRecipeContent() },
    ]);
  });

  it('gives a replacement its request as the reason', async () => {
    const user = await server.createUser();
    const recipe = await createRecipe(user);

    await editRecipe(user, recipe, { name: 'Tofu and rice', changeRequest: 'Make it vegan' });

    expect(await getVersions(user, recipe)).toMatchObject([{ reason: 'Before “Make it vegan”' }]);
  });

  it('adds no version when an edit is repeated', async () => {
    const user = await server.createUser();
    const recipe = await createRecipe(user);
    await editRecipe(user, recipe, { name: 'Pilaf' });

    const { body } = await editRecipe(user, recipe, { name: 'Pilaf' }).expect(200);

    expect(body.currentVersion).toBe(2);
  });

  it('accepts one of two simultaneous edits and refuses the other', async () => {
    const { owner, member } = await server.createHousehold();
    const recipe = await createRecipe(owner);

    const responses = await Promise.all([
      editRecipe(owner, recipe, { name: 'A' }),
      editRecipe(member, recipe, { name: 'B' }),
    ]);

    expect(responses.map(({ body }) => body.code ?? 'saved').sort()).toEqual(['recipeEditConflict', 'saved']);
  });

  it('restores a version as a new one and keeps the rest', async () => {
    const user = await server.createUser();
    const recipe = await createRecipe(user);
    await editRecipe(user, recipe, { name: 'Pilaf' });

    const { body } = await user.api.post(`/recipes/${recipe.id}/versions/1/restore`).expect(200);

    expect(body).toMatchObject({ name: 'Chicken and rice', currentVersion: 3 });
    expect(await getVersions(user, recipe)).toMatchObject([
      { version: 2, reason: 'Before restoring version 1', snapshot: { name: 'Pilaf' } },
      { version: 1 },
    ]);
  });
});

describe('sharing', () => {
  it('hides a private recipe from other members', async () => {
    const { owner, member } = await server.createHousehold();
    const recipe = await createRecipe(member);

    await member.api.put(`/recipes/${recipe.id}/sharing`).send({ isPrivate: true }).expect(200);

    expect(await getRecipeNames(owner)).toEqual([]);
  });

  it('lets only its creator make a recipe private', async () => {
    const { owner, member } = await server.createHousehold();
    const recipe = await createRecipe(member);

    await owner.api.put(`/recipes/${recipe.id}/sharing`).send({ isPrivate: true }).expect(403);
  });

  it('deletes a recipe for everyone', async () => {
    const { owner, member } = await server.createHousehold();
    const recipe = await createRecipe(owner);

    await member.api.delete(`/recipes/${recipe.id}`).expect(204);

    expect(await getRecipeNames(owner)).toEqual([]);
  });
});

describe('after a lapse', () => {
  it.each([
    ['member', 403],
    ['owner', 200],
  ])('answers an edit to a shared recipe by the %s with %i', async (role, status) => {
    const household = await server.createHousehold({ subscriptionStatus: 'lapsed' });
    const recipe = await createRecipe(household.owner);

    await editRecipe(household[role], recipe, { name: 'Pilaf' }).expect(status);
  });

  it('saves a member’s new recipe as private and editable', async () => {
    const { member } = await server.createHousehold({ subscriptionStatus: 'lapsed' });

    expect(await createRecipe(member)).toMatchObject({ isPrivate: true, isReadOnly: false });
  });
});
