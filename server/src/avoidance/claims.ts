import type { FoodProperty } from './avoidance.types';
import { PROPERTIES_BY_DIET, PROPERTIES_BY_TERM } from './property-terms';

export interface Claims {
  /** The properties that the text says are absent. */
  absentProperties: FoodProperty[];
  /** The words of the text, with an empty string in place of each word that names something absent. */
  remainingWords: string[];
}

const { vegan, vegetarian } = PROPERTIES_BY_DIET;

const ABSENT_PROPERTIES_BY_MODIFIER = new Map(
  Object.entries({
    vegan,
    'plant based': vegan,
    vegetarian,
    meatless: vegetarian,
    meatfree: vegetarian,
    'meat free': vegetarian,
    gf: PROPERTIES_BY_DIET['gluten-free'],
    glutenfree: PROPERTIES_BY_DIET['gluten-free'],
    df: PROPERTIES_BY_DIET['dairy-free'],
    dairyfree: PROPERTIES_BY_DIET['dairy-free'],
    nondairy: PROPERTIES_BY_DIET['dairy-free'],
    eggless: ['eggs', 'egg'] as const,
    halal: PROPERTIES_BY_DIET['no-pork'],
  }),
);

const NEGATIONS = new Set(['no', 'non', 'without']);
const CONJUNCTIONS = new Set(['and', 'or']);

/** After these words "free" is not a claim about the preceding word: "eggs free range", "milk free from lactose". */
const WORDS_AFTER_UNRELATED_FREE = new Set(['range', 'run', 'farmed', 'from', 'delivery']);

/** These words never name the product itself, so they join a claim without a conjunction: "gluten dairy free". */
const ABSTRACT_TERMS = new Set(['gluten', 'dairy', 'lactose']);

function isTerm(word = ''): boolean {
  return PROPERTIES_BY_TERM.has(word) || ABSTRACT_TERMS.has(word);
}

/** Returns `firstIndex` and the indexes of the terms that are listed with it, in the direction of `step`. */
function listSubjectIndexes(words: readonly string[], firstIndex: number, step: 1 | -1): number[] {
  const indexes = [firstIndex];
  for (let index = firstIndex; isTerm(words[index]); indexes.push(index)) {
    const neighbour = words[index + step] ?? '';
    if (ABSTRACT_TERMS.has(neighbour)) index += step;
    else if (CONJUNCTIONS.has(neighbour) && isTerm(words[index + 2 * step])) index += 2 * step;
    else break;
  }
  return indexes;
}

/** Returns the indexes of the words that the word at `index` declares absent. */
function findSubjectIndexes(words: readonly string[], index: number): number[] {
  const [word = '', nextWord = ''] = words.slice(index, index + 2);
  if (NEGATIONS.has(word)) return listSubjectIndexes(words, nextWord === 'tree' ? index + 2 : index + 1, 1);
  if (word !== 'free') return [];
  if (nextWord === 'from' || nextWord === 'of') {
    // "Free from milk chocolate" is a product in a free-from range, so only a term that ends the phrase counts.
    const indexes = listSubjectIndexes(words, index + 2, 1);
    const isClaim = ABSTRACT_TERMS.has(words[index + 2] ?? '') || indexes.includes(words.length - 1);
    return isClaim && isTerm(words[index + 2]) ? indexes : [];
  }
  return WORDS_AFTER_UNRELATED_FREE.has(nextWord) ? [] : listSubjectIndexes(words, index - 1, -1);
}

function getSubjectProperties(words: readonly string[], index: number): readonly FoodProperty[] {
  // A wheat-free food can still hold barley or rye.
  if (words[index] === 'wheat') return [];
  return (
    PROPERTIES_BY_TERM.get(`${words[index - 1]} ${words[index]}`) ?? PROPERTIES_BY_TERM.get(words[index] ?? '') ?? []
  );
}

function getModifierProperties(words: readonly string[], index: number): readonly FoodProperty[] {
  if (['non', 'not'].includes(words[index - 1] ?? '')) return [];
  const word = words[index] ?? '';
  return (
    ABSENT_PROPERTIES_BY_MODIFIER.get(word) ?? ABSENT_PROPERTIES_BY_MODIFIER.get(`${word} ${words[index + 1]}`) ?? []
  );
}

/** Finds the free-from claims ("gluten free", "without nuts") and diet modifiers ("vegan") in canonical `words`. */
export function findClaims(words: readonly string[]): Claims {
  const subjectIndexes = new Set<number>();
  words.forEach((_, index) =>
    findSubjectIndexes(words, index).forEach(subjectIndex => subjectIndexes.add(subjectIndex)),
  );
  return {
    absentProperties: words.flatMap((_, index) => [
      ...getModifierProperties(words, index),
      ...(subjectIndexes.has(index) ? getSubjectProperties(words, index) : []),
    ]),
    remainingWords: words.map((word, index) => (subjectIndexes.has(index) ? '' : word)),
  };
}
