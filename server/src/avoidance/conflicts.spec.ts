import fc from 'fast-check';
import { ALLERGENS } from '../foods/food.types';
import { FOODS } from '../foods/lexicon';
import { DIETS } from './avoidance.types';
import { findFoodConflicts, findProductConflicts, findTextConflicts } from './conflicts';

const buildPerson = overrides => ({ displayLabel: 'Robin', allergies: [], diets: [], dislikes: [], ...overrides });
const buildProduct = overrides => ({ name: 'Original', brand: null, labels: [], foodId: null, ...overrides });

const EVERYONE = [buildPerson({ allergies: ALLERGENS, diets: DIETS })];

const listValues = conflicts => conflicts.map(({ value }) => value);
const listTextValues = text => listValues(findTextConflicts(text, EVERYONE));
const listProductValues = overrides => listValues(findProductConflicts(buildProduct(overrides), EVERYONE));
const hasConflict = (text, restrictions) => findTextConflicts(text, [buildPerson(restrictions)]).length > 0;

describe('findTextConflicts', () => {
  it('reports a shared restriction once, with everyone who has it', () => {
    const people = [
      buildPerson({ allergies: ['peanuts'] }),
      buildPerson({ displayLabel: 'Sam', allergies: ['peanuts'] }),
    ];

    expect(findTextConflicts('peanut butter', people)).toEqual([
      { kind: 'allergy', value: 'peanuts', personLabels: ['Robin', 'Sam'] },
    ]);
  });

  it.each([
    ['pad thai sauce', 'peanuts'],
    ['red pesto', 'tree-nuts'],
    ['red pesto', 'milk'],
    ['dark soy sauce', 'gluten'],
    ['leaf gelatine', 'vegetarian'],
    ['pancetta', 'no-pork'],
    ['oxtail', 'pescatarian'],
    ['manuka honey', 'vegan'],
    ['Toblerone', 'tree-nuts'],
    ['Yorkshire pudding mix', 'gluten'],
  ])('knows that "%s" conflicts with %s', (text, value) => {
    expect(listTextValues(text)).toContain(value);
  });

  it.each([
    'ground nutmeg',
    'baby eggplants',
    'buckwheat groats',
    'light coconut milk',
    'butter beans',
    'beef tomatoes',
  ])('ignores the look-alike in "%s"', text => {
    expect(listTextValues(text)).toEqual([]);
  });

  it('checks the ingredients of a dish that only the dish library knows', () => {
    expect(listTextValues('Mexican wedding cookies')).toContain('tree-nuts');
  });

  it.each([
    ['walnut wotnots', 'tree-nuts'],
    ['🥜', 'peanuts'],
    ['🥜 butter', 'peanuts'],
    ['peanutty bites', 'peanuts'],
    ['penut butter', 'peanuts'],
    ['lizardfish', 'fish'],
    ['cheesy bites', 'milk'],
  ])('flags the unknown item "%s" for %s', (text, value) => {
    expect(listTextValues(text)).toContain(value);
  });

  it.each([
    ['gluten free pasta', 'gluten'],
    ['bread (GF)', 'gluten-free'],
    ['gluten, dairy and egg free cake', 'gluten'],
    ['egg and dairy free cake', 'eggs'],
    ['non-dairy ice cream', 'milk'],
    ['nut free pesto', 'tree-nuts'],
    ['granola free from nuts', 'tree-nuts'],
    ['granola without nuts', 'tree-nuts'],
    ['vegan mac and cheese', 'dairy-free'],
    ['plant-based chicken nuggets', 'vegetarian'],
    ['meat free sausages', 'no-pork'],
  ])('accepts that "%s" suits %s', (text, value) => {
    expect(listTextValues(text)).not.toContain(value);
  });

  it.each([
    ['lactose free milk', 'milk'],
    ['wheat free bread', 'gluten'],
    ['peanut free pesto', 'tree-nuts'],
    ['egg free range', 'eggs'],
    ['free from milk chocolate', 'milk'],
    ['peanuts, gluten free', 'peanuts'],
    ['milk and dairy free cheese', 'milk'],
    ['nut free muesli, cashews', 'tree-nuts'],
    ['vegan cheese or cheddar', 'milk'],
    ['vegan burger with bacon', 'no-pork'],
    ['non vegetarian sausages', 'vegetarian'],
    ['no peanut butter left', 'peanuts'],
  ])('does not let the claim in "%s" hide %s', (text, value) => {
    expect(listTextValues(text)).toContain(value);
  });

  it.each([
    ['lentil flour', 'gluten'],
    ['quinoa milk', 'milk'],
    ['oat milk ice cream', 'milk'],
    ['red lentil penne', 'gluten'],
    ['soya custard', 'milk'],
    ['mushroom burgers', 'vegetarian'],
    ['tuna meatballs', 'pescatarian'],
    ['venison sausages', 'no-pork'],
  ])('lets the source in "%s" replace %s', (text, value) => {
    expect(listTextValues(text)).not.toContain(value);
  });

  it.each(['dog food with chicken', 'egg timer', 'Nivea soft cream', 'toilet duck'])(
    'finds nothing in the goods "%s"',
    text => {
      expect(listTextValues(text)).toEqual([]);
    },
  );

  it('applies allergies but not diets to goods that are not eaten', () => {
    expect(listTextValues('honey almond shampoo')).toEqual(['tree-nuts']);
  });

  it('applies diets to supplements', () => {
    expect(listTextValues('cod liver oil')).toContain('vegetarian');
  });

  it('agrees with findFoodConflicts on the name of every food', () => {
    const differs = food => listTextValues(food.name).join() !== listValues(findFoodConflicts(food, EVERYONE)).join();

    expect(FOODS.filter(differs).map(food => food.name)).toEqual([]);
  });

  it('flags named peanuts whatever surrounds them', () => {
    const word = fc.constantFrom('nut', 'free', 'vegan', 'gluten', 'and', 'with', 'from', 'dog food', ',', 'milk', '(');
    const words = fc.array(word, { maxLength: 5 }).map(parts => parts.join(' '));

    fc.assert(
      fc.property(words, words, (before, after) =>
        listTextValues(`${before} roasted peanuts ${after}`).includes('peanuts'),
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('free-text allergies', () => {
  it.each([
    ['nuts', 'peanut oil'],
    ['Nuts', 'marzipan fruits'],
    ['shellfish', 'mussels'],
    ['dairy', 'ghee'],
    ['raw egg', 'aioli'],
    ['wheat', 'couscous'],
    ['lactose intolerant', 'cream'],
    ['kiwi, strawberries', 'strawberry jam'],
    ['chick peas', 'hummus'],
    ['cashews', 'salted nuts'],
    ['cocconut', 'coconut milk'],
    ['corn', 'cornflour'],
    ['nightshades', 'passata'],
    ['tartrazine', 'squash with tartrazine'],
  ])('"%s" covers "%s"', (allergy, text) => {
    expect(hasConflict(text, { allergies: [allergy] })).toBe(true);
  });

  it.each([
    ['nuts', 'coconut'],
    ['shellfish', 'salmon'],
    ['lactose', 'lactose free milk'],
    ['cashews', 'almonds'],
    ['cashews', 'nut free pesto'],
    ['apples', 'pineapple'],
    ['???', 'bread'],
  ])('"%s" does not cover "%s"', (allergy, text) => {
    expect(hasConflict(text, { allergies: [allergy] })).toBe(false);
  });
});

describe('dislikes', () => {
  it.each([
    ['mushrooms', 'shiitake'],
    ['mushrooms', 'cream of mushroom soup'],
    ['cilantro', 'coriander'],
    ['onions', 'shallots'],
    ['spicy food', 'sriracha'],
    ['fish', 'fish fingers'],
    ['mint ice cream', 'mint ice cream'],
  ])('"%s" covers "%s"', (dislike, text) => {
    expect(hasConflict(text, { dislikes: [dislike] })).toBe(true);
  });

  it.each([
    ['potatoes', 'sweet potatoes'],
    ['cherries', 'cherry tomatoes'],
    ['olives', 'olive oil'],
    ['sweetcorn', 'cornflour'],
    ['eggs', 'sponge cake'],
    ['blue cheese', 'cheddar'],
    ['mushrooms', 'pizza without mushrooms'],
    ['mint ice cream', 'mint'],
    ['mint', 'mint toothpaste'],
  ])('"%s" does not cover "%s"', (dislike, text) => {
    expect(hasConflict(text, { dislikes: [dislike] })).toBe(false);
  });
});

describe('findProductConflicts', () => {
  it.each([
    ['its name', { name: 'Cashew Crunch 200g' }],
    ['its label', { labels: ['May contain tree nuts'] }],
    ['its brand', { brand: 'Nutella' }],
    ['its classification', { foodId: 'pesto' }],
  ])('finds tree nuts through %s', (_, product) => {
    expect(listProductValues(product)).toContain('tree-nuts');
  });

  it('ignores food words in the name of a maker', () => {
    expect(listProductValues({ name: 'Orange Juice', brand: 'Dairy Valley' })).toEqual([]);
  });

  it.each([
    ['name', { name: 'Spinach & Ricotta Ravioli Gluten Free', foodId: 'ravioli' }],
    ['label', { name: 'Penne', labels: ['Suitable for coeliacs'], foodId: 'penne' }],
  ])('lets a claim in the %s override the classification', (_, product) => {
    expect(listProductValues(product)).not.toContain('gluten');
  });

  it('lets a declared allergen override a claim', () => {
    expect(listProductValues({ name: 'Nut Free Bar', labels: ['May contain peanuts'] })).toContain('peanuts');
  });

  it('counts traces of milk against an allergy but not against a vegan diet', () => {
    expect(listProductValues({ name: 'Crisps', labels: ['Vegan', 'May contain milk'] })).toEqual([
      'milk',
      'dairy-free',
    ]);
  });

  it('reads "not suitable for vegetarians"', () => {
    expect(listProductValues({ labels: ['Not suitable for vegetarians'] })).toContain('vegetarian');
  });
});
