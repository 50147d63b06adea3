import { isDeepStrictEqual } from 'node:util';
import { findContainerSize } from '../../matching/container-size';
import { isPluralName } from '../../matching/item';
import { getDefaultPieceCount, isSoldByPiece } from '../../matching/typical-amounts';
import type { ListItem } from '../entities/list-item.entity';
import { getItemFood } from '../item-food';
import { canSumAmounts, sumAmounts, type OptionalAmount } from './row-amounts';
import type { RowRequest, RowState, StoredMatch } from './row.types';

type Row = [ListItem, ...ListItem[]];

export type FirstItem = ListItem & { rowState: RowState };

export function isFirstItem(item: ListItem): item is FirstItem {
  return item.rowState !== null;
}

function getGroupKey({ checked, status, mergeKey }: ListItem): string {
  return `${checked} ${status} ${mergeKey}`;
}

function getItemAmount({ quantity, unit, note }: ListItem): OptionalAmount {
  const containerSize = findContainerSize(note, unit);
  return { quantity, unit, ...(containerSize && { containerSize }) };
}

export function canJoinRow(firstItem: FirstItem, item: ListItem): boolean {
  return (
    getGroupKey(firstItem) === getGroupKey(item) &&
    canSumAmounts([firstItem.rowState.request, getItemAmount(item)], getItemFood(item))
  );
}

/** Items share a row when they have the same food, checked state and status, and their amounts can be summed. */
function partitionIntoRows(items: ListItem[]): Row[] {
  const groupsByKey = new Map<string, { row: Row; total: OptionalAmount }[]>();
  for (const item of items.toSorted((first, second) => first.position - second.position)) {
    const [key, amount, food] = [getGroupKey(item), getItemAmount(item), getItemFood(item)];
    const groups = groupsByKey.get(key) ?? [];
    const group = groups.find(({ total }) => canSumAmounts([total, amount], food));
    if (group) {
      group.row.push(item);
      group.total = sumAmounts([group.total, amount], food);
    } else groupsByKey.set(key, [...groups, { row: [item], total: amount }]);
  }
  return [...groupsByKey.values()].flat().map(({ row }) => row);
}

/** Setting a row's amount puts all of it on the first item and clears that of the others, which then ask for nothing. */
function isDefaultAmountItem({ quantity, fieldTimestamps }: ListItem, index: number): boolean {
  return quantity === null && (index === 0 || fieldTimestamps.amount === undefined);
}

/** "1 potato" and "4 potatoes" are "potatoes". */
function getRowName(row: Row): string {
  const pluralItem = row.find(({ quantity, unit }) => unit === null && quantity !== null && quantity > 1);
  return (pluralItem ?? row.filter(isDefaultAmountItem).find(({ name }) => isPluralName(name)) ?? row[0]).name;
}

/** An item without an amount asks for an ordinary purchase: "red onions" and "1 red onion" are several onions. */
function getRowAmount(row: Row): Pick<RowRequest, keyof OptionalAmount | 'includesDefaultAmount'> {
  const food = getItemFood(row[0]);
  const amount = sumAmounts(row.map(getItemAmount), food);
  const defaultAmountItems = row.filter(isDefaultAmountItem);
  if (amount.quantity === null || defaultAmountItems.length === 0) return amount;
  const isPlural = defaultAmountItems.some(({ name }) => isPluralName(name));
  const minQuantity = amount.unit === null && isSoldByPiece(food) ? getDefaultPieceCount(food, isPlural) : 0;
  return { ...amount, quantity: Math.max(amount.quantity, minQuantity), includesDefaultAmount: true };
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
    ...getRowAmount(row),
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
