import fc from 'fast-check';
import { createEntries, createMatcher } from '../../test/catalog-builders';
import { findContainerSize } from './container-size';
import { calculateLineTotalCents, calculatePurchase } from './purchase-quantity';

const LOOSE_BANANAS = { name: 'Bananas', pricingUnit: 'kg' };
const cents = fc.integer({ min: 1, max: 100_000 });
const PROPERTY_OPTIONS = { seed: 1 };

describe('purchase quantity', () => {
  it.each([
    [700, 'ml', 'cream', 'Cream 300ml', 3],
    [750, 'g', 'beef mince', 'Beef Mince 400g', 2],
    [0.8, 'kg', 'beef mince', 'Beef Mince 400g', 2],
    [1, 'lb', 'butter', 'Butter 453g', 1],
    [8, null, 'eggs', 'Eggs 12 Pack', 1],
    [13, null, 'eggs', 'Eggs 12 Pack', 2],
    [4, null, 'naan', 'Naan 4 Pack', 1],
    [8, null, 'bratwurst', 'Bratwurst 450g', 2],
    [4, null, 'dried chillies', 'Dried Chillies 35g', 1],
    [3, 'clove', 'garlic', 'Garlic Each', 1],
    [3, null, 'garlic cloves', 'Garlic Each', 1],
    [4, 'stalk', 'celery', 'Celery Each', 1],
    [2, 'tbsp', 'soy sauce', 'Soy Sauce 250ml', 1],
    [5, 'cup', 'milk', 'Milk 1L', 2],
    [2, null, 'milk', 'Milk 2L', 2],
    [2, null, 'toilet paper', 'Toilet Paper 12 Pack', 2],
    [6, null, 'AA batteries', 'AA Batteries 4 Pack', 2],
    [2, 'can', 'tomatoes', 'Chopped Tomatoes 400g', 2],
    [12, 'can', 'cola', 'Cola 6x330ml', 2],
    [3, null, 'carrots', 'Carrots 1kg', 1],
    [3, null, 'lemons', 'Lemon Each', 3],
    [500, 'g', 'strawberries', 'Strawberries', 1],
    [6, null, 'bananas', LOOSE_BANANAS, 0.72],
    [1.5, 'kg', 'bananas', LOOSE_BANANAS, 1.5],
    [null, null, 'bananas', LOOSE_BANANAS, 0.48],
    [null, null, 'bananas', 'Banana Each', 4],
    [null, null, 'banana', 'Banana Each', 1],
  ])('covers %s %s of %s with %j × %s', (quantity, unit, text, product, expectedQuantity) => {
    expect(createMatcher([product]).match(text, { quantity, unit }).purchaseQuantity).toBe(expectedQuantity);
  });

  it.each([
    [1, 'pack', '6 pack', 'sparkling water', 'Sparkling Water 1.5L', 6],
    [1, 'pack', '24 pack', 'cola', 'Cola 6x330ml', 4],
    [2, 'pack', '6 pack', 'beer', 'Beer 12x330ml', 1],
    [1, 'pack', '9 pack', 'toilet rolls', 'Toilet Rolls 4 Pack', 3],
    [1, 'pack', '12 pack', 'sausages', 'Sausages 450g', 2],
    [1, 'pack', '80 pack', 'tea bags', 'Tea Bags 250g', 1],
    [1, 'pack', '6 x 500 ml', 'cola', 'Cola 6x330ml', 2],
    [2, 'can', '800 g', 'chickpeas', 'Chickpeas 400g', 4],
    [4, 'can', '15-ounce, drained', 'chickpeas', 'Chickpeas 400g', 4],
    [6, 'can', '330 ml', 'cola', 'Cola 1.5L', 6],
    [2, 'bottle', '2 l', 'lemonade', 'Lemonade 1.5L', 3],
    [2, 'bag', '1 kg', 'bananas', LOOSE_BANANAS, 2],
    [1, 'pack', 'not the 24 pack', 'cola', 'Cola 6x330ml', 1],
  ])('covers %s %s (%s) of %s with %j × %s', (quantity, unit, note, text, product, expectedQuantity) => {
    const request = { quantity, unit, containerSize: findContainerSize(note, unit) };

    expect(createMatcher([product]).match(text, request).purchaseQuantity).toBe(expectedQuantity);
  });

  it.each([
    [100, 'g', 'bananas', LOOSE_BANANAS, 0.48],
    [2, 'kg', 'bananas', LOOSE_BANANAS, 2],
    [100, 'g', 'bananas', 'Banana Each', 4],
  ])('buys at least the default amount beside %s %s of %s', (quantity, unit, text, product, expectedQuantity) => {
    const match = createMatcher([product]).match(text, { quantity, unit, includesDefaultAmount: true });

    expect(match.purchaseQuantity).toBe(expectedQuantity);
  });

  it('prefers bottles to a cheaper multipack of cans when large bottles are asked for', () => {
    const matcher = createMatcher([{ name: 'Lemonade 6x330ml', priceCents: 100 }, 'Lemonade 1.5L']);
    const request = { quantity: 2, unit: 'bottle', containerSize: findContainerSize('2 l', 'bottle') };

    expect(matcher.match('lemonade', request).name).toBe('Lemonade 1.5L');
  });

  it('buys a household size for a small amount that includes the default amount', () => {
    const matcher = createMatcher([{ name: 'Milk 250ml', priceCents: 100 }, 'Milk 2L']);

    expect(matcher.match('milk', { quantity: 200, unit: 'ml', includesDefaultAmount: true }).name).toBe('Milk 2L');
  });

  it('uses the quantity that the person set', () => {
    const match = createMatcher(['Cream 300ml']).match('cream', { quantity: 700, unit: 'ml', purchaseQuantity: 2 });

    expect(match).toMatchObject({ purchaseQuantity: 2, lineTotalCents: 600 });
  });

  it('buys the fewest packs that cover a weight', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 10, max: 490 }), (neededGrams, packGrams) => {
        const [entry] = createEntries([`Flour ${packGrams}g`]);
        const { quantity } = calculatePurchase(
          { amount: { quantity: neededGrams, unit: 'g' }, food: null, isPlural: false },
          entry,
        );
        expect(quantity * packGrams).toBeGreaterThanOrEqual(neededGrams);
        expect((quantity - 1) * packGrams).toBeLessThan(neededGrams);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateLineTotalCents', () => {
  it('is packs times the promotional price, else the price', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1000 }),
        cents,
        fc.option(cents),
        (packCount, priceCents, promoPriceCents) => {
          expect(calculateLineTotalCents(packCount, { priceCents, promoPriceCents })).toBe(
            packCount * (promoPriceCents ?? priceCents),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('rounds a weighed line once, half up, to integer cents', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100_000 }), cents, (grams, priceCents) => {
        const expectedCents = Number((BigInt(grams) * BigInt(priceCents) + 500n) / 1000n);
        expect(calculateLineTotalCents(grams / 1000, { priceCents, promoPriceCents: null })).toBe(expectedCents);
      }),
      { ...PROPERTY_OPTIONS, examples: [[1005, 100]] },
    );
  });
});
