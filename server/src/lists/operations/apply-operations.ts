import type { RejectedOperationDto } from '../dto/operation.dto';
import type { ListItem } from '../entities/list-item.entity';
import { READ_ONLY_MESSAGE } from '../list-access';
import { LIST_FULL_MESSAGE, MAX_ITEM_COUNT, MAX_OPERATION_COUNT, type RejectionCode } from '../list.types';
import type { Operation } from './validate-operations';
import { writeFields } from './write-fields';

export interface OperationContext {
  listId: string;
  userId: string;
  branchIds: string[];
  /** Milliseconds since the epoch. Later timestamps are clamped to it. */
  now: number;
  /** An operation from this time or later is refused. */
  editDeadline: number;
  /** The number of unremoved items on the list. */
  itemCount: number;
  lastPosition: number;
}

const REJECTION_MESSAGES = {
  itemNotFound: 'That item is no longer on the list.',
  listFull: LIST_FULL_MESSAGE,
  listReadOnly: READ_ONLY_MESSAGE,
} satisfies Partial<Record<RejectionCode, string>>;

export function createBlankItem(listId: string, id: string, addedBy: string | null, position: number): ListItem {
  return {
    listId,
    id,
    text: '',
    name: '',
    quantity: null,
    unit: null,
    note: null,
    dishName: null,
    checked: false,
    status: 'confirmed',
    isPlain: false,
    isPriceRequested: false,
    foodId: null,
    mergeKey: '',
    foodAisle: 'other',
    customAisle: null,
    textConflicts: [],
    productConflicts: [],
    acceptedConflicts: [],
    selectedProductIds: {},
    purchaseQuantities: {},
    rowId: id,
    rowState: null,
    addedBy,
    position,
    version: 0,
    updatedAt: new Date(0),
    fieldTimestamps: {},
    operationIds: [],
  };
}

function applyOperation(item: ListItem, { id, fields }: Operation, timestamp: number, branchIds: string[]): ListItem {
  return {
    ...writeFields(item, fields, timestamp, branchIds),
    updatedAt: new Date(Math.max(item.updatedAt.getTime(), timestamp)),
    operationIds: [...item.operationIds, id].slice(-MAX_OPERATION_COUNT),
  };
}

function countUnremoved(item: ListItem | undefined): number {
  return item && item.status !== 'removed' ? 1 : 0;
}

/** Applies `operations` in order. `items` must hold every stored item that they name. */
export function applyOperations(
  items: ListItem[],
  operations: Operation[],
  context: OperationContext,
): { items: ListItem[]; rejectedOperations: RejectedOperationDto[] } {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const rejectedOperations: RejectedOperationDto[] = [];
  let { itemCount, lastPosition } = context;

  function tryOperation(operation: Operation): keyof typeof REJECTION_MESSAGES | null {
    const storedItem = itemsById.get(operation.itemId);
    const timestamp = Math.max(0, Math.min(operation.timestamp, context.now));
    if (storedItem?.operationIds.includes(operation.id)) return null;
    if (timestamp >= context.editDeadline) return 'listReadOnly';
    if (!storedItem && operation.fields.text === undefined) return 'itemNotFound';

    const item = storedItem ?? createBlankItem(context.listId, operation.itemId, context.userId, ++lastPosition);
    const editedItem = applyOperation(item, operation, timestamp, context.branchIds);
    const countChange = countUnremoved(editedItem) - countUnremoved(storedItem);
    if (countChange > 0 && itemCount >= MAX_ITEM_COUNT) return 'listFull';
    itemCount += countChange;
    itemsById.set(item.id, editedItem);
    return null;
  }

  for (const operation of operations) {
    const code = tryOperation(operation);
    if (code) rejectedOperations.push({ id: operation.id, code, message: REJECTION_MESSAGES[code] });
  }
  return { items: [...itemsById.values()], rejectedOperations };
}
