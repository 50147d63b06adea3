import { buildCartLine, buildSiteLine } from '../../test/cartBuilders';
import { createCartReport, findQuantityConflicts, getInitialStatuses } from './cartContents';

const LINES = [buildCartLine('milk')];

describe('findQuantityConflicts', () => {
  it.each([
    ['lacks the product', [], []],
    ['holds the same quantity', [2], []],
    ['holds the same quantity on two lines', [1, 1], []],
    ['holds another quantity', [5], [5]],
  ])('when the cart %s', (_, quantities, expectedQuantities) => {
    const cart = { lines: quantities.map(quantity => buildSiteLine('milk', { quantity })) };

    expect(findQuantityConflicts(LINES, cart).map(conflict => conflict.cartQuantity)).toEqual(expectedQuantities);
  });
});

describe('getInitialStatuses', () => {
  it.each([
    [2, undefined, 'added'],
    [5, 'keep', 'existingQuantityKept'],
    [5, 'replace', 'waiting'],
    [0, 'keep', 'waiting'],
  ])('with %i in the cart and the decision %s is %s', (quantity, decision, expectedStatus) => {
    const cart = { lines: [buildSiteLine('milk', { quantity })] };

    expect(getInitialStatuses(LINES, cart, { milk: decision })).toEqual({ milk: expectedStatus });
  });
});

describe('createCartReport', () => {
  it('omits the cart’s other products', () => {
    const cart = { lines: [buildSiteLine('milk'), buildSiteLine('wine')] };

    expect(createCartReport(LINES, cart, {}).siteLines).toEqual([
      { productId: 'milk', quantity: 2, totalCents: 800, isOnPromotion: false },
    ]);
  });

  it('does not count a refused line as skipped', () => {
    const statuses = { milk: 'failed', bread: 'outOfStock' };

    expect(createCartReport(LINES, { lines: [] }, statuses).skippedLines).toEqual([
      { productId: 'bread', reason: 'outOfStock' },
    ]);
  });
});
