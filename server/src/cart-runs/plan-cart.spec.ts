import { planCart } from './plan-cart';

function buildRow(name, productOverrides = {}, { status = 'matched', checked = false } = {}) {
  const product = productOverrides && {
    productId: name,
    priceCents: 333,
    promoPriceCents: null,
    purchaseQuantity: 1,
    lineTotalCents: 333,
    ...productOverrides,
  };
  return { rowId: name, name, checked, matches: [{ branchId: 'north', status, product }] };
}

describe('planCart', () => {
  it('sums the rows that share a product and rounds their total once', () => {
    const product = { productId: 'apples', purchaseQuantity: 0.1, lineTotalCents: 33 };
    const rows = ['apples', 'red apples', 'eating apples'].map(name => buildRow(name, product));

    expect(planCart(rows, 'north').lines).toMatchObject([
      { rowNames: ['apples', 'red apples', 'eating apples'], product: { purchaseQuantity: 0.3, lineTotalCents: 100 } },
    ]);
  });

  it('ignores a checked row', () => {
    expect(planCart([buildRow('milk', {}, { checked: true })], 'north')).toEqual({ lines: [], omittedRows: [] });
  });

  it.each([
    ['notFound', buildRow('milk', null, { status: 'notFound' })],
    ['conflicting', buildRow('milk', {}, { status: 'conflicting' })],
    ['lowConfidence', buildRow('milk', { isLowConfidence: true })],
  ])('omits a row as %s', (reason, row) => {
    expect(planCart([row], 'north')).toMatchObject({ lines: [], omittedRows: [{ name: 'milk', reason }] });
  });
});
