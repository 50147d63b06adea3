import { createUser, signInSeededUser } from '../support/api';
import { pressButton } from '../support/household';
import { chooseInDevMenu, createRecipe, openRecipe, openRecipes, startImport } from '../support/recipes';
import { captureScene, test } from '../support/scene';
import { SERVER_URL } from '../support/urls';

const CURRY = 'Weeknight chicken curry';

async function captureWhenVisible(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScene(page, name);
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
  const beforeLoad = page => page.route(`${SERVER_URL}/recipes`, () => undefined);
  const page = await openApp(await createUser(), '/', { beforeLoad });
  await captureScene(await openRecipes(page), 'recipes-loading');
  await page.route(`${SERVER_URL}/recipes`, route => route.abort());
  await page.reload();
  await captureWhenVisible(await openRecipes(page), 'Couldn’t load your recipes', 'recipes-error');
});

test('sharing a recipe from another app', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'From shared');
  await captureWhenVisible(page, 'Send it to Punnet', 'recipe-share-help');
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

test('describe a recipe', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Describe');
  await captureWhenVisible(page, 'Or try', 'recipe-describe');
});

test('recipe link', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Paste link');
  await captureWhenVisible(page, 'Just the recipe', 'recipe-link');
  await page.getByLabel('Recipe link').fill('blog.example/about');
  await pressButton(page, 'Get the recipe');
  await captureWhenVisible(page, 'No recipe found', 'recipe-link-no-recipe');
  await page.getByLabel('Recipe link').fill('blog.example/banana-bread');
  await pressButton(page, 'Get the recipe');
  await captureWhenVisible(page, 'Recipe review', 'recipe-review-no-yield');
});

test('recipe photos', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Photos');
  await captureWhenVisible(page, 'Snap the page', 'recipe-photos');
  await pressButton(page, 'Take photo');
  await captureWhenVisible(page, 'Another page?', 'recipe-photos-chosen');
  await pressButton(page, 'Read the recipe');
  await captureWhenVisible(page, 'Recipe review', 'recipe-review');
});

test('photo access denied', async ({ openApp }) => {
  const page = await startImport(await openApp(await createUser()), 'Photos');
  await chooseInDevMenu(page, 'Photo access denied');
  await pressButton(page, 'Close dev menu');
  await pressButton(page, 'Take photo');
  await captureWhenVisible(page, 'access is off', 'recipe-photos-denied');
});
