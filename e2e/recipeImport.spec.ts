import { once } from 'node:events';
import { createServer } from 'node:http';
import { anonymousApi, createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/household';
import { chooseInDevMenu, startImport } from './support/recipes';

async function importLink(page, url) {
  await startImport(page, 'Paste link');
  await page.getByLabel('Recipe link').fill(url);
  await pressButton(page, 'Get the recipe');
}

async function saveReviewedRecipe(page, user) {
  await pressButton(page, 'Save recipe');
  await page.getByRole('button', { name: 'Edit recipe' }).waitFor();
  return (await user.api.get('/recipes')).data;
}

test('a described dish is reviewed and saved', async ({ openApp }) => {
  const user = await createUser();
  const page = await startImport(await openApp(user), 'Describe');

  await page.getByRole('textbox').fill('a quick chicken curry for 3');
  await pressButton(page, 'Get the recipe');

  expect(await saveReviewedRecipe(page, user)).toMatchObject([
    { name: 'Chicken curry', servings: 3, sourceType: 'text' },
  ]);
});

test('a link from the clipboard is imported without AI consent', async ({ openApp }) => {
  const user = await createUser({ hasAiConsent: false });
  const page = await openApp(user);
  await chooseInDevMenu(page, 'Copy a recipe link');
  await startImport(page, 'Paste link');

  await pressButton(page, 'Paste from clipboard');

  expect(await saveReviewedRecipe(page, user)).toMatchObject([
    {
      name: 'Shakshuka with feta & herbs',
      servings: 4,
      sourceType: 'link',
      sourceUrl: 'https://kitchen.example/shakshuka',
    },
  ]);
});

test('a recipe site receives no token or cookie', async ({ openApp }) => {
  const requestHeaders = [];
  const site = createServer((request, response) => {
    requestHeaders.push(...Object.keys(request.headers));
    response.end(
      '<h1>Toast</h1><h2>Ingredients</h2><p>2 slices bread</p><p>10 g butter</p><h2>Method</h2><p>Toast the bread and butter it.</p>',
    );
  });
  await once(site.listen(0, '127.0.0.1').unref(), 'listening');
  const page = await openApp(await createUser());

  await importLink(page, `http://127.0.0.1:${site.address().port}/toast`);

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Toast');
  expect(requestHeaders.filter(name => /authorization|cookie/.test(name))).toEqual([]);
});

test('an import with no yield asks for servings', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await importLink(page, 'blog.example/banana-bread');

  await pressButton(page, 'Save recipe');

  await expect(page.getByRole('alert')).toHaveText('Enter how many it serves.');
});

test('a page with no recipe offers to paste the text', async ({ openApp }) => {
  const page = await openApp(await createUser());

  await importLink(page, 'https://blog.example/about');
  await pressButton(page, 'Paste the text instead');

  await expect(page.getByLabel('A dish, or a recipe’s text')).toBeVisible();
});

test('a two-column cookbook photo is read in order, with misreads corrected', async ({ openApp }) => {
  const user = await createUser();
  const page = await startImport(await openApp(user), 'Photos');

  await pressButton(page, 'Take photo');
  await pressButton(page, 'Read the recipe');

  const [recipe] = await saveReviewedRecipe(page, user);
  expect(recipe.ingredients.map(({ quantity, unit, name }) => [quantity, unit, name])).toEqual([
    [40, 'g', 'butter'],
    [2, null, 'leeks'],
    [600, 'g', 'potatoes'],
    [1, 'l', 'vegetable stock'],
    [0.5, 'tsp', 'salt'],
    [100, 'ml', 'cream'],
  ]);
  expect(recipe.steps[0]).toBe(
    'Melt the butter and soften the leeks over a low heat for ten minutes, without browning them.',
  );
});

for (const [share, name] of [
  ['Share a link', 'Shakshuka with feta & herbs'],
  ['Share text', 'Overnight oats'],
  ['Share a photo', 'Gran’s scones'],
]) {
  test(`"${share}" from another app opens Recipe review`, async ({ openApp }) => {
    const page = await openApp(await createUser());

    await chooseInDevMenu(page, share);

    await expect(page.getByLabel('Name', { exact: true })).toHaveValue(name);
  });
}

test('a share received while signed out opens after a restart and sign-in', async ({ openApp }) => {
  const { account } = await createUser();
  const page = await openApp(null);
  await chooseInDevMenu(page, 'Share text');
  await page.reload();

  await page.getByLabel('Email', { exact: true }).fill(account.email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').waitFor();
  const { data: codes } = await anonymousApi.get('/dev/codes');
  await page.getByLabel('Six-digit code').fill(codes.find(({ email }) => email === account.email).code);

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Overnight oats');
});
