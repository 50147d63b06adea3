import fc from 'fast-check';
import { resolveDish } from './resolve-dish';

const resolveForCooking = text => resolveDish(text, { isCookingRequested: true });
const getIngredientNames = dish => dish.ingredients.map(({ name }) => name);

describe('library names', () => {
  it.each([
    ['spag bol', 'Spaghetti bolognese'],
    ['Mac & Cheese', 'Macaroni cheese'],
    ['SHEPHERD’S PIE', "Shepherd's pie"],
    ['chili con carne', 'Chilli con carne'],
    ['a quick homemade chicken curry', 'Chicken curry'],
    ['carbonara without mushrooms', 'Spaghetti carbonara'],
  ])('resolves "%s" to %s', (text, expectedName) => {
    expect(resolveDish(text).name).toBe(expectedName);
  });

  it.each([
    ['beef stroganoff', 'dish'],
    ['stir fry', 'dish'],
    ['homemade pizza', 'dish'],
    ['lasagne', 'either'],
    ['tomato soup', 'product'],
    ['pizza', 'product'],
    ['gluten free pasta', 'product'],
    ['blueberry muffins', 'product'],
    ['chilli', 'product'],
    ['chillies', 'product'],
    ['stir fry beef', 'product'],
  ])('reads a bare "%s" as %s', (text, expectedReading) => {
    expect(resolveDish(text).bareNameReading).toBe(expectedReading);
  });

  it.each([
    'frozen pizza',
    'curry powder',
    'roasted almonds',
    'dog biscuits',
    'milk chicken curry',
    'eggs and risotto',
  ])('finds no dish in a bare "%s"', text => {
    expect(resolveDish(text)).toBeNull();
  });

  it.each([
    ['zorvat pie', true],
    ['a quick leek soup', false],
  ])('marks "%s" as approximate: %s', (text, expected) => {
    expect(resolveDish(text, { isCookingRequested: true }).isApproximate).toBe(expected);
  });

  it('ignores an unknown adjective when cooking is requested', () => {
    expect(resolveForCooking("grandma's meatloaf").name).toBe('Meatloaf');
  });

  it('keeps a word that had no effect out of the name', () => {
    expect(resolveForCooking('keto turkey bolognese').name).toBe('Turkey bolognese');
  });

  it.each(['milk', 'pasta e lenticchie', 'baked'])('finds no dish to cook in "%s"', text => {
    expect(resolveForCooking(text)).toBeNull();
  });
});

describe('variations', () => {
  it.each([
    ['lamb and spinach curry', ['diced lamb', 'spinach'], 'chicken thighs'],
    ['leek soup', ['leeks'], 'carrots'],
    ['raspberry muffins', ['raspberries'], 'blueberries'],
    ['turkey bolognese', ['turkey mince'], 'beef mince'],
    ['penne carbonara', ['penne'], 'spaghetti'],
    ['chickpea stew', ['chickpeas', 'vegetable stock'], 'beef stock'],
    ['vegetable biryani', ['courgettes', 'carrots'], 'chicken thighs'],
    ['veggie tacos', ['soy mince'], 'beef mince'],
    ['gluten free pancakes', ['gluten free plain flour'], 'plain flour'],
    ['teriyaki salmon', ['salmon', 'soy sauce'], 'chicken thighs'],
    ['honey garlic salmon', ['salmon', 'honey', 'garlic'], 'chicken breast'],
    ['cherry pie', ['cherries', 'sugar'], 'apples'],
    ['turkey and mushroom pie', ['mushrooms', 'puff pastry'], 'sugar'],
    ['carbonara with peas and no garlic', ['peas'], 'garlic'],
  ])('makes "%s" with %j and without %s', (text, expectedNames, replacedName) => {
    const names = getIngredientNames(resolveForCooking(text));
    expect(names).toEqual(expect.arrayContaining(expectedNames));
    expect(names).not.toContain(replacedName);
  });

  it.each([
    ['apple and rhubarb crumble', ['apples', 'rhubarb']],
    ['chicken fried rice', ['chicken thighs', 'eggs']],
    ['buffalo chicken wraps', ['chicken breast', 'hot sauce']],
  ])('adds to the dish for "%s"', (text, expectedNames) => {
    expect(getIngredientNames(resolveForCooking(text))).toEqual(expect.arrayContaining(expectedNames));
  });

  it('increases an ingredient after "with extra"', () => {
    expect(resolveDish('carbonara with extra bacon').ingredients[1]).toMatchObject({ name: 'bacon', quantity: 300 });
  });

  it('leaves the amount after "with" alone when the dish has the food', () => {
    expect(resolveDish('chicken curry with rice')).toEqual(resolveDish('chicken curry'));
  });

  it('rewrites the steps', () => {
    expect(resolveForCooking('leek soup').steps[0]).toBe(
      'Soften the onion and garlic in the butter and add the leeks, potato and stock.',
    );
  });

  it('never throws', () => {
    const word = fc.constantFrom(...'with without and no curry pie vegan chicken spinach extra baked 2 the'.split(' '));
    const text = fc.oneof(
      fc.string(),
      fc.array(word).map(words => words.join(' ')),
    );
    fc.assert(
      fc.property(text, phrase => resolveForCooking(phrase)?.ingredients.length !== 0),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('household recipes', () => {
  const buildRecipe = name => ({
    id: 'recipe-1',
    name,
    servings: 2,
    ingredients: [
      { quantity: 300, unit: 'g', name: 'beef mince', note: null },
      { quantity: 1, unit: null, name: 'onion', note: null },
    ],
    steps: ['Brown the mince.'],
  });

  it.each([
    ["Nan's Special", 'nans special'],
    ['Lasagne', 'lasagna'],
    ['Spaghetti Bolognese', 'spag bol'],
  ])('prefers the recipe "%s" for "%s"', (name, text) => {
    expect(resolveDish(text, { householdRecipes: [buildRecipe(name)] }).recipeId).toBe('recipe-1');
  });

  it('prefers a library dish with a more specific name', () => {
    expect(resolveDish('thai green curry', { householdRecipes: [buildRecipe('Curry')] }).recipeId).toBeNull();
  });

  it('varies a household recipe', () => {
    const dish = resolveDish("veggie nan's special", { householdRecipes: [buildRecipe("Nan's Special")] });
    expect(getIngredientNames(dish)).toEqual(['soy mince', 'onion']);
  });
});
