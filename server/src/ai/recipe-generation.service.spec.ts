import { createCompletionResponse, FakeChatServer } from '../../test/fake-chat-server';
import { useTestServer } from '../../test/test-server';
import { RecipeGenerationService } from './recipe-generation.service';

const MODEL_RECIPE = {
  name: 'Zorvat',
  servings: 2,
  ingredients: ['200 g rice', '50 g peanuts, crushed'],
  steps: ['Boil.'],
};
const RECIPE = {
  name: 'Rice',
  servings: 2,
  ingredients: [{ quantity: 200, unit: 'g', name: 'rice', note: null }],
  steps: ['Boil.'],
};

const chatServer = new FakeChatServer();
const server = useTestServer(async () => ({
  environment: { LANGUAGE_MODEL_URL: await chatServer.start(), LANGUAGE_MODEL_TIMEOUT_MS: '1000' },
}));

beforeEach(() => {
  chatServer.requests = [];
  chatServer.response = createCompletionResponse(MODEL_RECIPE);
});
afterAll(() => chatServer.stop());

async function createUserWithAllergy() {
  const user = await server.createUser({ hasAiConsent: true, displayName: 'Maya' });
  await user.api
    .post('/people')
    .send({ displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: ['okra'] })
    .expect(201);
  return user;
}

async function parseText(user, text) {
  return (await user.api.post('/ai/parse').send({ text }).expect(200)).body;
}

describe('an unknown dish with a language model', () => {
  it("is expanded from the model's recipe at the requested servings", async () => {
    const user = await server.createUser({ hasAiConsent: true });

    const { dishes } = await parseText(user, 'zorvat for 4');

    expect(dishes).toMatchObject([
      {
        name: 'Zorvat',
        source: 'languageModel',
        items: [
          { name: 'rice', quantity: 400, unit: 'g' },
          { name: 'peanuts', quantity: 100, unit: 'g' },
        ],
      },
    ]);
  });

  it('passes the same avoidance check as a library dish', async () => {
    const { dishes } = await parseText(await createUserWithAllergy(), 'zorvat for 4');

    expect(dishes[0].omittedItems).toMatchObject([{ name: 'peanuts', conflicts: [{ value: 'peanuts' }] }]);
  });

  it('sends the dish name as the only user text', async () => {
    await parseText(await createUserWithAllergy(), 'milk and zorvat for 4');

    expect(chatServer.requests).toMatchObject([
      { url: '/v1/chat/completions', body: { messages: [{ role: 'system' }, { role: 'user', content: 'zorvat' }] } },
    ]);
  });

  it('sends identical requests for different households', async () => {
    await parseText(await createUserWithAllergy(), 'zorvat for 4');
    await parseText(await server.createUser({ hasAiConsent: true }), 'zorvat for 4');

    expect(chatServer.requests).toEqual([chatServer.requests[0], chatServer.requests[0]]);
  });

  it("adds the model's token counts to the usage", async () => {
    const user = await server.createUser({ hasAiConsent: true });
    await parseText(user, 'zorvat for 4');

    const { body } = await user.api.get('/ai/usage').expect(200);

    expect(body).toMatchObject({ tokensIn: 1003, tokensOut: 302, hasLanguageModel: true });
  });

  it.each([
    ['an error status', { status: 500, body: '' }],
    ['a body that is not JSON', { status: 200, body: '<html>' }],
    ['an answer outside the schema', createCompletionResponse({ ...MODEL_RECIPE, servings: 0 })],
    ['a truncated answer', createCompletionResponse(MODEL_RECIPE, 'length')],
    ['no ingredients', createCompletionResponse({ ...MODEL_RECIPE, ingredients: [] })],
    ['a timeout', null],
  ])('stays a plain item after %s', async (_description, response) => {
    chatServer.response = response;

    const result = await parseText(await server.createUser({ hasAiConsent: true }), 'milk and zorvat for 4');

    expect(result).toMatchObject({ items: [{ name: 'milk' }, { name: 'zorvat', note: 'for 4' }], dishes: [] });
  });
});

describe('text that the rules understand', () => {
  it('is not sent to the language model', async () => {
    await parseText(await server.createUser({ hasAiConsent: true }), 'milk, violin rosin and tacos for four');

    expect(chatServer.requests).toEqual([]);
  });
});

describe('RecipeGenerationService.changeRecipe', () => {
  async function changeRecipe(recipe) {
    const { id } = await server.createUser({ hasAiConsent: true });
    return server.app.get(RecipeGenerationService).changeRecipe(id, recipe, 'more crunch');
  }

  it('returns the changed recipe with parsed ingredients', async () => {
    const changedRecipe = await changeRecipe(RECIPE);

    expect(changedRecipe.ingredients[1]).toEqual({ quantity: 50, unit: 'g', name: 'peanuts', note: 'crushed' });
  });

  it('sends only the recipe text and the request', async () => {
    await changeRecipe({ ...RECIPE, id: 'recipe-1', ownerId: 'user-1' });

    expect(JSON.parse(chatServer.requests[0].body.messages[1].content)).toEqual({
      recipe: { name: 'Rice', servings: 2, ingredients: ['200 g rice'], steps: ['Boil.'] },
      request: 'more crunch',
    });
  });

  it('returns null when only the name changed', async () => {
    chatServer.response = createCompletionResponse({ ...MODEL_RECIPE, ingredients: ['200 g rice'] });

    expect(await changeRecipe(RECIPE)).toBeNull();
  });
});
