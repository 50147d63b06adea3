import pluralize from 'pluralize';
import { correctSpelling } from '../foods/spelling';
import { splitWords } from '../foods/text';
import type { MatchRequest } from './matching.types';
import type { Need } from './purchase-quantity';
import { createQuery, extractQueryTerms, type Query } from './ranking/query';

/** A request with everything that is derived from its text, which is the same at every branch. */
export interface Item {
  request: MatchRequest;
  /** The readings of the text: with its spelling corrected, then as written. */
  queries: Query[];
  need: Need;
}

function isPluralName(text: string): boolean {
  const lastWord = splitWords(text).at(-1) ?? '';
  return pluralize.singular(lastWord) !== lastWord;
}

export function readItem(request: MatchRequest): Item {
  const { text, quantity, unit } = request;
  const queries = [...new Set([correctSpelling(text), text])].map(reading => createQuery(extractQueryTerms(reading)));
  const amount = quantity === null && unit === null ? null : { quantity: quantity ?? 1, unit };
  return { request, queries, need: { amount, food: queries[0]?.food ?? null, isPlural: isPluralName(text) } };
}
