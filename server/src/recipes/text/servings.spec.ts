import { findServings, parseYield } from './servings';

describe('parseYield', () => {
  it.each([
    ['4', 4],
    ['Serves 6 to 8', 6],
    ['4-6 servings', 4],
    ['6–8 servings 1x', 6],
    ['1 loaf (12 servings)', 12],
    ['Makes about 2 dozen', 24],
    ['serves four', 4],
    ['500 ml', null],
    ['a crowd', null],
    ['0', null],
    ['100000', null],
  ])('reads %j as %j', (text, expected) => {
    expect(parseYield(text)).toBe(expected);
  });
});

describe('findServings', () => {
  it.each([
    ['Prep 10 min | Cook 25 min | Serves 4', 4],
    ['Makes 12 muffins', 12],
    ['Enough for 3 people', 3],
    ['Per serving: 350 kcal', null],
    ['Bake for 20 minutes', null],
  ])('reads %j as %j', (text, expected) => {
    expect(findServings(text)).toBe(expected);
  });
});
