import { isValidWord } from '../../../foods/spelling';
import { isAdjective } from '../../adjectives';
import { isPlural } from '../plurals';
import { isKnownName } from './compound-names';
import type { Span } from './span.types';

function isOrdinaryWord(span: Span): boolean {
  const [token, nextToken] = span.tokens;
  if (span.kind !== 'name' || isKnownName(span) || !token || nextToken) return false;
  return isValidWord(token.word) && !isPlural(token) && !isAdjective(token.word);
}

/** Tells whether the nearest span in `direction` that is not a filler makes the word at `index` something to buy. */
function isRequested(spans: readonly Span[], index: number, direction: 1 | -1): boolean {
  const neighbours = [1, 2, 3].map(distance => spans[index + distance * direction]);
  const [first, second] = neighbours.filter(span => span?.kind !== 'filler' || direction === 1);
  if (first?.kind === 'and' || first?.kind === 'separator') return second?.kind === 'name' || (direction === -1 && first.kind === 'and');
  const isArticle = first?.kind === 'amount' && /^an?$/.test(first.tokens.map(({ word }) => word).join(' '));
  if (isArticle && direction === -1) return isRequested(spans, index - 1, -1);
  return first?.kind === 'amount' || (direction === -1 && (first?.kind === 'shop' || first?.kind === 'cook'));
}

/**
 * In a sentence that puts a known food on a list, a lone dictionary word that no verb, amount or list position asks
 * for is conversation: "pal" in "be a pal and put beer on the list".
 */
export function dropAsides(spans: readonly Span[]): Span[] {
  const isCommand = spans.some(({ kind }) => kind === 'destination') && spans.some(span => span.kind === 'name' && span.food);
  return spans.map((span, index) => {
    const isAside = isCommand && isOrdinaryWord(span) && !isRequested(spans, index, -1) && !isRequested(spans, index, 1);
    return isAside ? { kind: 'filler', tokens: span.tokens } : span;
  });
}
