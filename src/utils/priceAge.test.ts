import { formatPriceAge, hasOldPrices } from './priceAge';

const NOW = new Date(2027, 0, 10, 9, 0);

it.each([
  ['2027-01-10T07:10', 'today, 7:10\u00A0am'],
  ['2027-01-09T23:30', 'yesterday, 11:30\u00A0pm'],
  ['2027-01-08T23:30', '2 days ago'],
])('formats prices from %s as "%s"', (pricesUpdatedAt, expectedText) => {
  expect(formatPriceAge(pricesUpdatedAt, NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-03T07:10', false],
  ['2027-01-02T07:10', true],
])('counts prices from %s as old: %s', (pricesUpdatedAt, expectedResult) => {
  expect(hasOldPrices(pricesUpdatedAt, NOW)).toBe(expectedResult);
});
