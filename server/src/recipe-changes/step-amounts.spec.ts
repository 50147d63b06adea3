import { buildRecipeFromLines } from '../../test/recipe-builders';
import { changeRecipe } from './change-recipe';

const LINES = ['3 tbsp butter', '250 ml cream', '2 cloves garlic', '1 cup rice'];
const changeStep = (step, request) =>
  changeRecipe(buildRecipeFromLines({ lines: LINES, steps: [step] }), request).steps[0];

describe('amounts in steps', () => {
  it.each([
    ['Add 250ml cream.', 'Add 500ml cream.'],
    ['Melt 1 tbsp of the butter.', 'Melt 2 tbsp of the butter.'],
    ['Melt 1 1/2 tbsp butter.', 'Melt 3 tbsp butter.'],
    ['Rinse ½ cup rice.', 'Rinse 1 cup rice.'],
    ['Rinse 1 cup rice.', 'Rinse 2 cups rice.'],
    ['Crush 1-2 cloves of garlic.', 'Crush 2-4 cloves of garlic.'],
    ['After 5 minutes the rice is done.', 'After 5 minutes the rice is done.'],
    ['Bake at 180 degrees with the cream.', 'Bake at 180 degrees with the cream.'],
  ])('doubles "%s" to "%s"', (step, expectedStep) => {
    expect(changeStep(step, 'double it')).toBe(expectedStep);
  });

  it('scales only the ingredient that changed', () => {
    expect(changeStep('Add 3 tbsp butter and 250 ml cream.', 'less cream')).toBe('Add 3 tbsp butter and 125 ml cream.');
  });

  it('scales an ingredient that is then replaced', () => {
    expect(changeStep('Add 250 ml cream.', 'double it and make it vegan')).toBe('Add 500 ml oat cream.');
  });
});
