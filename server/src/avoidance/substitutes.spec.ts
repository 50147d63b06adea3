import { findFoodById, identifyFood } from '../foods/lexicon';
import { findSubstitute, SUBSTITUTES_BY_FOOD_ID } from './substitutes';

const buildPeople = overrides => [{ displayLabel: 'Robin', allergies: [], diets: [], dislikes: [], ...overrides }];

describe('findSubstitute', () => {
  it.each([
    ['soy-sauce', { allergies: ['gluten'] }, 'tamari'],
    ['soy-sauce', { allergies: ['gluten', 'soy'] }, 'coconut aminos'],
    ['honey', { diets: ['vegan'] }, 'maple syrup'],
    ['shiitake-mushrooms', { dislikes: ['mushrooms'] }, 'courgettes'],
  ])('replaces %s for %j with %s', (foodId, restrictions, expectedName) => {
    expect(findSubstitute(foodId, buildPeople(restrictions))?.name).toBe(expectedName);
  });

  it('returns a free-from variant without the allergen', () => {
    expect(findSubstitute('spaghetti', buildPeople({ diets: ['gluten-free'] }))).toMatchObject({
      id: 'spaghetti',
      name: 'gluten free spaghetti',
      allergens: [],
    });
  });

  it('returns null when every substitute conflicts', () => {
    expect(
      findSubstitute(
        'anchovies',
        buildPeople({ allergies: ['fish'], dislikes: ['capers', 'chicken', 'tofu', 'chickpeas', 'mushrooms'] }),
      ),
    ).toBeNull();
  });

  it('returns null for an unknown food', () => {
    expect(findSubstitute('moon-rock', buildPeople({}))).toBeNull();
  });
});

describe('the substitutes data', () => {
  it('replaces only known foods', () => {
    expect([...SUBSTITUTES_BY_FOOD_ID.keys()].filter(id => !findFoodById(id))).toEqual([]);
  });

  it('offers only known foods', () => {
    const names = [...SUBSTITUTES_BY_FOOD_ID.values()].flat();

    expect(names.filter(name => !name.includes('*') && !identifyFood(name))).toEqual([]);
  });
});
