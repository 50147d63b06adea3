import { addAllergies, addDislikes } from './restrictions';

it.each([
  ['Olives', ['olives']],
  ['olives, Blue  cheese; and mushrooms.', ['olives', 'blue cheese', 'mushrooms']],
  ['salt and vinegar crisps', ['salt and vinegar crisps']],
  ['olives,\nolives,, ', ['olives']],
  ['  ', []],
])('reads the dislikes %j', (text, expectedDislikes) => {
  expect(addDislikes([], text)).toEqual(expectedDislikes);
});

it.each([
  ['Tree nuts', ['tree-nuts']],
  ['egg, kiwifruit', ['eggs', 'kiwifruit']],
])('reads the allergies %j', (text, expectedAllergies) => {
  expect(addAllergies([], text)).toEqual(expectedAllergies);
});
