import { chooseIllustration } from './choose-illustration';

it.each([
  ['Weeknight chicken curry with rice', [], 'curry-rice'],
  ['Pasta salad', [], 'green-salad'],
  ['Roast pumpkin', [], 'pumpkin'],
  ['Dad’s special', ['salt', 'carrots'], 'carrot'],
  ['Dad’s special', ['salt'], 'fork-and-knife-with-plate'],
])('illustrates %j with ingredients %j as %s', (name, ingredientNames, expected) => {
  const ingredients = ingredientNames.map(ingredientName => ({ name: ingredientName }));

  expect(chooseIllustration({ name, ingredients })).toBe(expected);
});
