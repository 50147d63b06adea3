import { readNumber, type NumberMatch } from '../../amounts/numbers';
import { MAX_DISH_COUNT } from '../../limits';
import { hasPhraseAt, indexPhrases, skipPhrase } from '../../phrases';
import type { Token } from '../../tokens';
import type { LineState } from './line-state';
import { readPeriod } from './read-period';
import { readServings } from './read-servings';
import type { MealsSpan } from './span.types';

const EATING_PHRASES = indexPhrases(
  '(to|) eat, food, cook, cooking, feed (us|me|everyone|the family|my family|the kids)',
);
const DISH_PHRASES = indexPhrases('(different|) (things|dishes) to (cook|make|eat), times (this|a|next) week');

/** Reads "three things to cook". */
function readDishCount(tokens: readonly Token[], index: number): NumberMatch | null {
  const number = readNumber(tokens, index);
  return number && hasPhraseAt(tokens, number.end, DISH_PHRASES)
    ? { ...number, end: skipPhrase(tokens, number.end, DISH_PHRASES) }
    : null;
}

/** Reads a meal request that has no word for a meal: "feed four people for five nights". */
export function readImpliedDinners({ tokens, previousSpans }: LineState, index: number): MealsSpan | null {
  // In "curry for four for two nights" and "cat food for a week" the period belongs to the name.
  if (previousSpans.at(-1)?.kind === 'name') return null;
  const verbEnd = skipPhrase(tokens, index, EATING_PHRASES);
  const servings = readServings(tokens, verbEnd);
  const periodIndex = verbEnd + (servings?.tokens.length ?? 0);
  const count = periodIndex > index ? readPeriod(tokens, periodIndex) : readDishCount(tokens, index);
  if (!count || !Number.isInteger(count.value) || count.value < 1 || count.value > MAX_DISH_COUNT) return null;
  return {
    kind: 'meals',
    tokens: tokens.slice(index, count.end),
    meals: {
      count: count.value,
      mealType: 'dinner',
      diet: null,
      keywords: [],
      excludedFoods: [],
      servings: servings?.servings ?? null,
    },
  };
}
