import type { BranchMatchDto } from '../lists/dto/list-item.dto';
import type { ProductMatchDto } from '../matching/dto/product-match.dto';
import type { BranchTotalDto } from './dto/comparison.dto';

const FAILURE_MESSAGE = "We couldn't get this store's prices just now.";

export interface ComparedRow {
  rowId: string;
  matches: BranchMatchDto[];
}

export type BranchTotal = Omit<BranchTotalDto, 'branch'> & { branchId: string };

export interface BranchComparison {
  totals: BranchTotal[];
  cheapest: BranchTotal | null;
  commonRowCount: number;
}

function findProduct(row: ComparedRow, branchId: string): ProductMatchDto | null {
  return row.matches.find(match => match.branchId === branchId && match.status === 'matched')?.product ?? null;
}

function sumLineTotals(rows: ComparedRow[], branchId: string): number {
  return rows.reduce((sum, row) => sum + (findProduct(row, branchId)?.lineTotalCents ?? 0), 0);
}

function getBranchTotal(rows: ComparedRow[], branchId: string): BranchTotal {
  const getRowIds = (predicate: (product: ProductMatchDto | null) => boolean) =>
    rows.filter(row => predicate(findProduct(row, branchId))).map(row => row.rowId);
  const hasFailed = rows.some(row =>
    row.matches.some(match => match.branchId === branchId && match.status === 'failed'),
  );
  return {
    branchId,
    totalCents: sumLineTotals(rows, branchId),
    commonTotalCents: null,
    extraCents: null,
    missingRowIds: getRowIds(product => product === null),
    substitutedRowIds: getRowIds(product => product?.isSubstituted ?? false),
    lowConfidenceRowIds: getRowIds(product => product?.isLowConfidence ?? false),
    failureMessage: hasFailed ? FAILURE_MESSAGE : null,
  };
}

/** The lowest total among the branches with the fewest missing rows; of equal ones, the first. */
function findCheapest(totals: BranchTotal[]): BranchTotal | undefined {
  return totals.toSorted(
    (first, second) => first.missingRowIds.length - second.missingRowIds.length || first.totalCents - second.totalCents,
  )[0];
}

export function compareBranches(rows: ComparedRow[], branchIds: string[]): BranchComparison {
  const branchTotals = branchIds.map(branchId => getBranchTotal(rows, branchId));
  const pricedTotals = branchTotals.filter(total => total.missingRowIds.length < rows.length);
  const cheapestTotal = findCheapest(pricedTotals);
  const comparableTotals = pricedTotals.filter(total => total.failureMessage === null);
  const commonRows = rows.filter(row => comparableTotals.every(({ branchId }) => findProduct(row, branchId)));
  const hasDifferentGaps = comparableTotals.some(total => total.missingRowIds.length < rows.length - commonRows.length);

  const totals = branchTotals.map(total => ({
    ...total,
    commonTotalCents:
      hasDifferentGaps && comparableTotals.includes(total) ? sumLineTotals(commonRows, total.branchId) : null,
    extraCents:
      total.missingRowIds.length === cheapestTotal?.missingRowIds.length
        ? total.totalCents - cheapestTotal.totalCents
        : null,
  }));
  return {
    totals,
    cheapest: totals.find(({ branchId }) => branchId === cheapestTotal?.branchId) ?? null,
    commonRowCount: comparableTotals.length > 0 ? commonRows.length : 0,
  };
}

/** Returns the branches with the row's lowest line total, or none when no branch is dearer. */
export function findCheapestBranchIds(row: ComparedRow): string[] {
  const products = row.matches.flatMap(({ branchId }) => findProduct(row, branchId) ?? []);
  const lowestCents = Math.min(...products.map(product => product.lineTotalCents));
  const cheapestProducts = products.filter(product => product.lineTotalCents === lowestCents);
  return cheapestProducts.length < products.length ? cheapestProducts.map(product => product.branchId) : [];
}
