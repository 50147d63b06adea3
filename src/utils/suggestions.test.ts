import { createSuggestionCandidates, findSuggestions } from './suggestions';

const createFood = (name, synonyms = []) => ({ name, synonyms, brands: [], illustration: 'basket' });
const candidates = createSuggestionCandidates(
  [{ name: 'Oat milk', illustration: null }],
  [createFood('milk'), createFood('oat milk'), createFood('courgettes', ['zucchini']), createFood('jalapeños')],
);

it('suggests past items before known foods, each once', () => {
  expect(findSuggestions(candidates, 'mil').map(({ name }) => name)).toEqual(['Oat milk', 'milk']);
});

it.each([
  ['zuc', 'zucchini'],
  ['Jalapeno', 'jalapeños'],
  ['bread, cour', 'bread, courgettes'],
  ['bread and 500 g of cour', 'bread and 500 g of courgettes'],
])('completes %j to %j', (text, expected) => {
  expect(findSuggestions(candidates, text)[0].completedText).toBe(expected);
});

it.each(['m', 'ilk', 'milk, '])('suggests nothing for %j', text => {
  expect(findSuggestions(candidates, text)).toEqual([]);
});
