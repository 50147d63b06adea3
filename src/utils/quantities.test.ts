import { parseQuantityField, scaleQuantity } from './quantities';

it.each([
  [200, 2, 5, 500],
  [1, 3, 1, 0.33],
  [null, 2, 4, null],
  [0.125, 4, 4, 0.125],
  [0.125, 100, 1, 0.01],
])('scales %p from %p to %p servings as %p', (quantity, oldServings, newServings, expected) => {
  expect(scaleQuantity(quantity, oldServings, newServings)).toBe(expected);
});

it.each([
  ['2', 2],
  ['1,5', 1.5],
  ['0,125', 0.125],
  ['1,150', 1150],
  ['.5', 0.5],
  ['1 1/2', 1.5],
  ['2½', 2.5],
  [' ', null],
  ['0', undefined],
  ['-1', undefined],
  ['1/0', undefined],
  ['lots', undefined],
])('reads the quantity field %p as %p', (text, expected) => {
  expect(parseQuantityField(text)).toBe(expected);
});
