import fc from 'fast-check';
import { parseRecipeText } from './parse-recipe-text';

const FLATBREADS = {
  name: 'Flatbreads',
  servings: 4,
  ingredientLines: ['200 g flour', '150 g yoghurt', 'salt'],
  steps: ['Mix everything to a dough.', 'Fry for 2 minutes a side.'],
};

describe('parseRecipeText', () => {
  it.each([
    [
      'headings',
      'Flatbreads\nServes 4\n\nIngredients\n200 g flour\n150 g yoghurt\nsalt\n\nMethod\nMix everything to a dough.\nFry for 2 minutes a side.',
    ],
    [
      'no headings',
      'Flatbreads\nServes 4\n200 g flour\n150 g yoghurt\nsalt\nMix everything to a dough.\nFry for 2 minutes a side.',
    ],
    [
      'Markdown',
      '# Flatbreads\n**Servings:** 4\n## Ingredients\n- 200 g flour\n- 150 g **yoghurt**\n- salt\n## Steps\n1. Mix everything to a dough.\n2. Fry for 2 minutes a side.',
    ],
    [
      'one paragraph',
      'Flatbreads (serves 4). Ingredients: 200 g flour, 150 g yoghurt, salt. Method: 1. Mix everything to a dough. 2. Fry for 2 minutes a side.',
    ],
    [
      'capitals, check boxes and Windows line endings',
      'FLATBREADS\r\nSERVES 4\r\nINGREDIENTS:\r\n▢ 200 g flour\r\n▢ 150 g yoghurt\r\n▢ salt\r\nDIRECTIONS:\r\nStep 1\r\nMix everything to a dough.\r\nStep 2\r\nFry for 2 minutes a side.',
    ],
    [
      'an introduction, times and notes',
      'Flatbreads\nWe make these every Friday, and they never last until Saturday.\nPrep time: 5 min\nMakes 4\n200 g flour\n150 g yoghurt\nsalt\n1) Mix everything to a dough.\n2) Fry for 2 minutes a side.\nNotes\nThey freeze well.',
    ],
    [
      'emoji and hashtags',
      'Flatbreads 😍\nServes 4\n🌾 200 g flour\n🥛 150 g yoghurt\n🧂 salt\nMix everything to a dough.\nFry for 2 minutes a side.\n#baking #easy',
    ],
    [
      'a site’s controls and values on their own lines',
      'Flatbreads\nServings\n4\nIngredients\n1x 2x 3x\nUS Customary - Metric\n200 g\nflour\n150 g\nyoghurt\nsalt\nMethod\n1\nMix everything to a dough.\n2\nFry for 2 minutes a side.',
    ],
    [
      'one paragraph without headings',
      'Flatbreads: 200 g flour, 150 g yoghurt, salt. Mix everything to a dough. Fry for 2 minutes a side. Serves 4.',
    ],
    [
      'the method first',
      'Flatbreads\nServes 4\nMethod\nMix everything to a dough.\nFry for 2 minutes a side.\nIngredients\n200 g flour\n150 g yoghurt\nsalt',
    ],
    [
      'numbered ingredients',
      'Flatbreads\nServes 4\nIngredients\n1. 200 g flour\n2. 150 g yoghurt\n3. salt\nMethod\n1. Mix everything to a dough.\n2. Fry for 2 minutes a side.',
    ],
  ])('reads a recipe with %s', (_, text) => {
    expect(parseRecipeText(text)).toEqual(FLATBREADS);
  });

  it('reads a bare list of ingredients', () => {
    expect(parseRecipeText('2 eggs\n100 g flour\nmilk')).toEqual({
      name: null,
      servings: null,
      ingredientLines: ['2 eggs', '100 g flour', 'milk'],
      steps: [],
    });
  });

  it('keeps a title that starts with a number', () => {
    expect(parseRecipeText('5 bean chilli\n2 cans mixed beans\n1 onion')?.name).toBe('5 bean chilli');
  });

  it('collects the ingredients and steps of every part', () => {
    const text =
      'Iced buns\n300 g flour\n1 egg\nBake for 20 minutes.\nFor the icing:\n100 g icing sugar\n1 lemon\nStir and spread.';

    expect(parseRecipeText(text)).toMatchObject({
      ingredientLines: ['300 g flour', '1 egg', '100 g icing sugar', '1 lemon'],
      steps: ['Bake for 20 minutes.', 'Stir and spread.'],
    });
  });

  it('keeps the steps under two headings in order', () => {
    const text =
      'Pie\n300 g flour\n4 apples\nMethod\nFor the pastry:\n1. Rub in the butter.\n2. Chill it.\nFor the filling:\n1. Stew the apples.';

    expect(parseRecipeText(text)?.steps).toEqual([
      'For the pastry: Rub in the butter.',
      'Chill it.',
      'For the filling: Stew the apples.',
    ]);
  });

  it('rejoins wrapped lines', () => {
    const text =
      'Soup\n2 onions, finely\nchopped\n1 can tomatoes (about\n400 g)\n1. Soften the onions in a large\npan.\n2. Add the toma-\ntoes.';

    expect(parseRecipeText(text)).toMatchObject({
      ingredientLines: ['2 onions, finely chopped', '1 can tomatoes (about 400 g)'],
      steps: ['Soften the onions in a large pan.', 'Add the tomatoes.'],
    });
  });

  it.each(['', 'See you at the station at six.', 'a quick chicken curry for 3'])('finds no recipe in %j', text => {
    expect(parseRecipeText(text)).toBeNull();
  });

  it('returns no blank ingredient or step for any text', () => {
    const line = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('Ingredients', 'Method', '1.', '- ', '2 eggs'),
    );

    fc.assert(
      fc.property(fc.array(line), lines => {
        const recipe = parseRecipeText(lines.join('\n'));
        expect([...(recipe?.ingredientLines ?? []), ...(recipe?.steps ?? [])]).not.toContain('');
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
