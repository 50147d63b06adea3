import { findTextConflicts } from '../avoidance/conflicts';
import { DISHES } from './dish-library';
import { planMeals } from './plan-meals';

const buildPerson = overrides => ({ displayLabel: 'Robin', allergies: [], diets: [], dislikes: [], ...overrides });
const plan = overrides => planMeals({ count: 3, people: [], seed: 1, ...overrides });
const getNames = dishes => dishes.map(({ name }) => name);

const buildRecipe = (name, ingredientName) => ({
  id: name,
  name,
  servings: 4,
  ingredients: [{ quantity: 500, unit: 'g', name: ingredientName, note: null }],
  steps: ['Cook.'],
});

function findConflictingNames(dishes, person) {
  return getNames(dishes.flatMap(({ ingredients }) => ingredients)).filter(
    name => findTextConflicts(name, [person]).length > 0,
  );
}

describe('planMeals', () => {
  it('proposes the requested number of distinct dishes', () => {
    expect(new Set(getNames(plan({ count: 14 }))).size).toBe(14);
  });

  it('proposes the same plan for the same seed', () => {
    expect(plan({ seed: 7 })).toEqual(plan({ seed: 7 }));
  });

  it('proposes another plan for another seed', () => {
    expect(getNames(plan({ seed: 7 }))).not.toEqual(getNames(plan({ seed: 8 })));
  });

  it.each([1, 2, 3])('varies the cuisine with seed %i', seed => {
    expect(new Set(plan({ count: 4, seed }).map(({ cuisine }) => cuisine)).size).toBe(4);
  });

  it.each([
    [undefined, 'dinner'],
    ['breakfast', 'breakfast'],
  ])('reads the meal type %s as %s', (mealType, expectedMealType) => {
    expect(plan({ mealType }).map(({ mealTypes }) => mealTypes.includes(expectedMealType))).toEqual([true, true, true]);
  });

  it("suits the household's restrictions", () => {
    const person = buildPerson({ allergies: ['milk', 'peanuts'], diets: ['gluten-free'], dislikes: ['mushrooms'] });
    const dishes = plan({ count: 7, people: [person] });
    expect(dishes).toHaveLength(7);
    expect(findConflictingNames(dishes, person)).toEqual([]);
  });

  it('honours a requested diet', () => {
    const dishes = plan({ count: 7, diet: 'vegan' });
    expect(dishes).toHaveLength(7);
    expect(findConflictingNames(dishes, buildPerson({ diets: ['vegan'] }))).toEqual([]);
  });

  it('adapts library dishes when too few suit the household as they are', () => {
    const person = buildPerson({ allergies: ['celery', 'soy'], diets: ['vegan', 'gluten-free'], dislikes: ['onions'] });
    const dishes = plan({ count: 14, people: [person] });
    expect(dishes).toHaveLength(14);
    expect(findConflictingNames(dishes, person)).toEqual([]);
  });

  it("starts with the household's recipes", () => {
    expect(plan({ householdRecipes: [buildRecipe('Friday special', 'salmon')] })[0].recipeId).toBe('Friday special');
  });

  it('skips a household recipe that conflicts', () => {
    const dishes = plan({ diet: 'vegetarian', householdRecipes: [buildRecipe('Friday special', 'salmon')] });
    expect(getNames(dishes)).not.toContain('Friday special');
  });

  it("does not propose the household's cake for dinner", () => {
    expect(getNames(plan({ householdRecipes: [buildRecipe("Gran's apple cake", 'apples')] }))).not.toContain(
      "Gran's apple cake",
    );
  });

  it('prefers everyday dishes', () => {
    const everydayNames = getNames(DISHES.filter(({ isEveryday }) => isEveryday));
    expect(everydayNames).toEqual(expect.arrayContaining(getNames(plan({ count: 7 }))));
  });

  it('proposes no excluded dish', () => {
    const excludedNames = getNames(plan({}));
    expect(getNames(plan({ excludedNames })).filter(name => excludedNames.includes(name))).toEqual([]);
  });
});
