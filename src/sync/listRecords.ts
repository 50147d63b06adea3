import type { ListItemDto } from '../services/generated';
import { groupBy } from '../utils/groupBy';
import { pickListFields } from './mergeDelta';
import type { ListFields, StoredList } from './types';

export const LIST_KEY_PREFIX = 'list/';
/** Android cannot read a stored value above 2 MB, which a long list exceeds. An edit also rewrites only its own chunk. */
const CHUNK_SIZE = 50;

export type ListRecord = ListFields | ListItemDto[];

/**
 * Returns the storage keys and values of `list` in the order for writing them. The list's fields come last, so that its
 * stored version is never ahead of its stored items.
 */
export function splitIntoRecords(list: StoredList): [string, ListRecord][] {
  const listKey = LIST_KEY_PREFIX + list.id;
  const chunks = groupBy(list.items, item => `${listKey}/${Math.floor(item.position / CHUNK_SIZE)}`);
  return [...chunks, [listKey, pickListFields(list)]];
}

/** Returns the lists in `records`, where null marks an unreadable record. A list that has one is left out. */
export function joinRecords(records: Map<string, ListRecord | null>): StoredList[] {
  return [...records].flatMap(([listKey, fields]) => {
    if (!fields || Array.isArray(fields)) return [];
    const chunks = [...records].filter(([key]) => key.startsWith(`${listKey}/`)).map(([, chunk]) => chunk);
    return chunks.every(chunk => Array.isArray(chunk)) ? [{ ...fields, items: chunks.flat() }] : [];
  });
}
