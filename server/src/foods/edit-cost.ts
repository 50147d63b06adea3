import { distance } from 'fastest-levenshtein';

/** A doubled or undoubled letter, two transposed ones or an omitted vowel: "brocolli", "mlik", "juce". */
const MINOR_EDIT_COST = 0.5;
/** The surcharge for replacing a letter with one that neither sounds like it nor is beside it on a keyboard. */
const UNLIKELY_SUBSTITUTION_COST = 1;

const VOWELS = /[aeiou]/g;
const SIMILAR_LETTER_GROUPS = ['aeiouy', 'ckq', 'csz', 'gj', 'fv', 'mn', 'dt'];
const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

/** The highest accepted cost for each minimum word length. Short words have many valid neighbours. */
const MAX_COSTS = [
  { minLength: 8, maxCost: 2 },
  { minLength: 6, maxCost: 1.5 },
  { minLength: 5, maxCost: 1 },
];

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function areSimilarLetters(a: string, b: string): boolean {
  return (
    SIMILAR_LETTER_GROUPS.some(group => group.includes(a) && group.includes(b)) ||
    KEYBOARD_ROWS.some(row => row.includes(a + b) || row.includes(b + a))
  );
}

function getDirectCost(word: string, candidate: string): number {
  if (word === candidate) return 0;
  const editCount = distance(word, candidate);
  const hasSameConsonants = word.replace(VOWELS, '') === candidate.replace(VOWELS, '');
  if (hasSameConsonants && editCount === 1 && word.length < candidate.length) return MINOR_EDIT_COST;
  if (word.length !== candidate.length) return editCount;
  const index = [...word].findIndex((letter, letterIndex) => letter !== candidate[letterIndex]);
  const transposedWord = word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
  if (transposedWord === candidate) return MINOR_EDIT_COST;
  if (hasSameConsonants && editCount === 2) return 1 + MINOR_EDIT_COST;
  const isLikely = areSimilarLetters(word.charAt(index), candidate.charAt(index));
  return editCount + (isLikely ? 0 : UNLIKELY_SUBSTITUTION_COST);
}

/** Returns the edit distance from `word` to `candidate`, weighted by how often people make each kind of error. */
export function getEditCost(word: string, candidate: string): number {
  const collapsedCost = getDirectCost(collapseDoubleLetters(word), collapseDoubleLetters(candidate));
  return Math.min(getDirectCost(word, candidate), collapsedCost + MINOR_EDIT_COST);
}

/** Returns one bit for each consonant that occurs in `word`. */
export function getConsonantMask(word: string): number {
  return [...word.replace(VOWELS, '')].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) % 32)), 0);
}

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** Returns a lower bound of `getEditCost`: each consonant that only one of the words has takes a full edit. */
export function getMinEditCost(consonantMask: number, candidateMask: number): number {
  return Math.max(countBits(consonantMask & ~candidateMask), countBits(candidateMask & ~consonantMask));
}

export function getMaxEditCost(word: string, candidate: string): number {
  const length = Math.min(word.length, candidate.length);
  return MAX_COSTS.find(({ minLength }) => length >= minLength)?.maxCost ?? MINOR_EDIT_COST;
}
