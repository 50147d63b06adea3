import { createCartRun } from './cart-builders';
import { createPerson, saveStoreSet } from './household-builders';
import { ListClient } from './list-client';
import { buildRecipeContent, createRecipe } from './recipe-builders';
import type { TestServer } from './test-server';

/** Returns a household with one record of each kind. `server` needs `CART_ENVIRONMENT` and the branch `a-north`. */
export async function createHouseholdRecords(server: TestServer) {
  const { owner, member } = await server.createHousehold({ hasAiConsent: true });
  await saveStoreSet(owner, 'a-north');
  const person = await createPerson(owner);
  const list = await ListClient.create(owner);
  const [itemId] = await list.addItems('milk');
  const { id: recipeId } = await createRecipe(owner, { servings: 4 });
  await owner.api
    .put(`/recipes/${recipeId}`)
    .send(buildRecipeContent({ baseVersion: 1 }))
    .expect(200);
  const { id: runId } = await createCartRun(owner, list.id, 'verifying');
  const ids = { ownerId: owner.id, memberId: member.id, personId: person.id, listId: list.id, itemId, recipeId, runId };
  return { owner, list, ids };
}
