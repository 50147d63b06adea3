import fc from 'fast-check';
import { compareBranches, findCheapestBranchIds } from './compare-branches';

const BRANCH_IDS = ['a', 'b', 'c'];

/** A number is a line total in cents; a string is a status without one. */
function createRow(cells, index = 0) {
  const matches = cells.map((cell, branchIndex) => {
    const branchId = BRANCH_IDS[branchIndex];
    if (typeof cell === 'number') return { branchId, status: 'matched', product: { branchId, lineTotalCents: cell } };
    return { branchId, status: cell, product: cell === 'conflicting' ? { branchId, lineTotalCents: 1 } : null };
  });
  return { rowId: `row${index}`, matches };
}

function compareTable(table) {
  return compareBranches(table.map(createRow), BRANCH_IDS);
}

describe('compareBranches', () => {
  it('prefers a complete branch to a cheaper one with a gap', () => {
    const { cheapest, totals } = compareTable([
      [500, 450, 100],
      [300, 300, 'notFound'],
    ]);

    expect([cheapest.branchId, totals.map(total => total.extraCents)]).toEqual(['b', [50, 0, null]]);
  });

  it('totals the common rows when the branches lack different ones', () => {
    const { totals } = compareTable([
      [500, 450, 100],
      ['notFound', 300, 200],
    ]);

    expect(totals.map(total => total.commonTotalCents)).toEqual([500, 450, 100]);
  });

  it('gives no common total when the branches lack the same rows', () => {
    const { totals } = compareTable([
      [500, 450, 100],
      ['notFound', 'notFound', 'notFound'],
    ]);

    expect(totals.map(total => total.commonTotalCents)).toEqual([null, null, null]);
  });

  it('compares the other branches when one has failed', () => {
    const { totals } = compareTable([
      ['failed', 450, 100],
      ['failed', 300, 'notFound'],
    ]);

    expect(totals.map(total => total.commonTotalCents)).toEqual([null, 450, 100]);
  });

  it.each([[[]], [[['notFound', 'failed', 'conflicting']]]])('has no cheapest branch for %j', table => {
    expect(compareTable(table).cheapest).toBeNull();
  });
});

describe('compareBranches, for any table', () => {
  const cell = fc.oneof(fc.nat(5000), fc.nat(3), fc.constantFrom('notFound', 'conflicting', 'failed'));
  const tables = fc.array(fc.tuple(cell, cell, cell), { maxLength: 8 });
  const assertForTables = check => fc.assert(fc.property(tables, check), { seed: 7, numRuns: 300 });

  it('totals exactly the priced lines of each branch', () => {
    assertForTables(table => {
      const expectedTotals = BRANCH_IDS.map((_, index) =>
        table.reduce((sum, row) => sum + (Number(row[index]) || 0), 0),
      );

      expect(compareTable(table).totals.map(total => total.totalCents)).toEqual(expectedTotals);
    });
  });

  it('lists exactly the unpriced rows of each branch as missing', () => {
    assertForTables(table => {
      const expectedRowIds = BRANCH_IDS.map((_, index) =>
        table.flatMap((row, rowIndex) => (typeof row[index] === 'string' ? `row${rowIndex}` : [])),
      );

      expect(compareTable(table).totals.map(total => total.missingRowIds)).toEqual(expectedRowIds);
    });
  });

  it('has no branch that lacks fewer rows than the cheapest, or as many at a lower total', () => {
    assertForTables(table => {
      const { cheapest, totals } = compareTable(table);
      const missingCount = cheapest?.missingRowIds.length ?? table.length;

      const betterTotals = totals.filter(
        ({ missingRowIds, totalCents }) =>
          missingRowIds.length < missingCount ||
          (missingRowIds.length === missingCount && totalCents < cheapest?.totalCents),
      );

      expect(betterTotals).toEqual([]);
    });
  });

  it('picks the same branch for any order of the rows', () => {
    assertForTables(table => {
      expect(compareTable(table.toReversed()).cheapest?.branchId).toBe(compareTable(table).cheapest?.branchId);
    });
  });
});

describe('findCheapestBranchIds', () => {
  it.each([
    [
      [300, 200, 200],
      ['b', 'c'],
    ],
    [[300, 'conflicting', 400], ['a']],
    [[200, 200, 'notFound'], []],
  ])('of %j is %j', (cells, expectedBranchIds) => {
    expect(findCheapestBranchIds(createRow(cells))).toEqual(expectedBranchIds);
  });
});
