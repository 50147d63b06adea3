import { findFoodByName, findFoodMentions, getFood, identifyFood, isEdible, isKindOf } from './lexicon';
import { tokenizeWords } from './text';

describe('findFoodByName', () => {
  it.each([
    ['Zucchini', 'courgettes'],
    ['ground beef', 'beef-mince'],
    ['kumara', 'sweet-potatoes'],
    ['capsicum', 'peppers'],
    ['pepper', 'black-pepper'],
    ['Vegemite', 'yeast-extract'],
    ['icecream', 'ice-cream'],
  ])('finds "%s" as %s', (name, expectedId) => {
    expect(findFoodByName(name)?.id).toBe(expectedId);
  });

  it('needs the whole name', () => {
    expect(findFoodByName('organic milk')).toBeNull();
  });
});

describe('findFoodMentions', () => {
  it('prefers the longest name and keeps the order of the text', () => {
    const mentions = findFoodMentions(tokenizeWords('milk sweet potato peanut butter'));

    expect(mentions.map(({ food, start, end }) => [food.id, start, end])).toEqual([
      ['milk', 0, 1],
      ['sweet-potatoes', 1, 3],
      ['peanut-butter', 3, 5],
    ]);
  });

  it('marks a brand', () => {
    expect(findFoodMentions(['nutella'])[0].isBrand).toBe(true);
  });
});

describe('identifyFood', () => {
  it.each([
    ['organic chicken stock', 'chicken-stock'],
    ['lemon iced tea', 'iced-tea'],
    ['milk chocolate', 'milk-chocolate'],
    ['chocolate milk', 'chocolate-milk'],
    ['tuna in olive oil', 'tuna'],
    ['eggs for the cake', 'eggs'],
    ['Onions Brown Loose', 'brown-onions'],
    ['pasta gluten free', 'pasta'],
    ['3 cloves of garlic', 'garlic'],
    ['green tea bags', 'green-tea'],
    ['Walkers cheese and onion', 'crisps'],
    ['Oreo ice cream', 'ice-cream'],
    ['chicken dog food', 'dog-food'],
  ])('reads "%s" as %s', (text, expectedId) => {
    expect(identifyFood(text)?.id).toBe(expectedId);
  });

  it('returns null for a text without a food', () => {
    expect(identifyFood('something green and sweet')).toBeNull();
  });
});

describe('isKindOf', () => {
  it.each([
    ['tasty-cheese', 'cheese', true],
    ['cheese', 'cheese', true],
    ['cheese', 'cheddar', false],
    ['sweet-potatoes', 'potatoes', false],
    ['almond-milk', 'milk', false],
  ])('for %s and %s is %s', (foodId, ancestorId, expected) => {
    expect(isKindOf(foodId, ancestorId)).toBe(expected);
  });
});

describe('isEdible', () => {
  it.each([
    ['baby-food', true],
    ['nappies', false],
    ['dog-food', false],
  ])('for %s is %s', (foodId, expected) => {
    expect(isEdible(getFood(foodId))).toBe(expected);
  });
});

describe('getFood', () => {
  it('names an unknown id in its error', () => {
    expect(() => getFood('moon-rock')).toThrow('No food has the id "moon-rock"');
  });
});
