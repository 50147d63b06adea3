import { buildCartLine, buildSiteLine } from '../../../test/cartBuilders';
import { getResultSections } from './resultSections';

const formatPrice = cents => `$${(cents / 100).toFixed(2)}`;

function getRowsByTitle(runOverrides, { cartLines = [], pendingRows = [] } = {}) {
  const run = { lines: [buildCartLine('milk')], differences: [], skippedLines: [], omittedRows: [], ...runOverrides };
  const sections = getResultSections(run, { lines: cartLines }, pendingRows, formatPrice);
  return Object.fromEntries(sections.filter(({ rows }) => rows.length > 0).map(({ title, rows }) => [title, rows]));
}

describe('getResultSections', () => {
  it.each([
    [['price'], 2, 830, 'Price changed', 'Expected $8.00, now $8.30'],
    [['promotion'], 2, 700, 'Special changed', 'Expected $8.00, now $7.00'],
    [['quantity'], 1, 400, 'Quantity changed', 'Expected 2 for $8.00,\nnow 1 for $4.00'],
    [['quantity'], 0, 0, 'Couldn’t add', 'It isn’t in your cart.'],
  ])('explains a difference in %j with %i in the cart', (reasons, cartQuantity, cartTotalCents, label, explanation) => {
    const differences = [{ productId: 'milk', reasons, cartQuantity, cartTotalCents, differenceCents: 0 }];

    expect(getRowsByTitle({ differences })['What’s different']).toMatchObject([{ badges: [{ label }], explanation }]);
  });

  it('shows a kept quantity only among what the cart already held', () => {
    const skippedLines = [{ productId: 'milk', reason: 'existingQuantityKept' }];

    const rowsByTitle = getRowsByTitle({ skippedLines }, { cartLines: [buildSiteLine('milk', { quantity: 5 })] });

    expect(rowsByTitle).toEqual({ 'Already in your cart': [expect.objectContaining({ subtitle: '5 in your cart' })] });
  });

  it('lists a row that awaits Keep anyway as not added', () => {
    const rowsByTitle = getRowsByTitle({}, { pendingRows: [{ name: 'peanut butter' }] });

    expect(rowsByTitle['Not added, still on your list']).toMatchObject([
      { title: 'Peanut butter', subtitle: 'Needs your OK first' },
    ]);
  });
});
