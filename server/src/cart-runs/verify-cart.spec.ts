import { verifyCart } from './verify-cart';

function buildLine(productId, overrides = {}) {
  const product = { productId, name: productId, priceCents: 400, promoPriceCents: null };
  return { rowNames: [productId], product: { ...product, purchaseQuantity: 2, lineTotalCents: 800, ...overrides } };
}

function buildSiteLine(productId, overrides = {}) {
  return { productId, quantity: 2, totalCents: 800, isOnPromotion: false, ...overrides };
}

const verify = (lines, siteLines, skippedLines = []) => verifyCart(lines, { siteLines, skippedLines });

describe('verifyCart', () => {
  it('matches an equal cart', () => {
    expect(verify([buildLine('milk')], [buildSiteLine('milk')])).toEqual({
      state: 'matched',
      expectedCents: 800,
      cartCents: 800,
      skippedLines: [],
      differences: [],
      errors: [],
    });
  });

  it('reports a difference of one cent as a mismatch', () => {
    expect(verify([buildLine('milk')], [buildSiteLine('milk', { totalCents: 801 })])).toMatchObject({
      state: 'mismatch',
      cartCents: 801,
      differences: [{ productId: 'milk', cartQuantity: 2, cartTotalCents: 801, differenceCents: 1 }],
    });
  });

  it.each([
    ['another price', {}, { totalCents: 860 }, ['price']],
    ['a lowered quantity', {}, { quantity: 1, totalCents: 400 }, ['quantity']],
    ['a lowered quantity at another price', {}, { quantity: 1, totalCents: 450 }, ['quantity', 'price']],
    ['a new promotion', {}, { totalCents: 700, isOnPromotion: true }, ['promotion']],
    ['an ended promotion', { promoPriceCents: 300, lineTotalCents: 600 }, {}, ['promotion']],
    [
      'a weight that the site rounded up',
      { purchaseQuantity: 0.3, lineTotalCents: 120 },
      { quantity: 0.5, totalCents: 200 },
      ['quantity'],
    ],
  ])('names the reason for %s', (_, product, siteLine, expectedReasons) => {
    const { differences } = verify([buildLine('milk', product)], [buildSiteLine('milk', siteLine)]);

    expect(differences[0].reasons).toEqual(expectedReasons);
  });

  it('reports a product that the cart lacks as a quantity of 0', () => {
    expect(verify([buildLine('milk')], []).differences).toEqual([
      { productId: 'milk', reasons: ['quantity'], cartQuantity: 0, cartTotalCents: 0, differenceCents: -800 },
    ]);
  });

  it('matches when two differences cancel, and lists both', () => {
    const siteLines = [buildSiteLine('milk', { totalCents: 830 }), buildSiteLine('bread', { totalCents: 770 })];

    expect(verify([buildLine('milk'), buildLine('bread')], siteLines)).toMatchObject({
      state: 'matched',
      differences: [{ differenceCents: 30 }, { differenceCents: -30 }],
    });
  });

  it('excludes and notes an out-of-stock line', () => {
    const skippedLines = [{ productId: 'bread', reason: 'outOfStock' }];

    expect(verify([buildLine('milk'), buildLine('bread')], [buildSiteLine('milk')], skippedLines)).toMatchObject({
      state: 'matched',
      expectedCents: 800,
      errors: ['bread is out of stock.'],
    });
  });

  it('excludes a line whose existing quantity was kept from both totals', () => {
    const siteLines = [buildSiteLine('milk', { quantity: 5, totalCents: 2000 })];

    expect(
      verify([buildLine('milk')], siteLines, [{ productId: 'milk', reason: 'existingQuantityKept' }]),
    ).toMatchObject({ expectedCents: 0, cartCents: 0, differences: [], errors: [] });
  });

  it('ignores products that are not among the lines', () => {
    const siteLines = [buildSiteLine('milk'), buildSiteLine('wine')];

    expect(verify([buildLine('milk')], siteLines, [{ productId: 'jam', reason: 'outOfStock' }])).toMatchObject({
      cartCents: 800,
      skippedLines: [],
    });
  });

  it('sums a product that the site lists twice', () => {
    const siteLine = buildSiteLine('milk', { quantity: 1, totalCents: 400 });

    expect(verify([buildLine('milk')], [siteLine, siteLine]).differences).toEqual([]);
  });
});
