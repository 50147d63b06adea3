import { parsePackSize } from './pack-size';

describe('parsePackSize', () => {
  it.each([
    ['Oats 1.5kg', '', { grams: 1500 }],
    ['Juice 1,5 L', '', { millilitres: 1500 }],
    ['Drinks 6x55ml', '', { millilitres: 330, count: 6 }],
    ['Lager 330ml X6 Pack', '', { millilitres: 1980, count: 6 }],
    ['Drumsticks 450-700g', '', { grams: 575 }],
    ['Lamb 800g - 1.2kg', '', { grams: 1000 }],
    ['Pears', 'approx. 170g', { grams: 170 }],
    ['Eggs 12 Pack', '700g', { grams: 700, count: 12 }],
    ['12 Large Eggs 600g', '', { grams: 600, count: 12 }],
    ['Eggs, One Dozen', '', { count: 12 }],
    ['Peach Cups 120g', '4 pack', { grams: 480, count: 4 }],
    ['Toilet Tissue 9 Rolls', '', { count: 9 }],
    ['Milk 4 Pints', '', { millilitres: 2273.04 }],
    ['Milk, 1/2 gal', '', { millilitres: 1892.71 }],
    ['Butter, 16 oz', '', { grams: 453.59 }],
    ['Soda 12 fl oz', '', { millilitres: 354.88 }],
    ['2 Minute Noodles', '1 Each', {}],
  ])('reads %j with the size %j', (name, size, expectedSize) => {
    expect(parsePackSize({ name, size, pricingUnit: 'each' })).toEqual({
      grams: null,
      millilitres: null,
      count: null,
      ...expectedSize,
    });
  });
});
