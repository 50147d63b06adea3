import { isDeepStrictEqual } from 'node:util';
import type { ListItem } from '../entities/list-item.entity';
import { getItemFood } from '../item-food';
import { canSumAmounts, sumAmounts } from './row-amounts';
import type { RowRequest, RowState, StoredMatch } from './row.types';

type Row = [ListItem, ...ListItem[]];

export type FirstItem = ListItem & { rowState: RowState };

export function isFirstItem(item: ListItem): item is FirstItem {
  return item.rowState !== null;
}

function getGroupKey({ checked, status, mergeKey }: ListItem): string {
  return `${checked} ${status} ${mergeKey}`;
}

export function canJoinRow(firstItem: FirstItem, item: ListItem): boolean {
  return (
    getGroupKey(firstItem) === getGroupKey(item) && canSumAmounts([firstItem.rowState.request], item, getItemFood(item))
  );
}

/** Items share a row when they have the same food, checked state and status, and their amounts can be summed. */
function partitionIntoRows(items: ListItem[]): Row[] {
  const rowsByKey = new Map<string, Row[]>();
  for (const item of items.toSorted((first, second) => first.position - second.position)) {
    const key = getGroupKey(item);
    const rows = rowsByKey.get(key) ?? [];
    const row = rows.find(candidate => canSumAmounts(candidate, item, getItemFood(item)));
    if (row) row.push(item);
    else rowsByKey.set(key, [...rows, [item]]);
  }
  return [...rowsByKey.values()].flat();
}

/** "1 potato" and "4 potatoes" are "potatoes". */
function getRowName(row: Row): string {
  const pluralItem = row.find(({ quantity, unit }) => unit === null && quantity !== null && quantity > 1);
  return (pluralItem ?? row[0]).name;
}

/** An addition to the row voids a purchase quantity that was set without it. */
function getSharedPurchaseQuantities(row: Row): Record<string, number> {
  const sharedEntries = Object.entries(row[0].purchaseQuantities).filter(([branchId, quantity]) =>
    row.every(item => item.purchaseQuantities[branchId] === quantity),
  );
  return Object.fromEntries(sharedEntries);
}

function getRowRequest(row: Row): RowRequest {
  return {
    name: getRowName(row),
    ...sumAmounts(row, getItemFood(row[0])),
    acceptedConflicts: [...new Set(row.flatMap(item => item.acceptedConflicts))],
    selectedProductIds: Object.fromEntries(row.flatMap(item => Object.entries(item.selectedProductIds))),
    purchaseQuantities: getSharedPurchaseQuantities(row),
    isMatchable: row.some(item => !item.isPlain || item.isPriceRequested),
  };
}

/** Keeps the row's matches while its request is unchanged. */
function getRowState(row: Row, branchIds: string[]): RowState {
  const request = getRowRequest(row);
  const previousState = row[0].rowState;
  const validMatches = previousState && isDeepStrictEqual(previousState.request, request) ? previousState.matches : [];
  const status = request.isMatchable ? 'matching' : 'unpriced';
  const matches = branchIds.map(
    (branchId): StoredMatch =>
      validMatches.find(match => match.branchId === branchId) ?? {
        branchId,
        status,
        product: null,
        catalogVersion: null,
      },
  );
  return { request, matches };
}

/** Returns `items` with their `rowId` and `rowState`. `items` must hold every unremoved item of each food in it. */
export function groupRows(items: ListItem[], branchIds: string[]): ListItem[] {
  const removedItems = items
    .filter(item => item.status === 'removed')
    .map(item => ({ ...item, rowId: item.id, rowState: null }));
  const groupedItems = partitionIntoRows(items.filter(item => item.status !== 'removed')).flatMap(row =>
    row.map((item, index) => ({
      ...item,
      rowId: row[0].id,
      rowState: index === 0 ? getRowState(row, branchIds) : null,
    })),
  );
  return [...groupedItems, ...removedItems];
}
