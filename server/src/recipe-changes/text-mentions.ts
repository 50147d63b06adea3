import { findAllFoodMentions, findFoodMentions } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import { findReferencedIngredient } from './ingredient-references';
import type { RecipeIngredient } from './recipe-content.types';

/** A food's name in a step or title. Offsets are in characters, and `endOffset` is exclusive. */
export interface TextMention {
  startOffset: number;
  endOffset: number;
  text: string;
  ingredient: RecipeIngredient | null;
}

interface WordRange {
  start: number;
  end: number;
}

const WORD = /[\p{L}\p{M}\p{N}'’]+/gu;

/** Before one of these words, a food's name is a verb: "butter the dish", "cream together". */
const WORDS_AFTER_VERB = new Set(['the', 'a', 'an', 'your', 'each', 'together']);

/** These food names are verbs unless "the" precedes them. */
const VERB_WORDS = new Set(['mash', 'toast', 'roast', 'wrap', 'spread', 'dip', 'roll', 'chop', 'slice', 'crumble']);

/** Parts of an ingredient that have no meaning once it is replaced: "egg yolks", "salmon fillets". */
const PART_WORDS = new Set(['yolk', 'white', 'fillet', 'breast', 'thigh', 'rasher']);

function overlaps(first: WordRange, second: WordRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns the candidates that do not overlap an earlier candidate, in text order. */
function selectRanges(candidates: readonly WordRange[]): WordRange[] {
  const ranges: WordRange[] = [];
  for (const candidate of candidates) {
    if (!ranges.some(range => overlaps(range, candidate))) ranges.push(candidate);
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Finds the last word of each ingredient's name, for names that the lexicon lacks ("the thighs", "the za'atar"). */
function findHeadWordRanges(words: readonly string[], ingredients: readonly RecipeIngredient[]): WordRange[] {
  const headWords = new Set(ingredients.map(({ name }) => tokenizeWords(name).at(-1)));
  return words.flatMap((word, index) => (headWords.has(word) ? [{ start: index, end: index + 1 }] : []));
}

/** Whether the words in `range` name a food here, and are not a verb ("mash") or a unit ("cloves of garlic"). */
function isFoodNoun(words: readonly string[], { start, end }: WordRange, nextWord = ''): boolean {
  const phrase = words.slice(start, end).join(' ');
  if (VERB_WORDS.has(phrase) && words[start - 1] !== 'the') return false;
  if (phrase === 'clove' && ['of', 'garlic'].includes(nextWord)) return false;
  return !WORDS_AFTER_VERB.has(nextWord);
}

function findMentions(
  text: string,
  ingredients: readonly RecipeIngredient[],
  findFoodRanges: (words: string[]) => WordRange[],
): TextMention[] {
  const tokens = [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
    word,
    start: index,
    end: index + word.length,
  }));
  const words = tokens.map(({ word }) => tokenizeWords(word).join(''));
  const isJoined = (index: number) => /^[ -]$/.test(text.slice(tokens[index - 1]?.end ?? 0, tokens[index]?.start ?? 0));
  const foodRanges = findFoodRanges(words).filter(({ start, end }) => end - start === 1 || isJoined(end - 1));
  const mentions: TextMention[] = [];
  let previousEnd = 0;
  for (let { start, end } of selectRanges([...foodRanges, ...findHeadWordRanges(words, ingredients)])) {
    if (start < previousEnd || !isFoodNoun(words, { start, end }, isJoined(end) ? words[end] : undefined)) continue;
    const ingredient = findReferencedIngredient(words.slice(start, end).join(' '), ingredients);
    const nameWords = new Set(tokenizeWords(ingredient?.name ?? '').filter(word => word !== 'and' && word !== 'of'));
    while (start > previousEnd && isJoined(start) && nameWords.has(words[start - 1] ?? '')) start--;
    while (isJoined(end) && (nameWords.has(words[end] ?? '') || PART_WORDS.has(words[end] ?? ''))) end++;
    const [startOffset, endOffset] = [tokens[start]?.start ?? 0, tokens[end - 1]?.end ?? 0];
    mentions.push({ startOffset, endOffset, text: text.slice(startOffset, endOffset), ingredient });
    previousEnd = end;
  }
  return mentions;
}

export function findStepMentions(step: string, ingredients: readonly RecipeIngredient[]): TextMention[] {
  return findMentions(step, ingredients, findFoodMentions);
}

/** A title is often a lexicon food as a whole ("chicken pie"), so only the parts that name an ingredient count. */
export function findTitleMentions(title: string, ingredients: readonly RecipeIngredient[]): TextMention[] {
  return findMentions(title, ingredients, words =>
    findAllFoodMentions(words)
      .filter(({ start, end }) => findReferencedIngredient(words.slice(start, end).join(' '), ingredients))
      .sort((first, second) => second.end - second.start - (first.end - first.start)),
  );
}
