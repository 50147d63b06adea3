import { isAdjective } from '../../adjectives';
import { hasPhraseAt, indexPhrases, skipPhrase } from '../../phrases';
import { getWord, type Token } from '../../tokens';
import { isPlural } from '../plurals';
import { NAME_PHRASES } from '../vocabulary/names';
import type { DishName } from './find-names';
import type { LineState } from './line-state';
import { readServings } from './read-servings';
import type { NameSpan, Span } from './span.types';

const MEALTIME_PHRASES = indexPhrases('for (dinner|tea|supper), tonight');
const URL_PREFIX_PATTERN = /^(https?|www)$/;
const MAX_COOK_VERB_DISTANCE = 4;

export function createWordSpan(tokens: Token[]): NameSpan {
  return { kind: 'name', tokens, food: null, isBrand: false, isDish: false };
}

function isConjunction(word: string): boolean {
  return word === 'and' || word === '&';
}

/** Tells whether the tokens from `start` to `end` are also a run of separate foods: "bacon and eggs", "chicken rice". */
function isListOfFoods({ tokens, names }: LineState, start: number, end: number): boolean {
  let index = start;
  while (index < end) {
    const length = isConjunction(getWord(tokens, index)) ? 1 : names.foods.get(index)?.tokens.length;
    if (!length) return false;
    index += length;
  }
  return true;
}

function isCooked({ tokens, previousSpans }: LineState, end: number): boolean {
  const isSkipped = (span: Span) =>
    ['filler', 'amount', 'hesitation'].includes(span.kind) || isAdjective(getWord(span.tokens, 0));
  const leadKind = previousSpans.slice(-MAX_COOK_VERB_DISTANCE).findLast(span => !isSkipped(span))?.kind;
  const hasServings = readServings(tokens, end)?.isAmbiguous === false;
  return leadKind === 'cook' || leadKind === 'include' || hasServings || hasPhraseAt(tokens, end, MEALTIME_PHRASES);
}

/** Tells whether `dish` is meant, and not the separate foods that its words also name. */
function isDishName(line: LineState, index: number, { span, isUnambiguous }: DishName): boolean {
  const end = index + span.tokens.length;
  if (isCooked(line, end) || !isListOfFoods(line, index, end)) return true;
  const previousSpan = line.previousSpans.at(-1);
  const isAmongFoods = line.names.foods.has(end) || (previousSpan?.kind === 'name' && previousSpan.food !== null);
  return (
    isUnambiguous && !isAmongFoods && !isPlural(span.tokens[0]) && !span.tokens.some(({ word }) => isConjunction(word))
  );
}

function readFoodOrDish(line: LineState, index: number): NameSpan | null {
  const food = line.names.foods.get(index) ?? null;
  const dish = line.names.dishes.get(index);
  const foodLength = food?.tokens.length ?? 0;
  if (!dish || dish.span.tokens.length < foodLength) return food;
  if (food && dish.span.tokens.length === foodLength) return { ...food, isDish: true };
  return isDishName(line, index, dish) ? dish.span : food;
}

function readUrl(tokens: readonly Token[], index: number): NameSpan | null {
  if (!URL_PREFIX_PATTERN.test(getWord(tokens, index))) return null;
  let end = index + 1;
  while (tokens[end]?.isAttached) end++;
  return createWordSpan(tokens.slice(index, end));
}

/** Reads the longest known name at `index`: a food, a dish, a phrase that belongs to a name, or a URL. */
export function readName(line: LineState, index: number): NameSpan | null {
  const { tokens } = line;
  const name = readUrl(tokens, index) ?? readFoodOrDish(line, index);
  const phraseEnd = skipPhrase(tokens, index, NAME_PHRASES);
  return phraseEnd - index > (name?.tokens.length ?? 0) ? createWordSpan(tokens.slice(index, phraseEnd)) : name;
}
