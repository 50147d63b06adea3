import { estimateItem } from './foodLookup';

function buildFood(name, aisle, allergies = [], synonyms = []) {
  const conflicts = allergies.map(value => ({ kind: 'allergy', value, personLabels: ['Robin'] }));
  return { id: name, name, synonyms, brands: [], aisle, illustration: 'basket', conflicts };
}

const INDEX = {
  foods: [
    buildFood('milk', 'dairy-eggs', ['milk']),
    buildFood('coconut milk', 'canned'),
    buildFood('leeks', 'produce'),
    buildFood('peppers', 'produce'),
    buildFood('black pepper', 'herbs-spices', [], ['pepper']),
    buildFood('crème fraîche', 'dairy-eggs', ['milk']),
    buildFood('pasta', 'pasta-rice', ['gluten']),
    buildFood('peanuts', 'snacks', ['peanuts']),
    buildFood('biscuits', 'snacks'),
  ],
};

it.each([
  ['2 Leeks', 'leeks'],
  ['a leek', 'leeks'],
  ['pepper', 'black pepper'],
  ['3 peppers', 'peppers'],
  ['creme fraiche', 'crème fraîche'],
  ['peanut biscuits', 'biscuits'],
  ['ski boots', undefined],
])('finds the food of "%s"', (text, expectedFoodId) => {
  expect(estimateItem(INDEX, text).foodId).toBe(expectedFoodId);
});

it.each([
  ['2 litres of milk', ['milk']],
  ['2 tins of coconut milk', []],
  ['peanut biscuits', ['peanuts']],
  ['lactose-free milk', ['milk']],
  ['gluten free pasta', undefined],
  ['satay biscuits', undefined],
])('finds the conflicts of "%s", or leaves them unknown', (text, expectedValues) => {
  expect(estimateItem(INDEX, text).conflicts?.map(conflict => conflict.value)).toEqual(expectedValues);
});
