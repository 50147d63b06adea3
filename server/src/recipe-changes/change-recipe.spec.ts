import fc from 'fast-check';
import { buildRecipeFromLines } from '../../test/recipe-builders';
import { findTextConflicts } from '../avoidance/conflicts';
import { DISHES } from '../dishes/dish-library';
import { changeRecipe } from './change-recipe';

const chickenPasta = buildRecipeFromLines({
  name: 'Chicken pasta',
  lines: [
    '500 g boneless chicken breasts, skinned',
    '400 g penne',
    '2 tbsp unsalted butter',
    '1 onion, diced',
    '2 cloves garlic',
    '250 ml chicken broth',
    '1 tsp chilli flakes',
    '50 g parmesan',
  ],
  steps: [
    'Butter the dish.',
    'Fry the chicken in the butter.',
    'Add the onion, garlic and chilli flakes, then pour in the broth.',
    'Toss with the pasta and top with parmesan.',
  ],
});

const getNames = recipe => recipe.ingredients.map(({ name }) => name);
const findIngredient = (recipe, name) => recipe.ingredients.find(ingredient => ingredient.name === name);

describe('diets and allergens', () => {
  it('replaces the meat and its stock in the ingredients', () => {
    expect(getNames(changeRecipe(chickenPasta, 'make it vegetarian'))).toEqual(
      expect.arrayContaining(['tofu', 'vegetable stock']),
    );
  });

  it('replaces the foods in the steps, but not a verb that looks like one', () => {
    expect(changeRecipe(chickenPasta, 'vegan').steps).toEqual([
      'Butter the dish.',
      'Fry the tofu in the plant butter.',
      'Add the onion, garlic and chilli flakes, then pour in the vegetable stock.',
      'Toss with the pasta and top with nutritional yeast.',
    ]);
  });

  it.each([
    ['Could you do a veggie version, please?', 'Vegetarian tofu pasta'],
    ['take the meat out', 'Vegetarian tofu pasta'],
    ['plant-based', 'Vegan tofu pasta'],
    ['suitable for a coeliac', 'Gluten-free chicken pasta'],
    ['my daughter is lactose intolerant', 'Dairy-free chicken pasta'],
    ['gluten and dairy free', 'Gluten-free dairy-free chicken pasta'],
    ['make it mild and dairy-free', 'Dairy-free mild chicken pasta'],
    ['I am allergic to garlic', 'Garlic-free chicken pasta'],
  ])('reads "%s" as %s', (request, expectedName) => {
    expect(changeRecipe(chickenPasta, request).name).toBe(expectedName);
  });

  it('chooses a substitute that meets every restriction', () => {
    expect(getNames(changeRecipe(chickenPasta, 'vegetarian and soy free'))[0]).toBe('chickpeas');
  });

  it('replaces dairy that only a step names', () => {
    const recipe = buildRecipeFromLines({ lines: ['500 ml milk', '100 g rice'], steps: ['Serve with yoghurt.'] });
    expect(changeRecipe(recipe, 'dairy free').steps).toEqual(['Serve with soy yoghurt.']);
  });

  it('sums ingredients that become the same substitute', () => {
    const recipe = buildRecipeFromLines({ lines: ['300 g cod', '200 g prawns', '300 g rice'] });
    expect(findIngredient(changeRecipe(recipe, 'vegetarian'), 'tofu').quantity).toBe(500);
  });

  it.each([
    ['2 eggs', 'egg replacer'],
    ['8 eggs', 'tofu'],
  ])('replaces %s for four with %s', (line, expectedName) => {
    expect(getNames(changeRecipe(buildRecipeFromLines({ lines: [line, '1 onion'] }), 'egg-free'))[0]).toBe(
      expectedName,
    );
  });

  it('drops a diet from the name when a later change breaks it', () => {
    expect(changeRecipe(changeRecipe(chickenPasta, 'vegan'), 'add bacon').name).toBe('Tofu pasta with bacon');
  });

  it.each(['vegan', 'gluten-free'])('leaves no conflict when an everyday dish is made %s', diet => {
    const people = [{ displayLabel: 'Robin', allergies: [], diets: [diet], dislikes: [] }];
    const names = DISHES.filter(({ isEveryday }) => isEveryday).flatMap(dish =>
      getNames(changeRecipe(dish, diet) ?? dish),
    );
    expect([...new Set(names)].filter(name => findTextConflicts(name, people).length > 0)).toEqual([]);
  });
});

describe('swaps', () => {
  it.each([
    'swap the chicken for prawns',
    'replace chicken with prawns',
    'can I use prawns instead of chicken?',
    'substitute prawns for the chicken',
    "I don't have chicken, use prawns",
    'make it with prawns',
    'chicken -> prawns',
  ])('reads "%s"', request => {
    expect(changeRecipe(chickenPasta, request).ingredients[0]).toEqual({
      name: 'prawns',
      quantity: 500,
      unit: 'g',
      note: null,
    });
  });

  it('renames the recipe', () => {
    expect(changeRecipe(chickenPasta, 'swap chicken for prawns').name).toBe('Prawn pasta');
  });

  it('leaves the stock when the meat is swapped', () => {
    expect(getNames(changeRecipe(chickenPasta, 'swap chicken for pork'))).toContain('chicken broth');
  });

  it('keeps the cut when only the animal is named', () => {
    const recipe = buildRecipeFromLines({ lines: ['1 lb ground beef', '1 onion'] });
    expect(getNames(changeRecipe(recipe, 'turkey instead of beef'))[0]).toBe('turkey mince');
  });

  it('makes two swaps in one sentence', () => {
    const changed = changeRecipe(chickenPasta, 'swap penne for rice and parmesan for feta');
    expect(getNames(changed)).toEqual(expect.arrayContaining(['rice', 'feta']));
  });

  it('applies a diet in a replacement to that ingredient only', () => {
    const changed = changeRecipe(chickenPasta, 'swap the parmesan for vegan cheese');
    expect(getNames(changed)).toEqual(expect.arrayContaining(['vegan cheese', 'unsalted butter']));
  });
});

describe('additions and removals', () => {
  it('adds a stated amount', () => {
    expect(changeRecipe(chickenPasta, 'add 200g mushrooms').ingredients.at(-1)).toMatchObject({
      name: 'mushrooms',
      quantity: 200,
      unit: 'g',
    });
  });

  it('cooks an added vegetable with the onion', () => {
    expect(changeRecipe(chickenPasta, 'throw in some peas').steps[2]).toBe(
      'Add the onion, peas, garlic and chilli flakes, then pour in the broth.',
    );
  });

  it.each(['no onion', 'hold the onions', 'leave the onion out', 'my kids hate onion'])('reads "%s"', request => {
    expect(changeRecipe(chickenPasta, request).name).toMatch(/^Chicken pasta without onions?$/);
  });

  it.each([
    ['Fry the onion, garlic and leek.', 'Fry the onion and leek.'],
    ['Add 2 cloves of garlic and 1 onion.', 'Add 1 onion.'],
    ['Fry the onion with the garlic.', 'Fry the onion.'],
    ['Crush the garlic, then fry the onion.', 'Fry the onion.'],
    ['Fry the onion. Stir in the garlic.', 'Fry the onion.'],
  ])('removes garlic from "%s"', (step, expectedStep) => {
    const recipe = buildRecipeFromLines({ lines: ['1 onion', '1 leek', '2 cloves garlic'], steps: [step] });
    expect(changeRecipe(recipe, 'no garlic').steps).toEqual([expectedStep]);
  });

  it('removes an ingredient that the lexicon lacks', () => {
    const recipe = buildRecipeFromLines({ lines: ['1 onion', '1 tsp zorblat'], steps: ['Fry the onion and zorblat.'] });
    expect(changeRecipe(recipe, 'skip the zorblat').steps).toEqual(['Fry the onion.']);
  });
});

describe('amounts and heat', () => {
  it.each([
    ['more garlic', 'garlic', 3],
    ['double the garlic', 'garlic', 4],
    ['go easy on the garlic', 'garlic', 1],
    ['cut the butter in half', 'unsalted butter', 1],
    ['make it cheesier', 'parmesan', 75],
    ['not spicy enough', 'chilli flakes', 2],
  ])('reads "%s" as a new amount of %s', (request, name, expectedQuantity) => {
    expect(findIngredient(changeRecipe(chickenPasta, request), name).quantity).toBe(expectedQuantity);
  });

  it('omits chilli from a milder recipe', () => {
    expect(getNames(changeRecipe(chickenPasta, 'too spicy for the kids'))).not.toContain('chilli flakes');
  });

  it('halves a curry paste in a milder recipe', () => {
    const recipe = buildRecipeFromLines({ lines: ['4 tbsp red curry paste', '1 can coconut milk'] });
    expect(changeRecipe(recipe, 'milder').ingredients[0].quantity).toBe(2);
  });

  it('adds chilli to a recipe that has none', () => {
    expect(getNames(changeRecipe(buildRecipeFromLines({ lines: ['1 onion'] }), 'spicier'))).toEqual([
      'onion',
      'chilli flakes',
    ]);
  });
});

describe('everyday wording', () => {
  it.each([
    ['Make it vegan!! 🌱', 'tofu'],
    ['what can I use instead of parmesan?', 'nutritional yeast'],
    ['more veg', 'mixed vegetables'],
  ])('answers "%s" with %s', (request, expectedName) => {
    expect(getNames(changeRecipe(chickenPasta, request))).toContain(expectedName);
  });

  it('replaces pasta with a grain', () => {
    expect(getNames(changeRecipe(buildRecipeFromLines({ lines: ['400 g penne'] }), 'use rice instead'))).toEqual([
      'rice',
    ]);
  });

  it('keeps poultry in a recipe without red meat', () => {
    const recipe = buildRecipeFromLines({ lines: ['500 g chicken thighs', '100 g bacon', '200 g beef mince'] });
    expect(getNames(changeRecipe(recipe, 'no red meat'))).toEqual(['chicken thighs']);
  });

  it('does not count onion as more vegetables', () => {
    const { ingredients } = changeRecipe(buildRecipeFromLines({ lines: ['1 onion', '2 carrots'] }), 'more vegetables');
    expect(ingredients.map(({ quantity }) => quantity)).toEqual([1, 3]);
  });
});

describe('requests that change nothing', () => {
  it.each([
    '',
    'make it quicker',
    'nut free',
    'no mushrooms',
    'less sugar',
    'swap the lamb for beef',
    'add bleach',
    "don't make it vegan",
    'make it vegan and cook it in the air fryer',
  ])('returns null for "%s"', request => {
    expect(changeRecipe(chickenPasta, request)).toBeNull();
  });

  it('returns null or different ingredients for any request', () => {
    const word = fc.constantFrom(
      ...'no add swap for the and , more less vegan free chicken garlic 2 use (*'.split(' '),
    );
    const request = fc.oneof(
      fc.string(),
      fc.array(word).map(words => words.join(' ')),
    );
    fc.assert(
      fc.property(request, text => {
        expect(changeRecipe(chickenPasta, text)?.ingredients).not.toEqual(chickenPasta.ingredients);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
