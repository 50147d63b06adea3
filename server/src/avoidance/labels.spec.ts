import { getLabelAllergens } from './labels';

describe('getLabelAllergens', () => {
  it.each([
    ['Contains: wheat, milk and soya', ['gluten', 'soy', 'milk']],
    ['Contains coconut, milk', ['milk']],
    ['May contain nuts', ['peanuts', 'tree-nuts']],
    ['May contain traces of tree nuts', ['tree-nuts']],
    ['Traces of sesame', ['sesame']],
    ['Contains crustacea and sulfites', ['crustaceans', 'sulphites']],
    ['Made in a factory that handles peanuts', ['peanuts']],
    ['Not suitable for people with an egg allergy', ['eggs']],
    ['Gluten free. May contain almonds', ['tree-nuts']],
    ['Free from gluten, contains egg', ['eggs']],
    ['Contains milk, gluten free', ['milk']],
    ['No artificial colours, contains dairy', ['milk']],
    ['Not nut free', ['peanuts', 'tree-nuts']],
    ['Cannot be guaranteed peanut free', ['peanuts']],
    ['Not free from sesame', ['sesame']],
    ['Milk, gluten free', ['milk']],
    ['Free range eggs', ['eggs']],
  ])('reads "%s"', (label, expected) => {
    expect(getLabelAllergens([label])).toEqual(expected);
  });

  it.each([
    'Peanut free',
    'Nut-Free',
    'Gluten, dairy and egg free',
    'Wheat, egg, soy and nut free',
    'Free from milk, egg and soya',
    'Does not contain nuts',
    'Contains no gluten',
    'No nuts',
    'Suitable for nut allergy sufferers',
    'Suitable for vegans',
    'Organic',
  ])('finds no allergen in "%s"', label => {
    expect(getLabelAllergens([label])).toEqual([]);
  });

  it('combines labels without duplicates', () => {
    expect(getLabelAllergens(['Contains milk', 'Contains egg', 'May contain milk'])).toEqual(['eggs', 'milk']);
  });
});
