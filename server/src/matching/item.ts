import { LRUCache } from 'lru-cache';
import pluralize from 'pluralize';
import { correctSpelling } from '../foods/spelling';
import { splitWords } from '../foods/text';
import { isCannedByUnit } from '../foods/units';
import type { MatchRequest } from './matching.types';
import type { Need } from './purchase-quantity';
import { createQuery, extractQueryTerms, type Query } from './ranking/query';

/** The unit of a count may end the name: "3 garlic cloves". */
const TRAILING_PORTION_PATTERN = /\S (clove|stalk|sprig|rasher)s?$/i;

/** A request with everything that is derived from its text, which is the same at every branch. */
export interface Item {
  request: MatchRequest;
  /** The readings of the text: with its spelling corrected, then as written. */
  queries: Query[];
  need: Need;
}

export function isPluralName(text: string): boolean {
  const lastWord = splitWords(text).at(-1) ?? '';
  return pluralize.singular(lastWord) !== lastWord;
}

function createItemQuery(text: string, unit: string | null): Query {
  const query = createQuery(extractQueryTerms(text));
  return isCannedByUnit(query.food, unit) ? createQuery(['canned', ...query.terms]) : query;
}

/** A list's items are read once for each of its branches. */
const queriesCache = new LRUCache<string, Query[], Pick<MatchRequest, 'text' | 'unit'>>({
  max: 2000,
  memoMethod: (_key, _staleQueries, { context: { text, unit } }) =>
    [...new Set([correctSpelling(text), text])].map(reading => createItemQuery(reading, unit)),
});

export function readItem(request: MatchRequest): Item {
  const { text, quantity, containerSize, includesDefaultAmount } = request;
  const unit = request.unit ?? (quantity ? (TRAILING_PORTION_PATTERN.exec(text)?.[1]?.toLowerCase() ?? null) : null);
  const queries = queriesCache.memo(JSON.stringify([text, unit]), { context: { text, unit } });
  const amount = quantity === null && unit === null ? null : { quantity: quantity ?? 1, unit };
  const food = queries[0]?.food ?? null;
  return {
    request,
    queries,
    need: { amount, food, isPlural: isPluralName(text), containerSize, includesDefaultAmount },
  };
}
