import { isAdjective } from '../../adjectives';
import { hasPhraseAt, indexPhrases, skipPhrase } from '../../phrases';
import { getWord, type Token } from '../../tokens';
import { isPlural } from '../plurals';
import { NAME_PHRASES } from '../vocabulary/names';
import type { NameIndex } from './find-names';
import { readServings } from './read-servings';
import type { NameSpan, Span } from './span.types';

const MEALTIME_PHRASES = indexPhrases('for (dinner|tea|supper), tonight');
const URL_PREFIX_PATTERN = /^(https?|www)$/;

export function createWordSpan(tokens: Token[]): NameSpan {
  return { kind: 'name', tokens, food: null, isBrand: false, isDish: false };
}

/** Tells whether the tokens from `start` to `end` are also a run of separate foods: "bacon and eggs", "chicken rice". */
function isListOfFoods(tokens: readonly Token[], start: number, end: number, names: NameIndex): boolean {
  let index = start;
  while (index < end) {
    const length = ['and', '&'].includes(getWord(tokens, index)) ? 1 : names.foods.get(index)?.tokens.length;
    if (!length) return false;
    index += length;
  }
  return true;
}

function followsCookVerb(previousSpans: readonly Span[]): boolean {
  const isSkipped = ({ kind, tokens }: Span) =>
    ['filler', 'amount', 'hesitation'].includes(kind) || isAdjective(getWord(tokens, 0));
  const kind = previousSpans.slice(-4).findLast(span => !isSkipped(span))?.kind;
  return kind === 'cook' || kind === 'include';
}

function readFoodOrDish(
  tokens: readonly Token[],
  index: number,
  names: NameIndex,
  previousSpans: readonly Span[],
): NameSpan | null {
  const food = names.foods.get(index) ?? null;
  const dish = names.dishes.get(index);
  const foodLength = food?.tokens.length ?? 0;
  if (!dish || dish.span.tokens.length < foodLength) return food;
  if (food && dish.span.tokens.length === foodLength) return { ...food, isDish: true };

  const end = index + dish.span.tokens.length;
  const isCooked =
    followsCookVerb(previousSpans) ||
    readServings(tokens, end)?.isAmbiguous === false ||
    hasPhraseAt(tokens, end, MEALTIME_PHRASES);
  const hasConjunction = dish.span.tokens.some(({ word }) => word === 'and' || word === '&');
  const isOneName = dish.isUnambiguous && !hasConjunction && !isPlural(tokens[index]);
  return isCooked || isOneName || !isListOfFoods(tokens, index, end, names) ? dish.span : food;
}

function readUrl(tokens: readonly Token[], index: number): NameSpan | null {
  if (!URL_PREFIX_PATTERN.test(getWord(tokens, index))) return null;
  let end = index + 1;
  while (tokens[end]?.isAttached) end++;
  return createWordSpan(tokens.slice(index, end));
}

/** Reads the longest known name at `index`: a food, a dish, a phrase that belongs to a name, or a URL. */
export function readName(
  tokens: readonly Token[],
  index: number,
  names: NameIndex,
  previousSpans: readonly Span[],
): NameSpan | null {
  const name = readUrl(tokens, index) ?? readFoodOrDish(tokens, index, names, previousSpans);
  const phraseEnd = skipPhrase(tokens, index, NAME_PHRASES);
  return phraseEnd - index > (name?.tokens.length ?? 0) ? createWordSpan(tokens.slice(index, phraseEnd)) : name;
}
