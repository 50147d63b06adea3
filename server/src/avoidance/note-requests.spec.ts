import { ALLERGENS } from '../foods/food.types';
import { DIETS } from './avoidance.types';
import { findItemConflicts } from './conflicts';

const EVERYONE = [{ displayLabel: 'Robin', allergies: ALLERGENS, diets: DIETS, dislikes: [] }];

const listValues = (text, note) => findItemConflicts(text, note, EVERYONE).map(({ value }) => value);

describe("an item's note", () => {
  it.each([
    'the walnut one',
    'pistachio',
    'pistacio',
    'with almonds',
    'the nutty one',
    'or hazelnut',
    'may contain nuts',
    'no sugar almond',
    'no raisins, pecan',
    'no peanuts but cashews are fine',
    'not the plain one, the walnut one',
    'Not chocolate. Almond please',
    'if not plain get the almond one',
    'not too sweet with pecans',
    "don't forget the almonds on top",
    'for Sam, with almonds',
    'for Sam with almonds',
    'for Sam the walnut one',
    'ask for pistachio',
    'gluten free almond',
  ])('"%s" asks for tree nuts', note => {
    expect(listValues('sorbet', note)).toContain('tree-nuts');
  });

  it.each([
    'no nuts',
    'NO NUTS!',
    'nut free',
    'nut-free please',
    'without egg',
    'no nuts or sesame',
    'no nuts, eggs or milk',
    'not the peanut one',
    'not the chocolate peanut butter one',
    'not the one with almonds',
    "don't get the cheesy ones",
    'anything but hazelnut',
    'nothing with tree nuts',
    'instead of cashews',
    'free from nuts and soy',
    'check the label for sesame',
    'Robin is allergic to peanuts',
    'peanut allergy',
    'for the peanut satay',
    "for Sam's chicken and cashew stir fry",
    'to go with the fish',
    'to make pesto',
    'next to the eggs',
  ])('"%s" adds no conflict', note => {
    expect(listValues('rice', note)).toEqual([]);
  });

  it('cannot clear a conflict of the text', () => {
    expect(listValues('pesto', 'no nuts')).toContain('tree-nuts');
  });

  it('falls under the claims of the text', () => {
    expect(listValues('vegan cheese', 'the cheddar one')).not.toContain('milk');
  });

  it('offers an alternative outside the claims of the text', () => {
    expect(listValues('vegan cheese', 'or cheddar')).toContain('milk');
  });

  it('applies allergies but not diets to goods that are not eaten', () => {
    expect(listValues('dog food', 'chicken or salmon')).toEqual(['fish']);
  });
});
