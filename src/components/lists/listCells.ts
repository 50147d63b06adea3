import type { Aisle } from '../../services/generated';
import type { ListRow } from '../../sync/types';
import { AISLE_NAMES } from '../../utils/aisles';
import { groupBy } from '../../utils/groupBy';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One cell of the virtualized list. */
export type ListCell =
  | { type: 'title'; key: string; title: string; remainingCount: number }
  | { type: 'pendingRow'; key: string; row: ListRow }
  | ({ type: 'row'; key: string; row: ListRow } & RowPosition);

/** An aisle that `aisleOrder` lacks goes last. */
export function sortAisles(aisles: Iterable<Aisle>, aisleOrder: Aisle[]): Aisle[] {
  const getIndex = (aisle: Aisle) => (aisleOrder.includes(aisle) ? aisleOrder.indexOf(aisle) : aisleOrder.length);
  return [...new Set(aisles)].sort((a, b) => getIndex(a) - getIndex(b));
}

function createPendingCells(pendingRows: ListRow[]): ListCell[] {
  if (pendingRows.length === 0) return [];
  return [
    { type: 'title', key: 'pendingItems', title: 'Needs your OK', remainingCount: pendingRows.length },
    // With the row's own key, the scroll offset would follow the row into or out of this section.
    ...pendingRows.map((row): ListCell => ({ type: 'pendingRow', key: `pending-${row.id}`, row })),
  ];
}

function createAisleCells(aisle: Aisle, rows: ListRow[]): ListCell[] {
  const remainingCount = rows.filter(row => !row.checked).length;
  return [
    { type: 'title', key: aisle, title: AISLE_NAMES[aisle] ?? AISLE_NAMES.other, remainingCount },
    ...rows.map((row, index): ListCell => ({
      type: 'row',
      key: row.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

/** Returns the pending rows, then the others by aisle. Checking a row never moves it. */
export function createListCells(rows: ListRow[], aisleOrder: Aisle[]): ListCell[] {
  const rowsByAisle = groupBy(
    rows.filter(row => !row.isPending),
    row => row.aisle,
  );
  return [
    ...createPendingCells(rows.filter(row => row.isPending)),
    ...sortAisles(rowsByAisle.keys(), aisleOrder).flatMap(aisle =>
      createAisleCells(aisle, rowsByAisle.get(aisle) ?? []),
    ),
  ];
}
