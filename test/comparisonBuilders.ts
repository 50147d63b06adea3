import { matchAtFixedPrice } from './fixedPrices';
import { BRANCHES, LIST_ID } from './listBuilders';

/** A row's id is its `text`. */
function buildComparisonRow(text, overrides = {}) {
  return {
    rowId: text,
    name: text,
    quantity: null,
    unit: null,
    checked: false,
    aisle: 'other',
    illustration: null,
    cheapestBranchIds: ['tally'],
    matches: BRANCHES.map(branch => matchAtFixedPrice({ text }, branch.id)),
    ...overrides,
  };
}

function buildBranchTotal(overrides) {
  return {
    commonTotalCents: null,
    missingRowIds: [],
    substitutedRowIds: [],
    lowConfidenceRowIds: [],
    failureMessage: null,
    ...overrides,
  };
}

/** Milk and bread at the fixed prices. `tally` and `fernfield` override the fields of those branches' totals. */
export function buildComparison({ tally = {}, fernfield = {}, ...overrides } = {}) {
  return {
    listId: LIST_ID,
    listName: 'Weekly shop',
    version: 0,
    totals: [
      buildBranchTotal({ branch: BRANCHES[0], totalCents: 749, extraCents: 0, ...tally }),
      buildBranchTotal({ branch: BRANCHES[1], totalCents: 949, extraCents: 200, ...fernfield }),
    ],
    cheapestBranchId: 'tally',
    commonRowCount: 2,
    rows: [buildComparisonRow('milk'), buildComparisonRow('bread')],
    pendingCount: 0,
    pricesUpdatedAt: BRANCHES[0].pricesUpdatedAt,
    ...overrides,
  };
}
