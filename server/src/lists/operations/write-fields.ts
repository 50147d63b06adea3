import { isDeepStrictEqual } from 'node:util';
import { getNoteContents } from '../../avoidance/text-contents';
import type { ItemFieldsDto, ProductSelectionDto } from '../dto/operation.dto';
import type { ListItem } from '../entities/list-item.entity';
import { describeItem } from '../item-food';

function setEntry<Value>(record: Record<string, Value>, key: string, value: Value | null): Record<string, Value> {
  const otherEntries = Object.entries(record).filter(([otherKey]) => otherKey !== key);
  return Object.fromEntries(value === null ? otherEntries : [...otherEntries, [key, value]]);
}

/** Last write wins: applies `changes` unless `field` was written after `timestamp`. */
function writeField(item: ListItem, field: string, timestamp: number, changes: Partial<ListItem>): ListItem {
  if (timestamp < (item.fieldTimestamps[field] ?? 0)) return item;
  return { ...item, ...changes, fieldTimestamps: { ...item.fieldTimestamps, [field]: timestamp } };
}

function writeAmount(item: ListItem, fields: Pick<ItemFieldsDto, 'quantity' | 'unit'>, timestamp: number): ListItem {
  const { quantity = item.quantity, unit = item.unit } = fields;
  const isUnchanged = quantity === item.quantity && unit === item.unit;
  return writeField(item, 'amount', timestamp, {
    quantity,
    unit: quantity === null ? null : unit,
    purchaseQuantities: isUnchanged ? item.purchaseQuantities : {},
  });
}

function writeText(item: ListItem, text: string, fields: ItemFieldsDto, timestamp: number): ListItem {
  const { isPlain = item.isPlain, unit: itemUnit = item.unit } = fields;
  const { quantity, unit, note, ...description } = describeItem(text, isPlain, itemUnit);
  const renamedItem = writeField(item, 'text', timestamp, {
    text,
    isPlain,
    ...description,
    note: item.note ?? note,
    ...(text !== item.text && { acceptedConflicts: [] }),
    ...(description.mergeKey !== item.mergeKey && {
      selectedProductIds: {},
      purchaseQuantities: {},
      productConflicts: [],
    }),
  });
  const hasNewAmount = quantity !== null && renamedItem.text !== item.text;
  return hasNewAmount ? writeAmount(renamedItem, { quantity, unit }, timestamp) : renamedItem;
}

function getNoteSubjects(note: string | null, text: string): Set<string> {
  const contents = note ? getNoteContents(note, text) : null;
  return new Set(contents && [...contents.foodIds, ...contents.properties]);
}

/** A note that asks for other foods than the previous one clears the acceptance, as a rename does. */
function writeNote(item: ListItem, note: string | null, timestamp: number): ListItem {
  const notedItem = writeField(item, 'note', timestamp, { note });
  if (notedItem.note === item.note) return notedItem;
  const hasSameFoods = isDeepStrictEqual(getNoteSubjects(item.note, item.text), getNoteSubjects(note, item.text));
  return hasSameFoods ? notedItem : writeField(notedItem, 'noteFoods', timestamp, { acceptedConflicts: [] });
}

function writeSelectedProduct(item: ListItem, selection: ProductSelectionDto, timestamp: number): ListItem {
  const { branchId, productId = null } = selection;
  const previousProductId = item.selectedProductIds[branchId];
  const isReplacement = previousProductId !== undefined && previousProductId !== productId;
  return writeField(item, `selectedProduct ${branchId}`, timestamp, {
    selectedProductIds: setEntry(item.selectedProductIds, branchId, productId),
    isPriceRequested: true,
    ...(isReplacement && { productConflicts: [] }),
    ...(previousProductId !== productId && { purchaseQuantities: setEntry(item.purchaseQuantities, branchId, null) }),
  });
}

/** Returns `original` with each of `fields` that is not older than its last write. */
export function writeFields(
  original: ListItem,
  fields: ItemFieldsDto,
  timestamp: number,
  branchIds: string[],
): ListItem {
  const { text, quantity, unit, checked, status, note, dishName, aisle } = fields;
  const { acceptedConflicts, selectedProduct, purchaseQuantity } = fields;
  let item = original;
  if (text !== undefined) item = writeText(item, text, fields, timestamp);
  // A null quantity beside plain text leaves the amount that the text states.
  const isAmountInText = text !== undefined && item.name !== item.text && !quantity;
  // An item that is created without an amount gets no timestamp for it, which tells it from one whose amount is cleared.
  const isCreatedWithoutAmount = original.text === '' && !quantity;
  if ((quantity !== undefined || unit !== undefined) && !isAmountInText && !isCreatedWithoutAmount)
    item = writeAmount(item, fields, timestamp);
  if (checked !== undefined) item = writeField(item, 'checked', timestamp, { checked });
  if (status !== undefined) item = writeField(item, 'status', timestamp, { status });
  if (note !== undefined) item = writeNote(item, note || null, timestamp);
  if (dishName !== undefined) item = writeField(item, 'dishName', timestamp, { dishName: dishName || null });
  if (aisle !== undefined) item = writeField(item, 'aisle', timestamp, { customAisle: aisle });
  if (selectedProduct && branchIds.includes(selectedProduct.branchId)) {
    item = writeSelectedProduct(item, selectedProduct, timestamp);
  }
  if (purchaseQuantity && branchIds.includes(purchaseQuantity.branchId)) {
    const { branchId, quantity: packCount = null } = purchaseQuantity;
    const purchaseQuantities = setEntry(item.purchaseQuantities, branchId, packCount);
    item = writeField(item, `purchaseQuantity ${branchId}`, timestamp, { purchaseQuantities });
  }
  // An acceptance that predates a rename or a note's foods was given for other contents.
  const { text: textTimestamp = 0, noteFoods: noteFoodsTimestamp = 0 } = item.fieldTimestamps;
  if (acceptedConflicts && timestamp >= Math.max(textTimestamp, noteFoodsTimestamp)) {
    item = { ...item, acceptedConflicts: [...new Set([...item.acceptedConflicts, ...acceptedConflicts])] };
  }
  return item;
}
