import { isGradeNumber } from '../../amounts/name-numbers';
import { readNumber } from '../../amounts/numbers';
import { readAmount } from '../../amounts/read-amount';
import { MULTIPLIER_PHRASES } from '../../amounts/split-amount';
import { indexPhrases, skipPhrase } from '../../phrases';
import { getWord } from '../../tokens';
import type { LineState } from './line-state';
import { readMarker } from './read-marker';
import type { AmountSpan } from './span.types';

const SUFFIX_PHRASES = indexPhrases('more (of|), (of|) (the|those|these|that|them)');

/** In "six rolls and ham" the unit word is the item. In "toilet paper 6 rolls" it is not. */
function isUnitTheItem({ tokens, names, previousSpans }: LineState, numberEnd: number, unitEnd: number): boolean {
  const isFood = names.foods.has(numberEnd) || names.foods.has(unitEnd - 1);
  const isNameNext = names.foods.has(unitEnd) || (tokens[unitEnd]?.kind === 'word' && !readMarker(tokens, unitEnd));
  const previousSpan = previousSpans.slice(-2).findLast(span => !/^[-–:(]$/.test(getWord(span.tokens, 0)));
  return isFood && !isNameNext && previousSpan?.kind !== 'name';
}

export function readAmountSpan(line: LineState, index: number): AmountSpan | null {
  const { tokens, previousSpans } = line;
  const start = skipPhrase(tokens, index, MULTIPLIER_PHRASES);
  const isGrade = previousSpans.at(-1)?.kind === 'name' && isGradeNumber(tokens, index);
  const isContents =
    previousSpans.at(-1)?.kind === 'amount' && getWord(tokens, index - 1) === 'of' && tokens[index]?.kind === 'number';
  const amount = isGrade || isContents ? null : readAmount(tokens, start);
  if (!amount) return null;
  const count = amount.unit && !amount.size ? readNumber(tokens, start) : null;
  if (count && isUnitTheItem(line, count.end, amount.end)) {
    return {
      kind: 'amount',
      tokens: tokens.slice(index, count.end),
      amount: { ...amount, quantity: count.value, unit: null },
    };
  }
  return { kind: 'amount', tokens: tokens.slice(index, skipPhrase(tokens, amount.end, SUFFIX_PHRASES)), amount };
}
