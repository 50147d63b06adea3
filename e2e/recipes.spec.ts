import { randomUUID } from 'node:crypto';
import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/household';
import { buildIngredient, createRecipe, openRecipe, openRecipes } from './support/recipes';

async function createUserWithRecipe(overrides) {
  const user = await createUser();
  return { user, recipe: await createRecipe(user, overrides) };
}

test('200 g rice for 2 shows as 500 g for 5', async ({ openApp }) => {
  const { user } = await createUserWithRecipe();
  const page = await openRecipe(await openApp(user));

  await page.getByRole('button', { name: 'More servings' }).click({ clickCount: 3 });

  await expect(page.getByText('Serves 5')).toBeVisible();
  await expect(page.getByText('500 grice')).toBeVisible();
});

test('after Replace, Versions shows the previous version with Restore', async ({ openApp }) => {
  const { user } = await createUserWithRecipe();
  const page = await openRecipe(await openApp(user));

  await pressButton(page, 'Ask for a change');
  await pressButton(page, 'Vegetarian');
  await pressButton(page, 'Replace');
  await page.getByRole('tab', { name: 'Versions' }).click();

  await expect(page.getByText('Before “Make it vegetarian”')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Restore version 1' })).toBeVisible();
});

test('Restore brings an earlier version back', async ({ openApp }) => {
  const { user, recipe } = await createUserWithRecipe();
  await user.api.put(`/recipes/${recipe.id}`, { ...recipe, name: 'Pilaf', baseVersion: 1 });
  const page = await openRecipe(await openApp(user), 'Pilaf');

  await page.getByRole('tab', { name: 'Versions' }).click();
  await pressButton(page, 'Restore version 1');

  await expect(page.getByRole('heading', { name: 'Chicken and rice' })).toBeVisible();
});

test('300 g pasta for 4, set to 6, is added to a list as 450 g', async ({ openApp }) => {
  const { user } = await createUserWithRecipe({ servings: 4, ingredients: [buildIngredient('pasta', 300, 'g')] });
  const listId = randomUUID();
  await user.api.post('/lists', { id: listId, name: 'Weekly shop' });
  const page = await openRecipe(await openApp(user));

  await page.getByRole('button', { name: 'More servings' }).click({ clickCount: 2 });
  await pressButton(page, 'Add to list');
  await pressButton(page, /^Weekly shop, No items/);
  await pressButton(page, /^Add 1 item/);

  await expect
    .poll(async () => (await user.api.get(`/lists/${listId}`)).data.items)
    .toMatchObject([{ name: 'pasta', quantity: 450, unit: 'g', dishName: 'Chicken and rice' }]);
});

test('a member’s new recipe appears without a refresh', async ({ openApp }) => {
  const owner = await createUser({ subscriptionStatus: 'active' });
  const member = await createUser({ householdId: owner.account.householdId });
  const page = await openRecipes(await openApp(owner));
  await page.getByText('No recipes yet').waitFor();

  await createRecipe(member);

  await expect(page.getByText('Chicken and rice')).toBeVisible();
});

test('a recipe is readable after a restart with no server', async ({ openApp }) => {
  const { user } = await createUserWithRecipe();
  const page = await openApp(user);
  await page.waitForFunction(() =>
    Object.values({ ...sessionStorage }).some(value => value.includes('Brown the chicken')),
  );

  await page.route(`${user.api.defaults.baseURL}/**`, route => route.abort());
  await page.reload();
  await openRecipe(page);

  await expect(page.getByText('chicken thighs')).toBeVisible();
});
