import type { RejectedOperationDto } from '../services/generated';
import { formatItemLabel } from '../utils/amounts';
import { groupBy } from '../utils/groupBy';
import type { ItemEntry, ListEntry, Rejection, SyncState } from './types';

export interface RejectedEntry extends Pick<RejectedOperationDto, 'message'> {
  entry: ItemEntry | ListEntry;
  isListReadOnly: boolean;
}

function getTypedTexts(entry: ItemEntry | ListEntry): string[] {
  if (entry.type !== 'editItem') return [];
  const { text, quantity, unit = null, note } = entry.fields;
  const label = text && formatItemLabel(text, quantity ? [{ quantity, unit }] : []);
  return [label, note].filter((value): value is string => Boolean(value));
}

/** Entries refused for the reason of an earlier, undismissed rejection are added to it. */
function addRejections(rejections: Rejection[], listId: string, rejectedEntries: RejectedEntry[]): Rejection[] {
  let result = rejections;
  for (const [message, group] of groupBy(rejectedEntries, rejected => rejected.message)) {
    const earlier = result.find(rejection => rejection.listId === listId && rejection.message === message);
    const texts = [...(earlier?.texts ?? []), ...group.flatMap(rejected => getTypedTexts(rejected.entry))];
    result = [...result.filter(rejection => rejection !== earlier), { id: group[0].entry.id, listId, message, texts }];
  }
  return result;
}

/**
 * Returns the state after the server refused `rejectedEntries` of the list `listId`. The user is told, except of checks
 * that a lapse refuses during a shopping session: those keep applying on this device until the session ends.
 */
export function recordRejections(state: SyncState, listId: string, rejectedEntries: RejectedEntry[]): SyncState {
  const session = state.shoppingSessions[listId];
  const retainedEntries = rejectedEntries.flatMap(({ entry, isListReadOnly }) =>
    session && isListReadOnly && entry.type === 'editItem' && entry.fields.checked !== undefined ? [entry] : [],
  );
  const retainedIds = new Set(retainedEntries.map(entry => entry.id));
  const reportedEntries = rejectedEntries.filter(({ entry }) => !retainedIds.has(entry.id));
  return {
    ...state,
    rejections: addRejections(state.rejections, listId, reportedEntries),
    shoppingSessions: {
      ...state.shoppingSessions,
      [listId]: session && { ...session, localEntries: [...session.localEntries, ...retainedEntries] },
    },
  };
}
