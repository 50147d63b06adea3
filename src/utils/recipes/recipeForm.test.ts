import { buildIngredient, buildRecipe } from '../../../test/recipeBuilders';
import { correctServings, createRecipeForm, getQuantityText, setQuantityText, toRecipeContent } from './recipeForm';
import { formatIngredientAmount } from './recipeText';
import { scaleIngredients } from './scaling';
import { getFirstError, validateRecipeForm } from './validateRecipeForm';

function buildForm(ingredient, servings = 2) {
  return createRecipeForm(buildRecipe({ servings, ingredients: [ingredient] }));
}

function typeQuantity(form, text) {
  return { ...form, ingredients: form.ingredients.map(field => setQuantityText(field, text, form.servings)) };
}

describe('scaleIngredients', () => {
  it.each([
    [200, 'g', 2, 5, '500 g'],
    [2.25, 'cup', 4, 8, '4½ cups'],
    [1, null, 2, 5, '2½'],
    [100, 'g', 3, 1, '33.33 g'],
    [0.125, 'tsp', 4, 4, '⅛ tsp'],
    [null, null, 2, 5, ''],
  ])('shows %j %j for %i, scaled to %i, as %j', (quantity, unit, servings, newServings, expected) => {
    const [scaled] = scaleIngredients({ servings, ingredients: [buildIngredient('x', quantity, unit)] }, newServings);

    expect(formatIngredientAmount(scaled)).toBe(expected);
  });

  it.each([
    ['red onion', 1, 4, 'red onions'],
    ['tomatoes', 2, 1, 'tomato'],
  ])('words %j (%i for 2 servings) at %i servings as %j', (name, quantity, newServings, expected) => {
    const [scaled] = scaleIngredients({ servings: 2, ingredients: [buildIngredient(name, quantity)] }, newServings);

    expect(scaled.name).toBe(expected);
  });
});

describe('the recipe form', () => {
  it('keeps an amount exact when it is scaled down and back', () => {
    const scaledDown = { ...buildForm(buildIngredient('salt', 0.125, 'tsp'), 4), servings: 1 };

    expect(toRecipeContent({ ...scaledDown, servings: 4 }).ingredients[0].quantity).toBe(0.125);
  });

  it('scales a typed amount from the servings at which it was typed', () => {
    const form = typeQuantity({ ...buildForm(buildIngredient('milk', 1, 'cup')), servings: 4 }, '1 1/2');

    expect(getQuantityText(form.ingredients[0], 8)).toBe('3');
  });

  it('keeps the amounts when the yield is corrected', () => {
    const form = correctServings(buildForm(buildIngredient('rice', 200, 'g')), 6);

    expect(toRecipeContent(form)).toMatchObject({ servings: 6, ingredients: [{ quantity: 200 }] });
  });

  it.each([
    ['lots', 'Use a number, like 2, 1.5 or 1/2.'],
    ['0', 'Use a number, like 2, 1.5 or 1/2.'],
    ['9999999', 'That amount is too large.'],
    ['', undefined],
    ['1,5', undefined],
  ])('validates the amount %j', (text, expected) => {
    const form = typeQuantity(buildForm(buildIngredient('rice')), text);

    expect(getFirstError(validateRecipeForm(form))).toBe(expected);
  });
});
