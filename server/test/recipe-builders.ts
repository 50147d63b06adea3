import { randomUUID } from 'node:crypto';
import { parseIngredientLine } from '../src/parsing/ingredients/parse-ingredient-line';

export function buildIngredient(name, quantity = null, unit = null) {
  return { quantity, unit, name, note: null };
}

export function buildRecipeContent(overrides = {}) {
  return {
    name: 'Chicken and rice',
    servings: 2,
    ingredients: [buildIngredient('rice', 200, 'g'), buildIngredient('chicken thighs', 300, 'g')],
    steps: ['Brown the chicken thighs.', 'Simmer with the rice.'],
    ...overrides,
  };
}

export function buildRecipeFromLines({ name = 'Supper', lines, steps = ['Cook.'], servings = 4 }) {
  return { name, servings, ingredients: lines.map(parseIngredientLine), steps };
}

export async function createRecipe(user, overrides = {}) {
  const recipe = { id: randomUUID(), sourceType: 'text', ...buildRecipeContent(overrides) };
  return (await user.api.post('/recipes').send(recipe).expect(201)).body;
}
