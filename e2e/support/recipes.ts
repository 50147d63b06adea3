import { randomUUID } from 'node:crypto';
import { openTab, pressButton } from './household';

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

export async function openRecipes(page) {
  await openTab(page, 'Recipes');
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
  await page.getByRole('dialog', { name: 'Add a recipe' }).waitFor({ state: 'detached' });
  return page;
}

export async function chooseInDevMenu(page, name) {
  await pressButton(page, 'Dev menu');
  await page.getByRole('dialog', { name: 'Dev menu' }).getByLabel(name, { exact: true }).click();
}
