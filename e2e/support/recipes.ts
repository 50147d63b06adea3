import { randomUUID } from 'node:crypto';

export function buildIngredient(name, quantity = null, unit = null) {
  return { quantity, unit, name, note: null };
}

export async function createRecipe(user, overrides = {}) {
  const { data } = await user.api.post('/recipes', {
    id: randomUUID(),
    name: 'Chicken and rice',
    servings: 2,
    ingredients: [buildIngredient('rice', 200, 'g'), buildIngredient('chicken thighs', 300, 'g')],
    steps: ['Brown the chicken thighs.', 'Simmer with the rice.'],
    sourceType: 'text',
    ...overrides,
  });
  return data;
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function openRecipes(page) {
  await page.getByRole('tab', { name: 'Recipes' }).click();
  return page;
}

export async function openRecipe(page, name = 'Chicken and rice') {
  await openRecipes(page);
  await pressButton(page, new RegExp(`^${name}, Serves`));
  return page;
}

export async function startImport(page, menuTitle) {
  await openRecipes(page);
  await pressButton(page, 'Add recipe');
  await pressButton(page, new RegExp(`^${menuTitle}, `));
  return page;
}

export async function chooseInDevMenu(page, name) {
  await pressButton(page, 'Dev menu');
  await page.getByRole('dialog', { name: 'Dev menu' }).getByLabel(name, { exact: true }).click();
}
