import { buildRecipeFromLines } from '../../test/recipe-builders';
import { changeRecipe } from './change-recipe';

const recipe = buildRecipeFromLines({ lines: ['400 g chicken thighs', '1 onion', '3 eggs', 'salt'] });

describe('a change of servings', () => {
  it.each([
    ['double it', 8],
    ['make a triple batch', 12],
    ['halve the recipe', 2],
    ['make it for 6', 6],
    ['enough for ten people', 10],
    ['serves 2', 2],
    ['scale it to 12 portions', 12],
  ])('reads "%s" as %d servings', (request, expectedServings) => {
    expect(changeRecipe(recipe, request).servings).toBe(expectedServings);
  });

  it('scales every stated amount', () => {
    expect(changeRecipe(recipe, 'for 8').ingredients).toMatchObject([
      { quantity: 800 },
      { quantity: 2, name: 'onions' },
      { quantity: 6 },
      { quantity: null },
    ]);
  });

  it('applies together with another change', () => {
    expect(changeRecipe(recipe, 'make it vegetarian for 6').ingredients[0]).toMatchObject({
      name: 'tofu',
      quantity: 600,
    });
  });

  it.each(['double the onion', 'swap the onion for 2 shallots'])('is not read into "%s"', request => {
    expect(changeRecipe(recipe, request).servings).toBe(4);
  });

  it.each(['for 4', 'for 0', 'for 5000'])('is refused for "%s"', request => {
    expect(changeRecipe(recipe, request)).toBeNull();
  });
});
