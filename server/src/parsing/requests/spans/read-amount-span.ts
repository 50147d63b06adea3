import { isGradeNumber } from '../../amounts/name-numbers';
import { readNumber } from '../../amounts/numbers';
import { readAmount } from '../../amounts/read-amount';
import { indexPhrases, skipPhrase } from '../../phrases';
import { getWord, type Token } from '../../tokens';
import type { NameIndex } from './find-names';
import { readMarker } from './read-marker';
import type { AmountSpan, Span } from './span.types';

const MULTIPLIER_PHRASES = indexPhrases('x, ×, *, times, (qty|quantity) (:|)');
const SUFFIX_PHRASES = indexPhrases('more (of|), (of|) (the|those|these|that|them)');

/** In "six rolls and ham" the unit word is the item. In "toilet paper 6 rolls" it is not. */
function isUnitTheItem(
  tokens: readonly Token[],
  end: number,
  names: NameIndex,
  previousSpans: readonly Span[],
): boolean {
  const isNameNext = names.foods.has(end) || (tokens[end]?.kind === 'word' && !readMarker(tokens, end));
  const previousSpan = previousSpans.slice(-2).findLast(span => !/^[-–:(]$/.test(getWord(span.tokens, 0)));
  return names.foods.has(end - 1) && !isNameNext && previousSpan?.kind !== 'name';
}

export function readAmountSpan(
  tokens: readonly Token[],
  index: number,
  names: NameIndex,
  previousSpans: readonly Span[],
): AmountSpan | null {
  const start = skipPhrase(tokens, index, MULTIPLIER_PHRASES);
  const isGrade = previousSpans.at(-1)?.kind === 'name' && isGradeNumber(tokens, index);
  const amount = isGrade ? null : readAmount(tokens, start);
  if (!amount) return null;
  const count =
    amount.unit && isUnitTheItem(tokens, amount.end, names, previousSpans) ? readNumber(tokens, start) : null;
  if (count)
    return {
      kind: 'amount',
      tokens: tokens.slice(index, count.end),
      amount: { ...amount, quantity: count.value, unit: null },
    };
  return { kind: 'amount', tokens: tokens.slice(index, skipPhrase(tokens, amount.end, SUFFIX_PHRASES)), amount };
}
