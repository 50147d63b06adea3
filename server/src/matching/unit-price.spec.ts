import { createEntries } from '../../test/catalog-builders';
import { calculateUnitPrice } from './unit-price';

describe('calculateUnitPrice', () => {
  it.each([
    [
      { name: 'Cheddar 500g', priceCents: 1250, promoPriceCents: 990 },
      { cents: 198, measure: '100g' },
    ],
    [
      { name: 'Milk 2L', priceCents: 450 },
      { cents: 225, measure: 'l' },
    ],
    [
      { name: 'Soy Sauce 250ml', priceCents: 300 },
      { cents: 120, measure: '100ml' },
    ],
    [
      { name: 'Carrots 500g', priceCents: 200 },
      { cents: 400, measure: 'kg' },
    ],
    [
      { name: 'Carrots', pricingUnit: 'kg', priceCents: 279 },
      { cents: 279, measure: 'kg' },
    ],
    [
      { name: 'Toilet Paper 12 Pack', priceCents: 600 },
      { cents: 50, measure: 'each' },
    ],
    [{ name: 'Broom' }, null],
  ])('prices %j at %j', (product, expectedUnitPrice) => {
    expect(calculateUnitPrice(createEntries([product])[0])).toEqual(expectedUnitPrice);
  });
});
