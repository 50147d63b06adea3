import { isAdjective } from '../../adjectives';
import { readAmount } from '../../amounts/read-amount';
import { findUnit, isContainerUnit, readUnit } from '../../amounts/unit-names';
import { createWordSet, hasPhraseAt, indexPhrases, skipPhrase, type PhraseIndex } from '../../phrases';
import { getWord, type Token } from '../../tokens';
import { isPlural } from '../plurals';
import { NOTE_PHRASES } from '../vocabulary/names';
import type { LineState } from './line-state';
import { readMarker } from './read-marker';
import { readServings } from './read-servings';
import type { Span } from './span.types';

const PURPOSE_PHRASES = indexPhrases('for, from, at');
const COOKING_PURPOSE_PHRASES = indexPhrases(`(to|so i can|so we can|so that i can|so that we can) (make|cook|bake),
  (because|since|as) (im|were|i am|we are) (making|cooking|baking)`);
const CONDITION_PHRASES = indexPhrases(
  '(only if|if|unless|as long as) (its|it is|it isnt|theyre|they are|they arent|it looks|they look) (not|) (too|very|really|)',
);
const NEED_PHRASES = indexPhrases('(i|we|ill|well) (also|) need, get, buy');
const DETERMINERS = createWordSet('the my our a an his her');
const KIND_NOUNS = createWordSet('one ones kind type sort brand');
const PREFERENCE_VERBS = createWordSet('like likes love loves prefer prefers');
const CURRENCY_SIGNS = createWordSet('$ £ €');
const MAX_BRACKET_LENGTH = 60;

function findBracketEnd(tokens: readonly Token[], index: number): number {
  if (!['(', '['].includes(getWord(tokens, index))) return index;
  const content = tokens.slice(index + 1, index + MAX_BRACKET_LENGTH);
  const length = content.findIndex(({ text }) => text === ')' || text === ']');
  const amountEnd = readAmount(content, getWord(content, 0) === 'x' ? 1 : 0)?.end;
  const isAmountOrServings = amountEnd === length || readServings(content, 0)?.tokens.length === length;
  return length < 1 || isAmountOrServings ? index : index + length + 2;
}

/** Finds the end of "for the cake", "for Sam's party" or "from Aldi". */
function findPurposeEnd({ tokens, names }: LineState, index: number, leadPhrases: PhraseIndex): number {
  const leadEnd = skipPhrase(tokens, index, leadPhrases);
  if (leadEnd === index) return index;
  const start = DETERMINERS.has(getWord(tokens, leadEnd)) ? leadEnd + 1 : leadEnd;
  let end = start;
  while (tokens[end]?.kind === 'word' && !readMarker(tokens, end) && !readAmount(tokens, end)) {
    const name = names.dishes.get(end)?.span ?? names.foods.get(end);
    const previousToken = tokens[end - 1];
    const followsModifier =
      end === start || isAdjective(previousToken?.word ?? '') || /['’]s$/.test(previousToken?.text ?? '');
    if (name && !followsModifier) return end;
    end += name?.tokens.length ?? 1;
    // A singular food before a dish describes it: "for the walnut cake".
    if (name)
      return end + (name.isDish || isPlural(name.tokens.at(-1)) ? 0 : (names.dishes.get(end)?.span.tokens.length ?? 0));
  }
  return end > start ? end : index;
}

/** Finds the end of "to make a cake" in "eggs to make a cake". With servings it is a request for the dish. */
function findCookingPurposeEnd(line: LineState, index: number): number {
  const end = findPurposeEnd(line, index, COOKING_PURPOSE_PHRASES);
  return readServings(line.tokens, end) ? index : end;
}

/** Finds the end of "the blue one", "the Greek kind" or "the big bag". */
function findKindEnd(tokens: readonly Token[], index: number): number {
  if (getWord(tokens, index) !== 'the') return index;
  const startsWithAdjective = isAdjective(getWord(tokens, index + 1));
  const isContainer =
    isContainerUnit(findUnit(getWord(tokens, index + 2)) ?? '') && getWord(tokens, index + 3) !== 'of';
  if (startsWithAdjective && isContainer) return index + 3;
  const offset = tokens
    .slice(index + 2, index + (startsWithAdjective ? 5 : 3))
    .findIndex(({ word }) => KIND_NOUNS.has(word));
  const startsAmount = getWord(tokens, index + offset + 2) === 'one' && readUnit(tokens, index + offset + 3) !== null;
  return offset === -1 || startsAmount ? index : index + offset + 3;
}

/** Finds the end of "not the peanut one". */
function findExcludedKindEnd(tokens: readonly Token[], index: number): number {
  const end = getWord(tokens, index) === 'not' ? findKindEnd(tokens, index + 1) : index;
  return end > index + 1 ? end : index;
}

/** Finds the end of "that Sam likes" or "which the kids love". */
function findPreferenceEnd(tokens: readonly Token[], index: number): number {
  if (!['that', 'which'].includes(getWord(tokens, index))) return index;
  const offset = tokens.slice(index + 2, index + 4).findIndex(({ word }) => PREFERENCE_VERBS.has(word));
  return offset === -1 ? index : index + offset + 3;
}

/** Finds the end of "if it's not too dear" or "as long as they look fresh". */
function findConditionEnd(tokens: readonly Token[], index: number): number {
  const end = skipPhrase(tokens, index, CONDITION_PHRASES);
  return end > index && tokens[end]?.kind === 'word' && !readMarker(tokens, end) ? end + 1 : index;
}

function findPriceEnd(tokens: readonly Token[], index: number): number {
  return CURRENCY_SIGNS.has(getWord(tokens, index)) && tokens[index + 1]?.kind === 'number' ? index + 2 : index;
}

/** Reads a purpose that comes before its items, and so is no item itself: "for the cake I need". */
export function readLeadingPurpose(line: LineState, index: number): Span | null {
  if (getWord(line.tokens, index) !== 'for') return null;
  const end = findPurposeEnd(line, index, PURPOSE_PHRASES);
  const isLeading = ['separator', 'and', 'filler'].includes(line.previousSpans.at(-1)?.kind ?? 'separator');
  return isLeading && end > index && hasPhraseAt(line.tokens, end, NEED_PHRASES)
    ? { kind: 'filler', tokens: line.tokens.slice(index, end) }
    : null;
}

/** Reads a remark about the previous item: brackets, a purpose, a price or a condition. */
export function readNote(line: LineState, index: number): Span | null {
  const { tokens, previousSpans } = line;
  const recentKinds = previousSpans.slice(-3).map(({ kind }) => kind);
  if (!recentKinds.includes('name')) return null;
  // In "swap the rice for couscous" the word after "for" is the new item.
  const canHavePurpose = recentKinds.at(-1) === 'name' && !recentKinds.includes('remove');
  const end = Math.max(
    findBracketEnd(tokens, index),
    canHavePurpose ? findPurposeEnd(line, index, PURPOSE_PHRASES) : index,
    findCookingPurposeEnd(line, index),
    findKindEnd(tokens, index),
    findExcludedKindEnd(tokens, index),
    findPreferenceEnd(tokens, index),
    findConditionEnd(tokens, index),
    findPriceEnd(tokens, index),
    skipPhrase(tokens, index, NOTE_PHRASES),
  );
  return end > index ? { kind: 'note', tokens: tokens.slice(index, end) } : null;
}
