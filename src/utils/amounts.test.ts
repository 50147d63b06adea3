import { formatAmount, formatItemLabel, formatListAmount } from './amounts';

it.each([
  [6, null, '6'],
  [750, 'g', '750 g'],
  [1.5, 'l', '1.5 L'],
  [4.5, 'cup', '4½ cups'],
  [0.13, 'tsp', '⅛ tsp'],
  [0.33, 'cup', '⅓ cup'],
  [2, 'bunch', '2 bunches'],
  [1.2, 'tbsp', '1.2 tbsp'],
  [0.1 + 0.2, 'kg', '0.3 kg'],
  [0.004, 'kg', '0.004 kg'],
])('formats %d %s as "%s"', (quantity, unit, expected) => {
  expect(formatAmount({ quantity, unit })).toBe(expected);
});

it('labels an item without an amount by its name alone', () => {
  expect(formatItemLabel('milk', [])).toBe('milk');
});

it.each([
  [166.67, 'g', '167 g'],
  [133.33, 'ml', '133 ml'],
  [16.67, 'g', '17 g'],
  [0.28, 'kg', '280 g'],
  [0.5, 'l', '500 ml'],
  [7.5, 'g', '7.5 g'],
  [22.5, 'kg', '22.5 kg'],
])('formats %d %s on a list as "%s"', (quantity, unit, expected) => {
  expect(formatListAmount({ quantity, unit })).toBe(expected);
});
