import { getFood } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import { getNameKey } from './create-dish';
import { DISHES, findDishMentions, isDishWord } from './dish-library';

const MAX_QUANTITY_PER_SERVING = {
  g: 400,
  kg: 0.6,
  ml: 400,
  l: 0.5,
  tsp: 1,
  tbsp: 1.5,
  can: 1,
  clove: 2,
  bunch: 0.5,
  slice: 3,
  sheet: 3,
  stick: 1,
  pack: 0.25,
  jar: 0.25,
  count: 6,
};

const ingredients = DISHES.flatMap(dish => dish.ingredients.map(ingredient => ({ ...ingredient, dish })));
const describeIngredient = ({ dish, name }) => `${dish.name}: ${name}`;
const findDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);

describe('dish data', () => {
  it('holds at least 400 dishes', () => {
    expect(DISHES.length).toBeGreaterThanOrEqual(400);
  });

  it('names only foods of the lexicon', () => {
    expect(ingredients.filter(({ foodId }) => foodId === null).map(describeIngredient)).toEqual([]);
  });

  it('states a plausible amount per serving', () => {
    const excessive = ingredients.filter(
      ({ quantity, unit, dish }) => quantity / dish.servings > MAX_QUANTITY_PER_SERVING[unit ?? 'count'],
    );
    expect(excessive.map(describeIngredient)).toEqual([]);
  });

  it('omits an amount only for a seasoning', () => {
    const unmeasured = ingredients.filter(
      ({ quantity, foodId }) => !quantity && getFood(foodId).aisle !== 'herbs-spices',
    );
    expect(unmeasured.map(describeIngredient)).toEqual([]);
  });

  it('lists no ingredient twice in a dish', () => {
    expect(findDuplicates(ingredients.map(describeIngredient))).toEqual([]);
  });

  it('gives each name and alias to one dish', () => {
    const names = DISHES.flatMap(({ name, aliases }) => [name, ...aliases]);
    const baseNames = new Set(DISHES.flatMap(dish => dish.baseNames));
    expect(findDuplicates([...names, ...baseNames].map(getNameKey))).toEqual([]);
  });

  it('gives each base name to at most one dessert and one other dish', () => {
    const keys = DISHES.flatMap(({ baseNames, mealTypes }) =>
      baseNames.map(name => `${getNameKey(name)} ${mealTypes.includes('dessert')}`),
    );
    expect(findDuplicates(keys)).toEqual([]);
  });

  it('writes every step as a sentence', () => {
    expect(DISHES.flatMap(({ steps }) => steps).filter(step => !/^[A-Z].+\.$/.test(step))).toEqual([]);
  });
});

describe('findDishMentions', () => {
  it('finds the longest names, in text order', () => {
    const mentions = findDishMentions(tokenizeWords('milk, mac and cheese and thai green curry'));
    expect(mentions.map(({ dish, start, end }) => [dish.name, start, end])).toEqual([
      ['Macaroni cheese', 1, 4],
      ['Thai green curry', 5, 8],
    ]);
  });

  it("does not start a name inside a food's name", () => {
    expect(findDishMentions(tokenizeWords('sweet potato soup'))).toMatchObject([{ start: 2, isBaseName: true }]);
  });
});

describe('isDishWord', () => {
  it.each([
    ['Shakshuka', true],
    ['toothpaste', false],
  ])('returns for %s: %s', (word, expected) => {
    expect(isDishWord(word)).toBe(expected);
  });
});
