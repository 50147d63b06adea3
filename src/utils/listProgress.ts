import type { ListRow } from '../sync/types';

export function countRemainingRows(rows: ListRow[]): number {
  return rows.filter(row => !row.checked).length;
}

/** Returns "18 of 24 left", or "18 of 24 items left" when `totalLabel` is "24 items". */
export function describeProgress(rows: ListRow[], totalLabel = String(rows.length)): string {
  return rows.length === 0 ? 'No items yet' : `${countRemainingRows(rows)} of ${totalLabel} left`;
}

/** Returns "1 needs your OK", or null when no row is pending. */
export function describePendingRows(rows: ListRow[]): string | null {
  const pendingCount = rows.filter(row => row.isPending).length;
  if (pendingCount === 0) return null;
  return `${pendingCount} ${pendingCount === 1 ? 'needs' : 'need'} your OK`;
}
