import { MAX_BRAND_TERM_COUNT } from '../../catalog/classification/brands';
import { findPhraseMatches, selectOutermostMatches, type PhraseMatch } from '../../catalog/classification/food-phrases';
import { refineHead } from '../../catalog/classification/head-food';
import { removeSizes } from '../../catalog/classification/pack-size';
import { extractTerms } from '../../catalog/classification/terms';
import {
  ATTRIBUTE_TERMS,
  DESCRIPTIVE_TERMS,
  FREE_FROM_TERMS,
  NEUTRAL_TERMS,
  PREPOSITION_TERMS,
} from '../../catalog/classification/vocabulary';
import type { Food } from '../../foods/food.types';
import { removeTrailingPreparation } from '../../parsing/ingredients/remove-trailing-preparation';

const MAX_TERM_COUNT = 16;

export interface Query {
  terms: string[];
  /** The food of the head noun; null for text that the lexicon does not know. */
  food: Food | null;
  /** The terms that name `food`. */
  foodTerms: string[];
  /** The other terms: brand, attributes, flavour. A brand or a free-from attribute in the food's name is one too. */
  modifiers: string[];
}

/** Returns true for a term that a product may lack and still be the requested food. */
export function isRelaxableTerm(term: string): boolean {
  return NEUTRAL_TERMS.has(term) || DESCRIPTIVE_TERMS.has(term) || ATTRIBUTE_TERMS.has(term) || /^\d/.test(term);
}

/** People write the head noun last, before any preposition. A generic name outranks a brand. */
function selectQueryHead(terms: readonly string[]): PhraseMatch | null {
  const matches = findPhraseMatches(terms);
  const candidates = selectOutermostMatches(matches);
  const firstEnd = Math.min(...candidates.map(({ end }) => end));
  const prepositionIndex = terms.findIndex((term, index) => index >= firstEnd && PREPOSITION_TERMS.has(term));
  const [head] = candidates
    .filter(({ start }) => prepositionIndex < 0 || start < prepositionIndex)
    .sort((a, b) => Number(a.isBrand) - Number(b.isBrand) || b.end - a.end || b.terms.length - a.terms.length);
  return head ? refineHead(head, matches) : null;
}

export function createQuery(terms: string[]): Query {
  const head = selectQueryHead(terms);
  const foodTerms = head && !head.isBrand ? head.terms : [];
  return {
    terms,
    food: head?.food ?? null,
    foodTerms,
    modifiers: terms.filter(term => !foodTerms.includes(term) || FREE_FROM_TERMS.has(term)),
  };
}

/** "Eggs for the cake" asks for eggs; a purpose is dropped when it starts with a determiner. */
export function extractQueryTerms(text: string): string[] {
  const name = removeTrailingPreparation(text).replace(/(?<=\S) +for (the|my|our|a|an|his|her)\b.*/i, '');
  return extractTerms(removeSizes(name)).slice(0, MAX_TERM_COUNT);
}

/** Returns each run of modifiers that could be a brand, in the form of `Classification.brandKey`. */
export function listPossibleBrandKeys({ food, modifiers }: Query): string[] {
  if (!food) return [];
  return modifiers
    .flatMap((_, start) =>
      modifiers
        .slice(start, start + MAX_BRAND_TERM_COUNT)
        .map((__, index) => modifiers.slice(start, start + index + 1)),
    )
    .filter(terms => !terms.every(isRelaxableTerm))
    .map(terms => terms.join(' '));
}
