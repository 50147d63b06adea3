import { buildComparison } from '../../../test/comparisonBuilders';
import { describeRank, describeSaving, sortTotals } from './comparisonText';

const formatPrice = cents => `${cents}c`;
const FAILED_TOTAL = { extraCents: null, missingRowIds: ['milk', 'bread'], failureMessage: 'No prices.' };

describe('describeSaving', () => {
  it.each([
    ['is the cheapest', { extraCents: 0 }, 'Your store, Fernfield, is already the cheapest.'],
    ['is dearer', {}, 'Tally Mart is 200c cheaper than your store, Fernfield.'],
    [
      'lacks more rows',
      { extraCents: null, missingRowIds: ['milk'] },
      'Tally Mart has more of this list than your store, Fernfield.',
    ],
    ['failed', FAILED_TOTAL, null],
  ])('describes an active branch that %s', (_, fernfield, expectedText) => {
    expect(describeSaving(buildComparison({ fernfield }), 'fernfield', formatPrice)).toBe(expectedText);
  });

  it('states no saving between totals of different rows', () => {
    const comparison = buildComparison({ tally: { missingRowIds: ['bread'] }, fernfield: { missingRowIds: ['milk'] } });

    expect(describeSaving(comparison, 'fernfield', formatPrice)).toBe(
      'Tally Mart and your store, Fernfield, are missing different items.',
    );
  });

  it('does not call the only priced branch the cheapest', () => {
    expect(describeSaving(buildComparison({ fernfield: FAILED_TOTAL }), 'tally', formatPrice)).toBeNull();
  });
});

describe('describeRank', () => {
  it.each([
    [{}, '200c more'],
    [{ extraCents: 0 }, 'Same price'],
    [{ extraCents: null, missingRowIds: ['milk'] }, 'Incomplete'],
    [FAILED_TOTAL, 'Not priced'],
  ])('describes %j as %s', (fernfield, expectedText) => {
    const comparison = buildComparison({ fernfield });

    expect(describeRank(comparison, comparison.totals[1], formatPrice)).toBe(expectedText);
  });
});

describe('sortTotals', () => {
  it('puts a lower but incomplete total after the cheapest', () => {
    const comparison = buildComparison({ tally: { totalCents: 300, extraCents: null }, fernfield: { extraCents: 0 } });

    expect(sortTotals(comparison).map(total => total.branch.id)).toEqual(['fernfield', 'tally']);
  });
});
