import { replaceEqualDeep } from '@tanstack/react-query';
import type { ListDeltaDto, ListItemDto } from '../services/generated';
import type { ListFields, StoredList } from './types';

export function pickListFields(list: ListFields): ListFields {
  const { id, name, ownerId, isPrivate, isReadOnly, branches, hasOwnBranches, cheapestTotal, version, updatedAt } =
    list;
  return { id, name, ownerId, isPrivate, isReadOnly, branches, hasOwnBranches, cheapestTotal, version, updatedAt };
}

/** Returns whether changes between `storedList` and the start of `delta` are missing. */
export function hasVersionGap(storedList: StoredList | undefined, delta: ListDeltaDto): boolean {
  return delta.sinceVersion > (storedList?.version ?? 0);
}

function mergeItems(storedItems: ListItemDto[], receivedItems: ListItemDto[]): ListItemDto[] {
  const itemsById = new Map(storedItems.map(item => [item.id, item]));
  for (const item of receivedItems) {
    if (item.version > (itemsById.get(item.id)?.version ?? -1)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** A whole list omits removed items, so a stored item that it should contain but lacks has been removed. */
function dropOmittedItems(storedItems: ListItemDto[], wholeList: ListDeltaDto): ListItemDto[] {
  const receivedIds = new Set(wholeList.items.map(item => item.id));
  return storedItems.filter(
    item => receivedIds.has(item.id) || item.status === 'removed' || item.version > wholeList.version,
  );
}

/**
 * Returns `storedList` with `delta` applied, for deltas that arrive in any order and any number of times.
 * After a gap it takes the items but keeps its version, so that the next fetch covers the gap.
 */
export function mergeDelta(storedList: StoredList | undefined, delta: ListDeltaDto): StoredList | undefined {
  if (hasVersionGap(storedList, delta)) {
    return storedList && { ...storedList, items: mergeItems(storedList.items, delta.items) };
  }
  if (storedList && delta.version < storedList.version) return storedList;
  const storedItems = storedList?.items ?? [];
  const retainedItems = delta.sinceVersion === 0 ? dropOmittedItems(storedItems, delta) : storedItems;
  // A repeated delta returns `storedList` itself, so that it is not written to storage again.
  return replaceEqualDeep(storedList, { ...pickListFields(delta), items: mergeItems(retainedItems, delta.items) });
}
