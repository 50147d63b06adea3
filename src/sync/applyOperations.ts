import { createLocalItem, replayItemEntry } from './replayItem';
import type { ItemEntry, ListEntry, LocalItem, LocalList, StoredList } from './types';

function applyListEntry(list: LocalList | undefined, entry: ListEntry, userId: string): LocalList | undefined {
  switch (entry.type) {
    case 'createList':
      return (
        list ?? {
          id: entry.listId,
          name: entry.name,
          ownerId: userId,
          isPrivate: entry.isPrivate,
          isReadOnly: false,
          branches: [],
          hasOwnBranches: false,
          cheapestTotal: null,
          version: 0,
          updatedAt: entry.updatedAt,
          items: [],
        }
      );
    case 'updateList':
      return list && { ...list, ...entry.changes };
    case 'deleteList':
      return undefined;
  }
}

/** Returns the id of the unchecked row that the server will probably add `newItem` to. */
function estimateRowId(newItem: LocalItem, items: Iterable<LocalItem>): string {
  const name = newItem.name.toLowerCase();
  for (const item of items) {
    const isSameFood = item.mergeKey === newItem.mergeKey || item.name.toLowerCase() === name;
    if (isSameFood && !item.checked && item.status !== 'removed') return item.rowId;
  }
  return newItem.id;
}

function applyItemEntries(storedItems: LocalItem[], entries: ItemEntry[], userId: string): LocalItem[] {
  const itemsById = new Map(storedItems.map(item => [item.id, item]));
  let lastPosition = Math.max(0, ...storedItems.map(item => item.position));
  for (const entry of entries) {
    let item = itemsById.get(entry.itemId);
    if (!item && entry.fields.text !== undefined) {
      lastPosition += 1;
      item = createLocalItem(entry, entry.fields.text, userId, lastPosition);
      item.rowId = estimateRowId(item, itemsById.values());
    }
    if (item) itemsById.set(item.id, replayItemEntry(item, entry));
  }
  return [...itemsById.values()];
}

/**
 * Returns what the screen shows: the last server state of one list with its unacknowledged `entries` replayed over
 * it. Nothing is ever rolled back; an entry stops applying when it leaves the outbox. Undefined means no such list.
 */
export function applyOperations(
  storedList: StoredList | undefined,
  entries: (ItemEntry | ListEntry)[],
  userId: string,
): LocalList | undefined {
  const list = entries
    .filter(entry => entry.type !== 'editItem')
    .reduce<LocalList | undefined>((result, entry) => applyListEntry(result, entry, userId), storedList);
  const itemEntries = entries.filter(entry => entry.type === 'editItem');
  if (!list || itemEntries.length === 0) return list;
  return { ...list, items: applyItemEntries(list.items, itemEntries, userId) };
}
