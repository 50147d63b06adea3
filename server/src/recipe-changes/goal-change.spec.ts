import { buildRecipeFromLines } from '../../test/recipe-builders';
import { getFood, identifyFood } from '../foods/lexicon';
import { changeRecipe } from './change-recipe';
import { GOALS } from './goals';

const recipe = buildRecipeFromLines({
  name: 'Ragu',
  lines: ['400 g beef mince', '4 tbsp olive oil', '40 g parmesan', '1 onion'],
});

describe('goals', () => {
  it.each([
    ['make it healthier', ['400 lean beef mince', '3 olive oil', '30 parmesan', '1 onion']],
    ['a cheaper version', ['400 beef mince', '4 vegetable oil', '40 cheddar', '1 onion']],
    ['more protein', ['600 beef mince', '4 olive oil', '40 parmesan', '1 onion']],
  ])('answers "%s"', (request, expectedLines) => {
    const { ingredients } = changeRecipe(recipe, request);
    expect(ingredients.map(({ quantity, name }) => `${quantity} ${name}`)).toEqual(expectedLines);
  });

  it('names the goal in the title', () => {
    expect(changeRecipe(recipe, 'low fat').name).toBe('Lighter ragu');
  });

  it('returns null when no ingredient can change', () => {
    expect(changeRecipe(buildRecipeFromLines({ lines: ['2 carrots'] }), 'make it lighter')).toBeNull();
  });

  it('refers only to foods in the lexicon', () => {
    const replacements = GOALS.flatMap(goal => Object.entries(goal.replacementsByFoodId ?? {}));
    const foodIds = [...replacements.map(([id]) => id), ...GOALS.flatMap(goal => goal.scaledFoodIds ?? [])];
    expect([...foodIds.map(getFood), ...replacements.map(([, name]) => identifyFood(name))]).not.toContain(null);
  });
});
