import { ALLERGENS } from '../foods/food.types';
import { INGREDIENT_HINTS } from '../foods/ingredient-hints';
import { DIETS } from './avoidance.types';
import { findTextConflicts } from './conflicts';

const EVERYONE = [{ displayLabel: 'Robin', allergies: ALLERGENS, diets: DIETS, dislikes: [] }];

const listValues = text => findTextConflicts(text, EVERYONE).map(({ value }) => value);

describe('a name that only a hint knows', () => {
  it.each([
    ['2 bags of chanachur', 'peanuts'],
    ['frozen Kashmiri naan', 'tree-nuts'],
    ['vanillekipferl', 'tree-nuts'],
    ['kamaboko', 'fish'],
    ['longganisa', 'no-pork'],
  ])('flags "%s" for %s', (text, value) => {
    expect(listValues(text)).toContain(value);
  });

  it('always has a conflict', () => {
    const names = INGREDIENT_HINTS.flatMap(hint => hint.names);

    expect(names.filter(name => listValues(name).length === 0)).toEqual([]);
  });

  it('falls under a claim', () => {
    expect(listValues('Warburtons gluten free loaf')).not.toContain('gluten');
  });
});

describe('a foreign compound', () => {
  it.each([
    ['Erdnussflips', 'peanuts'],
    ['Haselnusscreme', 'tree-nuts'],
    ['Mandelsplitter', 'tree-nuts'],
  ])('flags "%s" for %s by its stem', (text, value) => {
    expect(listValues(text)).toContain(value);
  });

  it('does not take "Kokosnuss" for a tree nut', () => {
    expect(listValues('Kokosnuss')).toEqual([]);
  });
});

describe('an imitation or a free-from maker', () => {
  it.each([
    ['chicken style stock', 'vegetarian'],
    ['fake bacon', 'no-pork'],
    ['Quorn ham', 'vegetarian'],
    ['Violife feta', 'milk'],
    ['yoghurt alternative', 'milk'],
    ['Schär crackers', 'gluten'],
  ])('makes "%s" suit %s', (text, value) => {
    expect(listValues(text)).not.toContain(value);
  });

  it.each([
    ['Quorn ham', 'eggs'],
    ['mock crab', 'crustaceans'],
    ['egg plant cheese bake', 'milk'],
    ['Alpro almond yoghurt', 'tree-nuts'],
    ['Oatly and cheddar', 'milk'],
  ])('does not let "%s" hide %s', (text, value) => {
    expect(listValues(text)).toContain(value);
  });
});
