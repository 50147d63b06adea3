import { pressButton } from '../support/household';
import { openNewList, ROBIN, SAMPLE_ITEMS, submitText } from '../support/input';
import { abortRequests, stallRequests, transformResponses } from '../support/network';
import { createRecipe, openRecipe } from '../support/recipes';
import { captureLoading, captureScene, captureScrolledTo, captureWhenVisible, test } from '../support/scene';

const waitForPrices = page => page.getByRole('button', { name: /^Edit/ }).getByText(/^\$/).first().waitFor();

test('Parse review', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { items: SAMPLE_ITEMS, person: ROBIN });
  await submitText(page, 'Tacos for four, milk and peanut butter');
  await waitForPrices(page);
  await captureScene(page, 'parse-review');
  await page.getByRole('button', { name: /^Edit beef mince/ }).click();
  await captureScene(page, 'parse-review-edit');
});

test('Parse review with proposed meals', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await submitText(page, 'three dinners for four');
  await waitForPrices(page);
  await captureScene(page, 'parse-review-meals');
});

test('Parse review with omitted ingredients', async ({ openApp }) => {
  const { page } = await openNewList(openApp, { person: { ...ROBIN, allergies: ['peanuts', 'gluten'] } });
  await submitText(page, 'chicken satay for 2');
  await waitForPrices(page);
  await captureScene(page, 'parse-review-omitted');
});

test('Parse review with two readings', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await submitText(page, 'lasagne');
  await waitForPrices(page);
  await captureScene(page, 'parse-review-readings');
  await pressButton(page, 'Make it from scratch instead');
  await captureWhenVisible(page, 'Buy it ready-made instead', 'parse-review-from-scratch');
});

test('Parse review with the closest dish and its staples', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await submitText(page, 'sri lankan curry for four');
  await waitForPrices(page);
  await captureWhenVisible(page, 'Closest match for', 'parse-review-closest-match');
  await pressButton(page, /^Review /);
  await captureScrolledTo(page, /^Vegetable oil/, 'parse-review-staples');
});

test('Parse review with too few meals', async ({ openApp }) => {
  const { page } = await openNewList(openApp);
  await transformResponses(page, '/ai/parse', result => ({ ...result, unplannedMealCount: 2 }));
  await submitText(page, 'one dinner for four');
  await waitForPrices(page);
  await captureScene(page, 'parse-review-unplanned-meals');
  await pressButton(page, /^Remove /);
  await captureWhenVisible(page, 'Nothing to add', 'parse-review-empty');
});

test('Parse review of a recipe', async ({ openApp }) => {
  const { page, user } = await openNewList(openApp);
  await createRecipe(user);
  await pressButton(page, 'Back');
  await openRecipe(page);
  async function addToList() {
    await pressButton(page, 'Add to list');
    await pressButton(page, /^Weekly shop/);
  }
  await stallRequests(page, '/dishes/review');
  await addToList();
  await captureLoading(page, 'parse-review-recipe-loading');
  await pressButton(page, 'Back');
  await abortRequests(page, '/dishes/review');
  await pressButton(page, 'More servings');
  await addToList();
  await captureWhenVisible(page, 'Couldn’t check the ingredients', 'parse-review-recipe-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await waitForPrices(page);
  await captureScene(page, 'parse-review-recipe');
});
