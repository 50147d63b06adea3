import { isValidWord } from '../../../foods/spelling';
import { isAdjective } from '../../adjectives';
import { readNumber } from '../../amounts/numbers';
import { createWordSet } from '../../phrases';
import { getWord, isPunctuation, joinTokens } from '../../tokens';
import { isPlural } from '../plurals';
import { AMBIGUOUS_VERBS, CONTEXT_WORDS } from '../vocabulary/fillers';
import { isAbbreviationPeriod } from './find-names';
import type { LineState } from './line-state';
import { readMarker } from './read-marker';
import { createWordSpan } from './read-name';
import type { Span } from './span.types';

/** The word after one of these is a verb. */
const VERB_CONTEXT_PATTERN =
  /\b(i|we|you|should|must|ill|(need|needs|want|like|have|got|going|me|you|sure|remember|forget) to)$/;
const CONTRACTION_PATTERN = /(['’](ll|d|ve|re)|n['’]t)$/i;
const REQUESTING_VERBS = createWordSet('asked wants wanted says said');
const BE_FORMS = createWordSet('im am are were is been');
/** The word before one of these is a verb: "fix that", "sort out". */
const OBJECT_WORDS = createWordSet('it that them me us out up down');

function isUnknownWord({ tokens, names }: LineState, index: number): boolean {
  const isKnown =
    names.foods.has(index) || names.dishes.has(index) || readMarker(tokens, index) || readNumber(tokens, index);
  return tokens[index]?.kind === 'word' && !isKnown && !isAdjective(getWord(tokens, index));
}

/** Tells from the neighbouring words whether the token at `index` is a verb that the vocabulary does not settle. */
export function isVerb(line: LineState, index: number): boolean {
  const { tokens, names, previousSpans } = line;
  const [word, previousWord, nextWord] = [
    getWord(tokens, index),
    getWord(tokens, index - 1),
    getWord(tokens, index + 1),
  ];
  const isClauseStart = !['name', 'amount', 'shop'].includes(previousSpans.at(-1)?.kind ?? '');
  if (AMBIGUOUS_VERBS.has(word)) {
    const readings = [names.foods.get(index), names.dishes.get(index)?.span, readMarker(tokens, index)];
    const startsPhrase = readings.some(span => span && span.tokens.length > 1);
    return isClauseStart && !startsPhrase && /^(?!and$|to$|is$)[\p{L}\d]/u.test(nextWord);
  }
  const hasVerbContext =
    VERB_CONTEXT_PATTERN.test(`${getWord(tokens, index - 2)} ${previousWord}`) ||
    (BE_FORMS.has(previousWord) && word.endsWith('ing')) ||
    (isClauseStart && OBJECT_WORDS.has(nextWord) && !isPlural(tokens[index]));
  return hasVerbContext && isUnknownWord(line, index) && isValidWord(word);
}

function readSymbol({ tokens }: LineState, index: number): Span {
  const symbolTokens = tokens.slice(index, index + 1);
  const symbol = getWord(tokens, index);
  const [isAttached, isNextAttached] = [tokens[index]?.isAttached, tokens[index + 1]?.isAttached];
  const isPartOfName =
    (isAttached && isNextAttached && '-#@_'.includes(symbol)) ||
    (isAttached && symbol !== '+' && !symbolTokens.every(isPunctuation)) ||
    (symbol === '#' && tokens[index + 1]?.kind === 'number') ||
    isAbbreviationPeriod(tokens, index);
  if (isPartOfName) return createWordSpan(symbolTokens);
  return { kind: /["“”'‘*_~]/.test(symbol) ? 'hesitation' : 'separator', tokens: symbolTokens };
}

function startsName({ tokens, names }: LineState, index: number): boolean {
  const isOtherWord =
    tokens[index]?.kind === 'word' && !readMarker(tokens, index) && !CONTEXT_WORDS.has(getWord(tokens, index));
  return names.foods.has(index) || isOtherWord;
}

/** "Sarah asked for" and "Ben needs jam" name a person, but "twine needs to go on the list" does not. */
function isPerson({ tokens, names }: LineState, index: number): boolean {
  const verb = getWord(tokens, index + 1);
  const hasObject = names.foods.has(index + 2) || ['a', 'some', 'more', 'new'].includes(getWord(tokens, index + 2));
  return REQUESTING_VERBS.has(verb) || (verb === 'needs' && hasObject);
}

/** Reads a token that no other reader claims. It is part of a name unless its context shows otherwise. */
export function readUnknown(line: LineState, index: number): Span {
  const { tokens, names, previousSpans } = line;
  if (tokens[index]?.kind === 'symbol') return readSymbol(line, index);
  const wordTokens = tokens.slice(index, index + 1);
  const word = getWord(tokens, index);
  if (['cooking', 'baking'].includes(word) && names.dishes.has(index + 1)) return { kind: 'cook', tokens: wordTokens };
  if (CONTRACTION_PATTERN.test(joinTokens(wordTokens))) return { kind: 'filler', tokens: wordTokens };
  if (isPerson(line, index)) return { kind: 'filler', tokens: wordTokens };
  const previousKind = previousSpans.at(-1)?.kind ?? 'separator';
  const isAlone = previousKind === 'separator' && (tokens[index + 1]?.kind ?? 'symbol') === 'symbol';
  const isPartOfName = ['name', 'amount'].includes(previousKind) || isAlone || startsName(line, index + 1);
  return CONTEXT_WORDS.has(word) && !isPartOfName ? { kind: 'filler', tokens: wordTokens } : createWordSpan(wordTokens);
}
