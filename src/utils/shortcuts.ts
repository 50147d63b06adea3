import type { ParseResultDto } from '../services/generated';
import type { ListView, NewItem } from '../sync/types';
import { splitWords } from './foodLookup';
import { toNewItem } from './parsedItems';
import { createPlainItems } from './plainItems';

/** iOS identifies a list by `id`; Android's assistant passes the spoken `name`. */
export interface ListReference {
  id?: string | null;
  name?: string;
}

const FILLER_WORDS = ['my', 'our', 'the', 'list'];

function getNameKey(name: string): string {
  return splitWords(name)
    .filter(word => !FILLER_WORDS.includes(word))
    .join(' ');
}

/** Returns the referenced list if it is editable, else the first editable one of `lists`. */
export function findTargetList(lists: ListView[], { id, name = '' }: ListReference): ListView | undefined {
  const editableLists = lists.filter(list => !list.isReadOnly);
  const nameKey = getNameKey(name);
  const isReferenced = (list: ListView) => list.id === id || (nameKey !== '' && getNameKey(list.name) === nameKey);
  return editableLists.find(isReferenced) ?? editableLists[0];
}

/**
 * Returns the items for a shortcut's `text`; `result` is null without a parse. No conflict is accepted, so an avoided
 * item is pending. Text with a dish or a meal request becomes plain items, which the list offers to review.
 */
export function getShortcutItems(text: string, result: ParseResultDto | null): NewItem[] {
  const hasOnlyItems = result && result.items.length > 0 && result.dishes.length + result.unplannedMealCount === 0;
  if (hasOnlyItems) return result.items.map(toNewItem);
  return createPlainItems(text);
}
