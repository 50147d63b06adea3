import type { BranchMatchDto, ProductMatchDto } from '../services/generated';
import type { ListRow } from './types';

/** A row that the server has not seen, or not at this branch, reads as `matching`, or `unpriced` when it is plain. */
export function getRowMatch(row: ListRow, branchId: string): BranchMatchDto {
  const status = row.isPlain || row.isPending ? 'unpriced' : 'matching';
  return row.matches.find(match => match.branchId === branchId) ?? { branchId, status, product: null };
}

/** Returns the product that counts towards the branch's total, if there is one. */
export function getPricedProduct(row: ListRow, branchId: string | undefined): ProductMatchDto | null {
  const match = row.matches.find(candidate => candidate.branchId === branchId);
  return match?.status === 'matched' && !row.isPending ? match.product : null;
}

export function sumLineTotals(rows: ListRow[], branchId: string | undefined): number {
  return rows.reduce((totalCents, row) => totalCents + (getPricedProduct(row, branchId)?.lineTotalCents ?? 0), 0);
}

/** Says how many rows a total leaves out, or returns null when it covers them all. */
export function describeUnpricedRows(rows: ListRow[], branchId: string): string | null {
  const unpricedCount = rows.filter(row => !row.isPending && !getPricedProduct(row, branchId)).length;
  return unpricedCount === 0 ? null : `${unpricedCount} not priced`;
}
