import { v4 as createUuid } from 'uuid';
import type { ItemFieldsDto } from '../services/generated';
import { capitalize } from '../utils/text';
import type { ListSelectors } from './listSelectors';
import type { OutboxSender } from './outboxSender';
import type { ServerClock } from './serverClock';
import type { SyncStore } from './syncStore';
import type { ItemEntry, ItemEstimate, ListRow, NewItem, UndoableChange } from './types';

export interface ActionContext {
  store: SyncStore;
  selectors: ListSelectors;
  sender: OutboxSender;
  clock: ServerClock;
  estimateItem(text: string): ItemEstimate;
}

interface ItemEdit {
  itemId: string;
  fields: ItemFieldsDto;
  estimate?: ItemEstimate;
}

/** Every action takes effect on screen at once, and works offline. */
export function createItemActions({ store, selectors, sender, clock, estimateItem }: ActionContext) {
  /** Only the server reads a note, so the absence of conflicts in `text` does not verify an item that has one. */
  function estimateNotedItem(text: string, note: string | null | undefined): ItemEstimate {
    const estimate = estimateItem(text);
    return note && estimate.conflicts?.length === 0 ? { ...estimate, conflicts: undefined } : estimate;
  }

  function editItems(listId: string, edits: ItemEdit[]): void {
    const items = selectors.selectLocalList(store.getState(), listId)?.items ?? [];
    const itemsById = new Map(items.map(item => [item.id, item]));
    const entries = edits.map(({ itemId, fields, estimate }): ItemEntry => {
      const item = itemsById.get(itemId);
      const updatedAt = clock.createTimestamp(item?.updatedAt);
      const { text, note = item?.note } = fields;
      const textEstimate = text === undefined ? undefined : { ...estimateNotedItem(text, note), ...estimate };
      return { type: 'editItem', id: createUuid(), listId, itemId, updatedAt, fields, estimate: textEstimate };
    });
    sender.enqueue(entries);
  }

  function updateItems(listId: string, itemIds: string[], fields: ItemFieldsDto): void {
    editItems(
      listId,
      itemIds.map(itemId => ({ itemId, fields })),
    );
  }

  /** Returns the ids of the new items, in the order of `items`. */
  function addItems(listId: string, items: NewItem[]): string[] {
    const edits = items.map(({ estimate, ...fields }) => ({ itemId: createUuid(), fields, estimate }));
    editItems(listId, edits);
    return edits.map(edit => edit.itemId);
  }

  /** Writes `fields` to each item of `row`. An amount is the whole row's, so the first item takes all of it. */
  function updateRow(listId: string, row: ListRow, fields: ItemFieldsDto): void {
    const otherItemFields = fields.quantity === undefined ? fields : { ...fields, quantity: null, unit: null };
    editItems(
      listId,
      row.itemIds.map((itemId, index) => ({ itemId, fields: index === 0 ? fields : otherItemFields })),
    );
  }

  /** Accepts the conflicts that `row` shows, and none found later. */
  function keepRowAnyway(listId: string, row: ListRow): void {
    updateRow(listId, row, { acceptedConflicts: row.pendingConflicts.map(conflict => conflict.value) });
  }

  function removeItems(listId: string, itemIds: string[]): void {
    updateItems(listId, itemIds, { status: 'removed' });
  }

  function restoreItems(listId: string, itemIds: string[]): void {
    updateItems(listId, itemIds, { status: 'confirmed' });
  }

  function offerUndo(change: Omit<UndoableChange, 'id' | 'createdAtMs'>): void {
    store.setState({ undoableChange: { ...change, id: createUuid(), createdAtMs: clock.getDeviceTimeMs() } });
  }

  /**
   * Makes the list's screen scroll to `itemIds`, highlight them and show the Confirm/Undo bar. Undo also restores
   * `replacedItemIds`, which the caller has removed.
   */
  function announceAddition(listId: string, itemIds: string[], replacedItemIds: string[] = []): void {
    const rows = selectors.selectList(store.getState(), listId)?.rows ?? [];
    const addedRows = rows.filter(row => row.itemIds.some(itemId => itemIds.includes(itemId)));
    if (addedRows.length === 0) return;
    offerUndo({
      listId,
      addedItemIds: itemIds,
      removedItemIds: replacedItemIds,
      message: `${describeAddition(addedRows, itemIds)} added`,
    });
  }

  /** Removes `rows` and shows the Undo bar. */
  function removeRows(listId: string, rows: ListRow[], message = `${describeRows(rows)} removed`): void {
    const itemIds = rows.flatMap(row => row.itemIds);
    removeItems(listId, itemIds);
    offerUndo({ listId, addedItemIds: [], removedItemIds: itemIds, message });
  }

  function confirmChange(change: UndoableChange): void {
    if (store.getState().undoableChange === change) store.setState({ undoableChange: null });
  }

  function undoChange(change: UndoableChange): void {
    removeItems(change.listId, change.addedItemIds);
    restoreItems(change.listId, change.removedItemIds);
    confirmChange(change);
  }

  return {
    addItems,
    announceAddition,
    confirmChange,
    keepRowAnyway,
    removeItems,
    removeRows,
    restoreItems,
    undoChange,
    updateItems,
    updateRow,
  };
}

export type ItemActions = ReturnType<typeof createItemActions>;

function describeRows(rows: ListRow[]): string {
  return rows.length === 1 && rows[0] ? capitalize(rows[0].name) : `${rows.length} items`;
}

/** Counts as Parse review's button does: each item, although several can share a row, and no pending one. */
function describeAddition(addedRows: ListRow[], itemIds: string[]): string {
  const confirmedRows = addedRows.filter(row => !row.isPending);
  if (confirmedRows.length === 0) return describeRows(addedRows);
  if (confirmedRows.length === 1) return describeRows(confirmedRows);
  const confirmedItemIds = confirmedRows.flatMap(row => row.itemIds).filter(itemId => itemIds.includes(itemId));
  return `${confirmedItemIds.length} items`;
}
