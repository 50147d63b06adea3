import { v4 as createUuid } from 'uuid';

export function buildIngredient(name, quantity = null, unit = null, conflicts = []) {
  return { quantity, unit, name, note: null, conflicts };
}

export function buildRecipe(overrides = {}) {
  return {
    id: createUuid(),
    name: 'Chicken and rice',
    servings: 2,
    ingredients: [buildIngredient('rice', 200, 'g'), buildIngredient('chicken', 300, 'g')],
    steps: ['Brown the chicken.', 'Simmer with the rice.'],
    sourceType: 'text',
    ...overrides,
  };
}
