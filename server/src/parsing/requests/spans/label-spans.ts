import { isValidWord } from '../../../foods/spelling';
import { isAdjective } from '../../adjectives';
import { readNumber } from '../../amounts/numbers';
import { getWord, isPunctuation, type Token } from '../../tokens';
import { AMBIGUOUS_VERBS, CONTEXT_WORDS } from '../vocabulary/fillers';
import type { NameIndex } from './find-names';
import { readAmountSpan } from './read-amount-span';
import { readDestination } from './read-destination';
import { readMarker, selectLongest } from './read-marker';
import { readMeals } from './read-meals';
import { createWordSpan, readName } from './read-name';
import { readNote } from './read-note';
import { readServings } from './read-servings';
import type { Span } from './span.types';

/** The word after one of these is a verb. */
const VERB_CONTEXT_PATTERN = /\b(i|we|you|(need|needs|want|like|have|got|going|me|you|sure|remember|forget) to)$/;

function readSymbol(tokens: readonly Token[], index: number): Span {
  const symbolTokens = tokens.slice(index, index + 1);
  const symbol = getWord(tokens, index);
  const isInsideWord = tokens[index]?.isAttached && tokens[index + 1]?.isAttached && /[-#@_]/.test(symbol);
  const isGradeSign = symbol === '#' && tokens[index + 1]?.kind === 'number';
  if (symbolTokens.every(isPunctuation) && !isInsideWord && !isGradeSign) {
    return { kind: /["“”*_~]/.test(symbol) ? 'hesitation' : 'separator', tokens: symbolTokens };
  }
  return symbol === '+' || (!tokens[index]?.isAttached && !isGradeSign)
    ? { kind: 'separator', tokens: symbolTokens }
    : createWordSpan(symbolTokens);
}

function startsName(tokens: readonly Token[], index: number, names: NameIndex): boolean {
  const word = getWord(tokens, index);
  return (
    names.foods.has(index) || (tokens[index]?.kind === 'word' && !readMarker(tokens, index) && !CONTEXT_WORDS.has(word))
  );
}

function isVerb(tokens: readonly Token[], index: number, names: NameIndex, previousSpans: readonly Span[]): boolean {
  const word = getWord(tokens, index);
  if (AMBIGUOUS_VERBS.has(word) && (names.foods.get(index)?.tokens.length ?? 1) === 1) {
    const isClauseStart = !['name', 'amount', 'shop'].includes(previousSpans.at(-1)?.kind ?? '');
    return isClauseStart && /^(?!and$|to$|is$)[\p{L}\d]/u.test(getWord(tokens, index + 1));
  }
  const precedingText = `${getWord(tokens, index - 2)} ${getWord(tokens, index - 1)}`;
  const isUnknownWord =
    !names.foods.has(index) && !names.dishes.has(index) && !readMarker(tokens, index) && !readNumber(tokens, index);
  return VERB_CONTEXT_PATTERN.test(precedingText) && isUnknownWord && !isAdjective(word) && isValidWord(word);
}

/** Reads a token that no reader claims. It is part of a name unless its context shows otherwise. */
function readUnknownToken(
  tokens: readonly Token[],
  index: number,
  names: NameIndex,
  previousSpans: readonly Span[],
): Span {
  if (tokens[index]?.kind === 'symbol') return readSymbol(tokens, index);
  const wordTokens = tokens.slice(index, index + 1);
  const word = getWord(tokens, index);
  if (['cooking', 'baking'].includes(word) && names.dishes.has(index + 1)) return { kind: 'cook', tokens: wordTokens };
  const previousKind = previousSpans.at(-1)?.kind ?? 'separator';
  const isAlone = previousKind === 'separator' && (tokens[index + 1]?.kind ?? 'symbol') === 'symbol';
  const isPartOfName = ['name', 'amount'].includes(previousKind) || isAlone || startsName(tokens, index + 1, names);
  return CONTEXT_WORDS.has(word) && !isPartOfName ? { kind: 'filler', tokens: wordTokens } : createWordSpan(wordTokens);
}

function readSpan(tokens: readonly Token[], index: number, names: NameIndex, previousSpans: readonly Span[]): Span {
  if (isVerb(tokens, index, names, previousSpans)) return { kind: 'shop', tokens: tokens.slice(index, index + 1) };
  const name = readName(tokens, index, names, previousSpans);
  // A brand such as Always or Finish is a name only where no request continues after it.
  const isBrandInDoubt = name?.isBrand && readMarker(tokens, index + 1)?.kind.match(/shop|filler/);
  const previousSpan = previousSpans.at(-1);
  const followsModifier =
    previousSpan?.kind === 'name' && !previousSpan.food && isAdjective(getWord(previousSpan.tokens, 0));
  const meals = followsModifier ? null : readMeals(tokens, index);
  return (
    selectLongest([
      readServings(tokens, index),
      meals,
      readDestination(tokens, index),
      isBrandInDoubt ? null : name,
      readAmountSpan(tokens, index, names, previousSpans),
      readMarker(tokens, index),
      readNote(tokens, index, names, previousSpans),
      name,
    ]) ?? readUnknownToken(tokens, index, names, previousSpans)
  );
}

/** Divides the tokens of one line into labelled spans, taking the longest reading at each position. */
export function labelSpans(tokens: readonly Token[], names: NameIndex): Span[] {
  const spans: Span[] = [];
  for (let index = 0; index < tokens.length;) {
    const span = readSpan(tokens, index, names, spans);
    spans.push(span);
    index += span.tokens.length;
  }
  return spans;
}
