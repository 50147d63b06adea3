import type { BranchMatchDto, ItemFieldsDto } from '../services/generated';
import type { ItemEntry, ItemEstimate, LocalItem } from './types';

/** Returns the fields that the server derives from an item's text, as far as `estimate` knows them. */
function estimateTextFields(text: string, estimate: ItemEstimate = {}) {
  return {
    text,
    name: text,
    foodId: estimate.foodId ?? null,
    mergeKey: estimate.mergeKey ?? text.toLowerCase(),
    illustration: estimate.illustration ?? null,
    conflicts: estimate.conflicts ?? [],
    acceptedConflicts: [],
    isUnverified: estimate.conflicts === undefined,
    isRowOutdated: true,
  };
}

export function createLocalItem(entry: ItemEntry, text: string, userId: string, position: number): LocalItem {
  return {
    ...estimateTextFields(text, entry.estimate),
    id: entry.itemId,
    rowId: entry.itemId,
    row: null,
    aisle: entry.estimate?.aisle ?? 'other',
    quantity: null,
    unit: null,
    note: entry.fields.note ?? null,
    dishName: null,
    checked: false,
    isPlain: false,
    status: 'confirmed',
    avoidFlag: 'none',
    allergens: [],
    addedBy: userId,
    position,
    version: 0,
    updatedAt: entry.updatedAt,
  };
}

function applyMatchFields(match: BranchMatchDto, { selectedProduct, purchaseQuantity }: ItemFieldsDto): BranchMatchDto {
  if (selectedProduct?.branchId === match.branchId) {
    return match.product?.productId === selectedProduct.productId
      ? { ...match, product: { ...match.product, isSelected: true, isLowConfidence: false } }
      : { ...match, status: 'matching', product: null };
  }
  if (purchaseQuantity?.branchId === match.branchId && purchaseQuantity.quantity && match.product) {
    return { ...match, product: { ...match.product, purchaseQuantity: purchaseQuantity.quantity } };
  }
  return match;
}

function changesRowTotal(item: LocalItem, fields: ItemFieldsDto): boolean {
  return (
    (fields.quantity !== undefined && fields.quantity !== item.quantity) ||
    (fields.unit !== undefined && fields.unit !== item.unit) ||
    (fields.status !== undefined && (fields.status === 'removed') !== (item.status === 'removed')) ||
    fields.purchaseQuantity !== undefined
  );
}

/** Returns `storedItem` with the fields of `entry` written over it. Replaying an entry twice changes nothing more. */
export function replayItemEntry(storedItem: LocalItem, entry: ItemEntry): LocalItem {
  const { fields } = entry;
  const item =
    fields.text !== undefined && fields.text !== storedItem.text
      ? { ...storedItem, ...estimateTextFields(fields.text, entry.estimate) }
      : storedItem;
  const { quantity = item.quantity, unit = item.unit, note = item.note, dishName = item.dishName } = fields;
  const { checked = item.checked, aisle = item.aisle, isPlain = item.isPlain, status = item.status } = fields;
  const acceptedConflicts = [...item.acceptedConflicts, ...(fields.acceptedConflicts ?? [])];
  const isPending = item.conflicts.some(conflict => !acceptedConflicts.includes(conflict.value));
  const activeStatus = isPending ? 'pending' : 'confirmed';
  return {
    ...item,
    quantity,
    unit,
    note,
    dishName,
    checked,
    aisle,
    isPlain,
    acceptedConflicts,
    isUnverified: item.isUnverified || (Boolean(note) && note !== item.note),
    status: status === 'removed' ? 'removed' : activeStatus,
    row: item.row && { ...item.row, matches: item.row.matches.map(match => applyMatchFields(match, fields)) },
    isRowOutdated: item.isRowOutdated || changesRowTotal(item, fields),
    updatedAt: entry.updatedAt,
  };
}
