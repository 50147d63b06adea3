import type { ConflictDto } from '../services/generated';
import type { Amount } from '../utils/amounts';
import { groupBy, type NonEmptyArray } from '../utils/groupBy';
import type { ListRow, LocalItem } from './types';

function getDistinctValues(values: (string | null)[]): string[] {
  return [...new Set(values.filter((value): value is string => Boolean(value)))];
}

function getDistinctConflicts(conflicts: ConflictDto[]): ConflictDto[] {
  return [...new Map(conflicts.map(conflict => [`${conflict.kind}:${conflict.value}`, conflict])).values()];
}

/** Conversion between units is the server's rule, so amounts in different units stay apart. */
function sumAmountsByUnit(amounts: Pick<LocalItem, 'quantity' | 'unit'>[]): Amount[] {
  const quantitiesByUnit = new Map<string | null, number>();
  for (const { quantity, unit } of amounts) {
    if (quantity !== null) quantitiesByUnit.set(unit, (quantitiesByUnit.get(unit) ?? 0) + quantity);
  }
  return [...quantitiesByUnit].map(([unit, quantity]) => ({ quantity, unit }));
}

function createRow(items: NonEmptyArray<LocalItem>, isOutdated: boolean): ListRow {
  const [firstItem] = items;
  const currentServerRow = isOutdated ? null : firstItem.row;
  return {
    id: firstItem.id,
    itemIds: items.map(item => item.id),
    name: (currentServerRow ?? firstItem).name,
    amounts: sumAmountsByUnit(currentServerRow ? [currentServerRow] : items),
    includesDefaultAmount: currentServerRow?.includesDefaultAmount,
    checked: firstItem.checked,
    isPending: firstItem.status === 'pending',
    conflicts: getDistinctConflicts(items.flatMap(item => item.conflicts)),
    pendingConflicts: getDistinctConflicts(
      items.flatMap(item => item.conflicts.filter(conflict => !item.acceptedConflicts.includes(conflict.value))),
    ),
    note: getDistinctValues(items.map(item => item.note)).join('; ') || null,
    dishNames: getDistinctValues(items.map(item => item.dishName)),
    addedBy: getDistinctValues(items.map(item => item.addedBy)),
    aisle: firstItem.aisle,
    illustration: firstItem.illustration,
    foodId: firstItem.foodId,
    mergeKey: firstItem.mergeKey,
    isPlain: items.every(item => item.isPlain),
    isUnverified: items.every(item => item.isUnverified),
    matches: firstItem.row?.matches ?? [],
    isPriceOutdated: isOutdated,
  };
}

const rowsByFirstItem = new WeakMap<LocalItem, { items: LocalItem[]; row: ListRow }>();

/** Memoizes `createRow`. Items are immutable, so an edit to a long list rebuilds only the rows that it touches. */
function getRow(items: NonEmptyArray<LocalItem>, isOutdated: boolean): ListRow {
  const cached = rowsByFirstItem.get(items[0]);
  const hasSameItems =
    cached?.items.length === items.length && items.every((item, index) => item === cached.items[index]);
  if (hasSameItems && cached.row.isPriceOutdated === isOutdated) return cached.row;
  const row = createRow(items, isOutdated);
  rowsByFirstItem.set(items[0], { items, row });
  return row;
}

/**
 * Groups `items` by the server's `rowId`. A row splits where unacknowledged operations make its items differ, as when
 * one user checks it while another adds to it.
 */
export function groupRows(items: LocalItem[]): ListRow[] {
  const outdatedRowIds = new Set(items.filter(item => item.isRowOutdated).map(item => item.rowId));
  const activeItems = items.filter(item => item.status !== 'removed').sort((a, b) => a.position - b.position);
  return [...groupBy(activeItems, item => item.rowId)].flatMap(([rowId, rowItems]) => {
    const groups = [...groupBy(rowItems, item => `${item.status}:${item.checked}`).values()];
    return groups.map(group => getRow(group, groups.length > 1 || outdatedRowIds.has(rowId)));
  });
}
