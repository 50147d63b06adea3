import fc from 'fast-check';
import { parseIngredientLine } from './parse-ingredient-line';

function expectIngredient(line, quantity, unit, name, note) {
  expect(parseIngredientLine(line)).toEqual({ quantity, unit, name, note });
}

describe('parseIngredientLine', () => {
  it.each([
    ['2 1/4 cups stock', 2.25, 'cup', 'stock', null],
    ['⅛ tsp. cayenne', 0.125, 'tsp', 'cayenne', null],
    ['1 T. tahini', 1, 'tbsp', 'tahini', null],
    ['275g/9¾oz spelt flour', 275, 'g', 'spelt flour', null],
    ['1 cup plus 5 tbsp milk', 1.3, 'cup', 'milk', null],
    ['pinch mace', 1, 'pinch', 'mace', null],
    ['7 garlic cloves', 7, 'clove', 'garlic', null],
    ['5 cloves', 5, null, 'cloves', null],
    ['2 bay leaves', 2, null, 'bay leaves', null],
    ['2 star anise', 2, null, 'star anise', null],
    ['Rye flour: 200 g', 200, 'g', 'Rye flour', null],
    ['- 3 shallots', 3, null, 'shallots', null],
  ])('reads the amount of "%s"', expectIngredient);

  it.each([
    ['2-3 tbsp olive oil', 3, 'tbsp', 'olive oil', null],
    ['1 to 1½ cups water', 1.5, 'cup', 'water', null],
    ['4 or 5 radishes', 5, null, 'radishes', null],
    ['200g–250g paneer', 250, 'g', 'paneer', null],
  ])('takes the upper bound of "%s"', expectIngredient);

  it.each([
    ['2 (15-ounce) cans black beans, drained', 2, 'can', 'black beans', 'drained, 15-ounce'],
    ['1 28-ounce can whole tomatoes', 1, 'can', 'whole tomatoes', '28 oz'],
    ['2 x 400g/14oz tins chickpeas', 2, 'can', 'chickpeas', '400 g'],
    ['400g tin chopped tomatoes', 1, 'can', 'chopped tomatoes', '400 g'],
    ['4 6-ounce trout fillets', 4, null, 'trout fillets', '6-ounce'],
    ['2-inch piece galangal', 1, 'piece', 'galangal', '2-inch'],
  ])('counts the pieces of "%s" and notes their size', expectIngredient);

  it.each([
    ['3 tbsp finely chopped fresh chervil', 3, 'tbsp', 'fresh chervil', 'finely chopped'],
    ['2 large turnips, peeled and diced', 2, null, 'turnips', 'large, peeled and diced'],
    ['1 swede cut into cubes', 1, null, 'swede', 'cut into cubes'],
    ['6 boneless, skinless thighs (about 1 kg)', 6, null, 'boneless, skinless thighs', 'about 1 kg'],
    ['Ghee for frying', null, null, 'Ghee', 'for frying'],
    ['Juice of 2 limes', 2, null, 'limes', 'Juice'],
    ['a few sprigs of tarragon', null, 'sprig', 'tarragon', 'a few'],
  ])('moves the preparation and comments of "%s" to the note', expectIngredient);

  it.each(['minced lamb', 'shredded coconut', 'ground cumin', 'dried dill'])(
    'keeps the product name "%s" whole',
    name => {
      expect(parseIngredientLine(`100 g ${name}`).name).toBe(name);
    },
  );

  it('gives every line with a letter a name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.string(), (prefix, suffix) => {
        expect(parseIngredientLine(`${prefix}q${suffix}`).name).not.toBe('');
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
