import { createUser, signInSeededUser } from '../support/api';
import { openTab, pressButton } from '../support/household';
import { abortRequests, stallRequests } from '../support/network';
import { buildIngredient, createRecipe, openRecipe, openRecipes, startImport } from '../support/recipes';
import { captureLoading, captureScene, captureScrolledTo, captureWhenVisible, test } from '../support/scene';

const CURRY = 'Weeknight chicken curry';

/** Opens a new account's only recipe. */
async function openOwnRecipe(openApp, { hasAiConsent = true, ...recipeOverrides } = {}) {
  const user = await createUser({ hasAiConsent });
  const recipe = await createRecipe(user, recipeOverrides);
  return { page: await openRecipe(await openApp(user)), user, recipe };
}

test('recipes', async ({ openApp }) => {
  const page = await openRecipes(await openApp(await signInSeededUser()));
  await captureWhenVisible(page, CURRY, 'recipes');
  await page.getByRole('textbox').fill('paella');
  await captureWhenVisible(page, 'No recipes match', 'recipes-no-match');
});

test('no recipes', async ({ openApp }) => {
  const page = await openRecipes(await openApp(await createUser()));
  await captureWhenVisible(page, 'No recipes yet', 'recipes-empty');
  await pressButton(page, 'Add recipe');
  await captureWhenVisible(page, 'Add a recipe', 'recipes-add');
});

test('recipes offline', async ({ openApp }) => {
  const page = await openRecipes(await openApp(await signInSeededUser()));
  await page.getByText(CURRY).waitFor();
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'changing recipes needs', 'recipes-offline');
});

test('recipes loading, then failing to load', async ({ openApp }) => {
  const beforeLoad = page => stallRequests(page, '/recipes');
  const page = await openApp(await createUser(), '/', { beforeLoad });
  await captureScene(await openRecipes(page), 'recipes-loading');
  await abortRequests(page, '/recipes');
  await page.reload();
  await captureWhenVisible(await openRecipes(page), 'Couldn’t load your recipes', 'recipes-error');
});

test('recipe detail', async ({ openApp }) => {
  const page = await openRecipe(await openApp(await signInSeededUser()), CURRY);
  await page.getByRole('button', { name: 'More servings' }).click({ clickCount: 3 });
  await captureScene(page, 'recipe');
  await page.getByRole('tab', { name: 'Steps' }).click();
  await captureScene(page, 'recipe-steps');
  await pressButton(page, 'Add to list');
  await captureWhenVisible(page, 'Choose a list', 'recipe-add-to-list');
});

test('recipe versions', async ({ openApp }) => {
  const page = await openRecipe(await openApp(await signInSeededUser()), CURRY);
  await page.getByRole('tab', { name: 'Versions' }).click();
  await captureWhenVisible(page, 'Before editing', 'recipe-versions');
  await pressButton(page, /^View version 1/);
  await captureWhenVisible(page, 'what restoring it', 'recipe-version');
});

test('read-only recipe', async ({ openApp }) => {
  const owner = await createUser({ subscriptionStatus: 'lapsed' });
  await owner.api.post('/people', { displayLabel: 'Robin', allergies: [], diets: ['vegetarian'], dislikes: [] });
  await createRecipe(owner);
  const page = await openRecipe(await openApp(await createUser({ householdId: owner.account.householdId })));
  await captureWhenVisible(page, 'read-only until', 'recipe-read-only');
});

test('recipe change', async ({ openApp }) => {
  const page = await openRecipe(await openApp(await signInSeededUser()), CURRY);
  await pressButton(page, 'Ask for a change');
  await captureScene(page, 'recipe-change');
  await page.getByRole('textbox').fill('Make it sing');
  await pressButton(page, 'Preview the change');
  await captureWhenVisible(page, 'try again', 'recipe-change-failed');
  await pressButton(page, 'Vegetarian');
  await captureWhenVisible(page, 'Save as new', 'recipe-change-preview');
});

test('recipe editor', async ({ openApp }) => {
  const page = await openRecipe(await openApp(await signInSeededUser()), CURRY);
  await pressButton(page, 'Edit recipe');
  await pressButton(page, 'Reorder ingredients');
  await captureScene(page, 'recipe-reorder');
  await pressButton(page, 'Done reordering ingredients');
  await pressButton(page, /^Edit 200 g/);
  await page.getByLabel('Amount', { exact: true }).fill('lots');
  await pressButton(page, 'Save recipe');
  await captureScene(page, 'recipe-edit-error');
});

test('a recipe without steps or versions, offline', async ({ openApp }) => {
  const { page } = await openOwnRecipe(openApp, { steps: [] });
  await openTab(page, 'Steps');
  await captureWhenVisible(page, 'No steps yet', 'recipe-steps-empty');
  await openTab(page, 'Versions');
  await captureWhenVisible(page, 'No earlier versions', 'recipe-versions-empty');
  await openTab(page, 'Ingredients');
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'changing recipes needs', 'recipe-offline');
});

test('versions that have not loaded', async ({ openApp }) => {
  const page = await openRecipe(await openApp(await signInSeededUser()), CURRY);
  await stallRequests(page, '/recipes/*/versions');
  await openTab(page, 'Versions');
  await captureLoading(page, 'recipe-versions-loading');
  await abortRequests(page, '/recipes/*/versions');
  await page.reload();
  await openTab(await openRecipe(page, CURRY), 'Versions');
  await captureWhenVisible(page, 'We couldn’t reach Punnet', 'recipe-versions-error');
});

test('recipe options and deletion', async ({ openApp }) => {
  const { page, user, recipe } = await openOwnRecipe(openApp, {
    sourceType: 'link',
    sourceUrl: 'https://kitchen.example/rice',
  });
  await pressButton(page, 'Recipe options');
  await captureWhenVisible(page, 'Open the original', 'recipe-menu');
  await pressButton(page, 'Delete recipe');
  await captureWhenVisible(page, 'Delete this recipe?', 'recipe-delete');
  await pressButton(page, 'Cancel');
  await user.api.delete(`/recipes/${recipe.id}`);
  await captureWhenVisible(page, 'This recipe is gone', 'recipe-gone');
});

test('a recipe that changes during an edit', async ({ openApp }) => {
  const { page, user, recipe } = await openOwnRecipe(openApp);
  await pressButton(page, 'Edit recipe');
  await captureWhenVisible(page, 'Rescale amounts', 'recipe-edit');
  await pressButton(page, 'Edit step 1');
  await captureScrolledTo(page, /^Done$/, 'recipe-edit-step');
  const ingredients = [buildIngredient('rice', 300, 'g')];
  await user.api.put(`/recipes/${recipe.id}`, { name: 'Rice', servings: 2, ingredients, steps: [], baseVersion: 1 });
  await pressButton(page, 'Save recipe');
  await captureWhenVisible(page, 'Save over a newer edit?', 'recipe-edit-conflict');
  await pressButton(page, 'Not now');
  await user.api.delete(`/recipes/${recipe.id}`);
  await captureScrolledTo(page, 'saved as a new recipe', 'recipe-edit-copy');
});

test('writing a recipe', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Write it yourself');
  await captureWhenVisible(page, 'New recipe', 'recipe-new');
  await pressButton(page, 'Save recipe');
  await captureScene(page, 'recipe-new-error');
});

test('a change without consent, then one that is not saved', async ({ openApp }) => {
  const { page } = await openOwnRecipe(openApp, { hasAiConsent: false });
  await pressButton(page, 'Ask for a change');
  await pressButton(page, 'More…');
  await captureWhenVisible(page, 'Which ingredient?', 'recipe-change-ingredient');
  await pressButton(page, 'Rice');
  await pressButton(page, 'Not now');
  await captureWhenVisible(page, 'Changes need AI', 'recipe-change-no-consent');
  await pressButton(page, 'Preview the change');
  await pressButton(page, 'Allow');
  await abortRequests(page, '/recipes');
  await pressButton(page, 'Save as new');
  await captureWhenVisible(page, 'We couldn’t reach Punnet', 'recipe-change-save-error');
});
