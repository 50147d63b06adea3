import type { TextReviewParams } from '../navigation/types';
import type { ShortcutRequest } from '../platform/homeScreen';
import type { ParsedItemDto, ParseResultDto } from '../services/generated';
import type { ListView } from '../sync/types';
import { splitWords } from './foodLookup';
import { findDirectItem, findOnlyItem, isEmptyResult } from './parsedItems';

export interface ParsedShortcutRequest extends ShortcutRequest {
  /** Null without consent, offline or after a failed parse. */
  result: ParseResultDto | null;
}

type ShortcutAction =
  { type: 'addPlainItems' } | { type: 'addItem'; item: ParsedItemDto } | { type: 'review'; result: ParseResultDto };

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
 * Applies the rules of typed text, except that one avoided item is added without review, so that it is pending, and
 * that text with nothing recognized is kept as plain items.
 */
export function getShortcutAction(result: ParseResultDto | null): ShortcutAction {
  if (!result || isEmptyResult(result)) return { type: 'addPlainItems' };
  const item = findOnlyItem(result);
  const skipsReview = item && (item.conflicts.length > 0 || findDirectItem(result));
  return skipsReview ? { type: 'addItem', item } : { type: 'review', result };
}

export function combineReviews(reviews: TextReviewParams[]): TextReviewParams {
  return {
    text: reviews.map(({ text }) => text).join(', '),
    result: {
      items: reviews.flatMap(({ result }) => result.items),
      dishes: reviews.flatMap(({ result }) => result.dishes),
      unplannedMealCount: reviews.reduce((count, { result }) => count + result.unplannedMealCount, 0),
    },
  };
}
