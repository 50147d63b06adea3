import { findFoodMentions } from '../foods/lexicon';
import { getCanonicalWord, splitWords } from '../foods/text';
import type { FoodProperty } from './avoidance.types';
import { ABSENT_PROPERTIES_BY_MODIFIER, PROPERTIES_BY_TERM } from './property-terms';
import { findRangeClaims } from './range-claims';

/** A statement that something is absent. It covers the words from `start` up to but excluding `end`. */
export interface Claim {
  start: number;
  end: number;
  absentProperties: readonly FoodProperty[];
  absentFoodId?: string;
}

export interface ClaimedText {
  /** The canonical words, with an empty string for each punctuation mark and each word of a claim. */
  words: string[];
  claims: Claim[];
}

const PUNCTUATION = /[,;:()[\]/|+\n]|\s[-–—]\s/;
const NEGATIONS = new Set(['no', 'non', 'without']);
const CONJUNCTIONS = new Set(['and', 'or']);

/** Before these words "free" is not a claim about the preceding word: "egg free range", "milk free from lactose". */
const WORDS_AFTER_UNRELATED_FREE = new Set(['range', 'run', 'farmed', 'from', 'of', 'delivery']);

/** These terms never name the product itself, so they join a claim without a conjunction: "gluten, dairy free". */
const ABSTRACT_TERMS = new Set(['gluten', 'dairy', 'lactose']);

/** "Egg and dairy free" is one claim, but "milk and dairy free cheese" and "eggs and dairy free cheese" are not. */
const CONJOINABLE_TERMS = new Set([...ABSTRACT_TERMS, 'wheat', 'nut', 'peanut', 'egg', 'soy', 'soya', 'sesame']);

function getTermProperties(words: readonly string[]): readonly FoodProperty[] {
  return PROPERTIES_BY_TERM.get(words.join(' ')) ?? [];
}

function findSubjectStart(typedWords: readonly string[], index: number): number {
  const [secondLast = '', last = ''] = [typedWords[index - 2], typedWords[index - 1]];
  if (last === 'tree' || ABSTRACT_TERMS.has(last)) return findSubjectStart(typedWords, index - 1);
  const isListed = CONJUNCTIONS.has(last) ? CONJOINABLE_TERMS.has(secondLast) : !last && ABSTRACT_TERMS.has(secondLast);
  return isListed ? findSubjectStart(typedWords, index - 2) : index;
}

function listSubjectProperties(subjectWords: readonly string[]): FoodProperty[] {
  return subjectWords.flatMap((word, index) =>
    getTermProperties(subjectWords[index - 1] === 'tree' ? ['tree', word] : [word]),
  );
}

/** Reads "gluten free" or "egg and dairy free" ending at `index`. A plural is the product: "peanuts free of salt". */
function findSuffixClaim(words: readonly string[], typedWords: readonly string[], index: number): Claim | null {
  const subject = words[index - 1] ?? '';
  if (words[index] !== 'free' || WORDS_AFTER_UNRELATED_FREE.has(words[index + 1] ?? '')) return null;
  if (!subject || typedWords[index - 1] === `${subject}s`) return null;
  const start = PROPERTIES_BY_TERM.has(subject) ? findSubjectStart(typedWords, index - 1) : index - 1;
  return { start, end: index + 1, absentProperties: listSubjectProperties(words.slice(start, index)) };
}

/** Reads "free from gluten and dairy" or "non dairy" at `start`. "Free from milk chocolate" is a range name. */
function findPrefixClaim(words: readonly string[], start: number): Claim | null {
  const isFreeFrom = words[start] === 'free' && ['from', 'of'].includes(words[start + 1] ?? '');
  if (!isFreeFrom && !NEGATIONS.has(words[start] ?? '')) return null;
  const subjectStart = start + (isFreeFrom ? 2 : 1);
  const subject = words[subjectStart] ?? '';
  const isFinalTerm = isFreeFrom && PROPERTIES_BY_TERM.has(subject) && !words[subjectStart + 1];
  if (!ABSTRACT_TERMS.has(subject) && !isFinalTerm) return null;
  let end = subjectStart + 1;
  while (CONJUNCTIONS.has(words[end] ?? '') && ABSTRACT_TERMS.has(words[end + 1] ?? '')) end += 2;
  return { start, end, absentProperties: listSubjectProperties(words.slice(subjectStart, end)) };
}

function findModifierClaim(words: readonly string[], start: number): Claim | null {
  if (['non', 'not'].includes(words[start - 1] ?? '')) return null;
  const phraseProperties = ABSENT_PROPERTIES_BY_MODIFIER.get(`${words[start]} ${words[start + 1]}`);
  if (phraseProperties) return { start, end: start + 2, absentProperties: phraseProperties };
  const wordProperties = ABSENT_PROPERTIES_BY_MODIFIER.get(words[start] ?? '');
  return wordProperties ? { start, end: start + 1, absentProperties: wordProperties } : null;
}

/** Reads "without mushrooms" and "no nuts". When every food is negated, as in "no milk left", they are the request. */
function findNegatedFoods(words: readonly string[]): Claim[] {
  if (!words.some(word => NEGATIONS.has(word))) return [];
  const mentions = findFoodMentions(words);
  const negatedMentions = mentions.filter(({ start }) => NEGATIONS.has(words[start - 1] ?? ''));
  if (negatedMentions.length === mentions.length) return [];
  return negatedMentions.map(({ food, start, end }) => ({
    start: start - 1,
    end,
    absentProperties: getTermProperties(words.slice(start, end)),
    absentFoodId: food.id,
  }));
}

/** Returns the words of `text` as typed, with an empty string for each punctuation mark. */
export function splitTypedWords(text: string): string[] {
  return text.split(PUNCTUATION).flatMap(segment => [...splitWords(segment), '']);
}

/** Tokenizes `text` and finds its free-from claims ("gluten free", "without nuts") and diet modifiers ("vegan"). */
export function findClaims(text: string): ClaimedText {
  const typedWords = splitTypedWords(text);
  const words = typedWords.map(getCanonicalWord);
  const claims = [
    ...words.flatMap(
      (_, index) =>
        findModifierClaim(words, index) ??
        findPrefixClaim(words, index) ??
        findSuffixClaim(words, typedWords, index) ??
        [],
    ),
    ...findNegatedFoods(words),
    ...findRangeClaims(words),
  ];
  claims.forEach(({ start, end }) => words.fill('', start, end));
  return { words, claims };
}
