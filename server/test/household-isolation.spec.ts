import { createOperation } from '../dev/lists/create-operation';
import { CART_ENVIRONMENT } from './cart-builders';
import { buildPerson, createInviteToken } from './household-builders';
import { createHouseholdRecords } from './household-records';
import { ListClient } from './list-client';
import { LiveClient } from './live-client';
import { ROUTES } from './openapi-routes';
import { buildRecipeContent } from './recipe-builders';
import { importBranch } from './small-catalog';
import { useTestServer } from './test-server';

const RECIPE = buildRecipeContent();

/** By operation id: a request that names a household's records. It must succeed for that household only. */
const REQUESTS_WITH_IDS = {
  applyOperations: (api, { listId, itemId }) =>
    api.post(`/lists/${listId}/operations`).send({ operations: [createOperation(itemId, { checked: true })] }),
  createCartRun: (api, { listId }) => api.post('/cart-runs').send({ listId, branchId: 'a-north' }),
  createList: (api, { listId }) => api.post('/lists').send({ id: listId, name: 'Weekly shop' }),
  createRecipe: (api, { recipeId }) => api.post('/recipes').send({ ...RECIPE, id: recipeId, sourceType: 'text' }),
  deleteList: (api, { listId }) => api.delete(`/lists/${listId}`),
  deletePerson: (api, { personId }) => api.delete(`/people/${personId}`),
  deleteRecipe: (api, { recipeId }) => api.delete(`/recipes/${recipeId}`),
  failCartRun: (api, { runId }) => api.put(`/cart-runs/${runId}/failure`).send({ reason: 'cancelled' }),
  getCartRun: (api, { runId }) => api.get(`/cart-runs/${runId}`),
  getList: (api, { listId }) => api.get(`/lists/${listId}?since=0`),
  getRecipe: (api, { recipeId }) => api.get(`/recipes/${recipeId}`),
  getRecipeVersions: (api, { recipeId }) => api.get(`/recipes/${recipeId}/versions`),
  previewItems: (api, { listId }) => api.post(`/lists/${listId}/preview`).send({ items: [{ text: 'milk' }] }),
  priceList: (api, { listId }) => api.post('/price').send({ listId }),
  removeMember: (api, { memberId }) => api.delete(`/household/members/${memberId}`),
  restoreRecipeVersion: (api, { recipeId }) => api.post(`/recipes/${recipeId}/versions/1/restore`),
  setCartRunState: (api, { runId }) => api.put(`/cart-runs/${runId}/state`).send({ state: 'signingIn' }),
  setRecipeSharing: (api, { recipeId }) => api.put(`/recipes/${recipeId}/sharing`).send({ isPrivate: true }),
  updateList: (api, { listId }) => api.patch(`/lists/${listId}`).send({ name: 'Renamed' }),
  updatePerson: (api, { personId }) => api.put(`/people/${personId}`).send(buildPerson()),
  updateRecipe: (api, { recipeId }) => api.put(`/recipes/${recipeId}`).send({ ...RECIPE, servings: 6, baseVersion: 2 }),
  verifyCartRun: (api, { runId }) =>
    api.put(`/cart-runs/${runId}/verification`).send({ siteLines: [], skippedLines: [] }),
};

/** Tested one by one below, because they do not answer 404. */
const OPERATIONS_WITH_OPTIONAL_IDS = ['deleteAccount', 'joinHousehold'];

/** These act on the caller's own account or household, or name only branches and invite tokens. */
const OPERATIONS_WITHOUT_IDS = `
  changeRecipe createInvite createPerson extractRecipe getAccount getAisleOrders getAiUsage getCartProfiles
  getConfig getFoodIndex
  getHealth getHousehold getLists getPastItems getPeople getRecipes getStoreSet getSubscription learnAisleOrder
  leaveHousehold matchProducts parseText previewInvite readRecipePhotoText readRecipeText replaceDish
  requestSignInCode resetAisleOrder reviewDish revokeInvites saveAisleOrder saveStoreSet searchBranches searchProducts
  setAiConsent signOut submitReceipt updateAccount updateHousehold verifySignInCode
`.match(/\w+/g);

const server = useTestServer(() => ({ environment: CART_ENVIRONMENT }));
beforeAll(() => importBranch(server, 'a-north', 'A'));

async function createHouseholds() {
  const { owner: outsider } = await server.createHousehold();
  return { ...(await createHouseholdRecords(server)), outsider };
}

it('classifies every route', () => {
  const operationIds = [...Object.keys(REQUESTS_WITH_IDS), ...OPERATIONS_WITH_OPTIONAL_IDS, ...OPERATIONS_WITHOUT_IDS];

  expect(operationIds.sort()).toEqual(ROUTES.map(route => route.operationId).sort());
});

describe("another household's ids", () => {
  it.each(Object.keys(REQUESTS_WITH_IDS))('are not found by %s', async operationId => {
    const { owner, outsider, ids } = await createHouseholds();

    const outsiderResponse = await REQUESTS_WITH_IDS[operationId](outsider.api, ids);
    const ownerResponse = await REQUESTS_WITH_IDS[operationId](owner.api, ids);

    expect([outsiderResponse.status, ownerResponse.ok]).toEqual([404, true]);
  });

  it('are in no collection', async () => {
    const { outsider, ids } = await createHouseholds();
    const paths = ROUTES.filter(({ method, path }) => method === 'get' && !path.includes('{')).map(route => route.path);

    const responses = await Promise.all(paths.map(path => outsider.api.get(path).expect(200)));

    expect(Object.values(ids).filter(id => responses.some(({ text }) => text.includes(id)))).toEqual([]);
  });

  it("reach no item through the caller's own list", async () => {
    const { outsider, list, ids } = await createHouseholds();

    await (await ListClient.create(outsider)).editItem(ids.itemId, { text: 'changed' });

    expect(await list.getRowLabels()).toEqual(['milk']);
  });

  it('name no successor in deleteAccount', async () => {
    const { outsider, ids } = await createHouseholds();

    await outsider.api.delete('/me').query({ successorId: ids.memberId }).expect(409);
  });

  it('bring no person along in joinHousehold', async () => {
    const { outsider, ids } = await createHouseholds();
    const token = await createInviteToken(outsider);
    const joiner = await server.createUser();

    await joiner.api.post(`/invites/${token}/join`).send({ personIds: [ids.personId] });

    expect((await outsider.api.get('/people')).body).toEqual([]);
  });

  it('are not sent to a socket', async () => {
    const { owner, outsider, list, ids } = await createHouseholds();
    const [ownerClient, outsiderClient] = await Promise.all(
      [owner, outsider].map(user => LiveClient.authenticate(server.url, user.token)),
    );

    await list.editItem(ids.itemId, { checked: true });
    await owner.api.delete(list.path).expect(204);
    await ownerClient.waitForMessage('listRemoved');
    await outsiderClient.waitForPong();

    expect(outsiderClient.messages).toEqual([{ event: 'authenticated' }, { event: 'pong' }]);
  });
});
