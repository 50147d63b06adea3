import type { Food } from '../../foods/food.types';
import { FOODS, findFoodById } from '../../foods/lexicon';
import { extractTerms } from './terms';

/** One name of a food, as terms. */
export interface FoodPhrase {
  food: Food;
  terms: string[];
  isBrand: boolean;
}

export interface PhraseMatch extends FoodPhrase {
  /** The index of each term of the phrase among the searched terms. */
  indexes: number[];
  start: number;
  end: number;
  /** `reordered` is adjacent but in another order ("Onions Brown"); `scattered` has other terms in between. */
  layout: 'ordered' | 'reordered' | 'scattered';
}

function groupPhrases(
  phrases: readonly FoodPhrase[],
  getKeys: (phrase: FoodPhrase) => string[],
): Map<string, FoodPhrase[]> {
  const groups = new Map<string, FoodPhrase[]>();
  for (const phrase of phrases) {
    for (const key of getKeys(phrase)) groups.set(key, [...(groups.get(key) ?? []), phrase]);
  }
  return groups;
}

export const FOOD_PHRASES: readonly FoodPhrase[] = FOODS.flatMap(food => [
  ...[food.name, ...food.synonyms].map(name => ({ food, terms: extractTerms(name), isBrand: false })),
  ...food.brands.map(name => ({ food, terms: extractTerms(name), isBrand: true })),
]);

const phrasesByFoodId = groupPhrases(
  FOOD_PHRASES.filter(({ isBrand }) => !isBrand),
  ({ food }) => [food.id],
);
const phrasesByTerm = groupPhrases(FOOD_PHRASES, ({ terms }) => terms);
const phrasesByRarestTerm = groupPhrases(FOOD_PHRASES, ({ terms }) =>
  terms.toSorted((a, b) => (phrasesByTerm.get(a)?.length ?? 0) - (phrasesByTerm.get(b)?.length ?? 0)).slice(0, 1),
);

function listLineageIds(food: Food | null): string[] {
  return food ? [food.id, ...listLineageIds(findFoodById(food.parentId))] : [];
}

const lineageIdsByFoodId = new Map(FOODS.map(food => [food.id, listLineageIds(food)]));

/** Returns `foodId` and its ancestors, nearest first. */
export function getLineageIds(foodId: string | null): readonly string[] {
  return lineageIdsByFoodId.get(foodId ?? '') ?? [];
}

/** Returns the name and synonyms of a food, without its brands. */
export function getFoodPhrases(foodId: string): readonly FoodPhrase[] {
  return phrasesByFoodId.get(foodId) ?? [];
}

export function isLexiconTerm(term: string): boolean {
  return phrasesByTerm.has(term);
}

/** Locates the other terms of `phrase` nearest to the one at `anchorIndex`, because names repeat words. */
function matchPhrase(phrase: FoodPhrase, terms: readonly string[], anchorIndex: number): PhraseMatch | null {
  if (!phrase.terms.every(term => terms.includes(term))) return null;
  const orderedStart = anchorIndex - phrase.terms.indexOf(terms[anchorIndex] ?? '');
  const isOrdered = phrase.terms.every((term, offset) => terms[orderedStart + offset] === term);
  const indexes = phrase.terms.map((term, offset) => {
    if (isOrdered) return orderedStart + offset;
    const [before, after] = [terms.lastIndexOf(term, anchorIndex), terms.indexOf(term, anchorIndex)];
    return after < 0 || (before >= 0 && anchorIndex - before < after - anchorIndex) ? before : after;
  });
  if (new Set(indexes).size < indexes.length) return null;
  const [start, end] = [Math.min(...indexes), Math.max(...indexes) + 1];
  const layout = isOrdered ? 'ordered' : end - start === indexes.length ? 'reordered' : 'scattered';
  return { food: phrase.food, terms: phrase.terms, isBrand: phrase.isBrand, indexes, start, end, layout };
}

/** Returns every phrase whose terms all occur in `terms`. A brand counts only as it is written. */
export function findPhraseMatches(terms: readonly string[]): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  terms.forEach((term, index) => {
    for (const phrase of phrasesByRarestTerm.get(term) ?? []) {
      const match = matchPhrase(phrase, terms, index);
      if (match && (!match.isBrand || match.layout === 'ordered')) matches.push(match);
    }
  });
  return matches;
}

export function containsMatch(outer: PhraseMatch, inner: PhraseMatch): boolean {
  return outer.indexes.length > inner.indexes.length && inner.indexes.every(index => outer.indexes.includes(index));
}

/** Returns the adjacent matches that are not part of a longer one: "peanut butter" hides "butter". */
export function selectOutermostMatches(matches: readonly PhraseMatch[]): PhraseMatch[] {
  const orderedMatches = matches.filter(({ layout }) => layout === 'ordered');
  const splitsOrderedMatch = (match: PhraseMatch) =>
    orderedMatches.some(
      other =>
        other.terms.length > 1 && other.start < match.end && match.start < other.end && !containsMatch(match, other),
    );
  const adjacentMatches = [
    ...orderedMatches,
    ...matches.filter(match => match.layout === 'reordered' && !splitsOrderedMatch(match)),
  ];
  return adjacentMatches.filter(match => !adjacentMatches.some(other => containsMatch(other, match)));
}
