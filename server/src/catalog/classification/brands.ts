import type { Aisle, Food } from '../../foods/food.types';
import { findPhraseMatches } from './food-phrases';
import { getHeadScore } from './head-food';
import { ATTRIBUTE_TERMS, DESCRIPTIVE_TERMS, NEUTRAL_TERMS, PROCESSED_TERMS } from './vocabulary';

export const MAX_BRAND_TERM_COUNT = 4;
const MIN_PRODUCT_COUNT = 2;
/** A prefix of ordinary words ("Red Rock", "Black and Gold") needs more products to count as a brand. */
const MIN_PRODUCT_COUNT_FOR_ORDINARY_WORDS = 5;
const MIN_CONTINUATION_SHARE = 0.7;
const MIN_AISLE_SAMPLE_SIZE = 3;
const MIN_DOMINANT_AISLE_SHARE = 0.4;
const MIN_SHARE_OF_TOP_AISLE = 0.25;

function isOrdinaryWord(term: string): boolean {
  return (
    [NEUTRAL_TERMS, DESCRIPTIVE_TERMS, PROCESSED_TERMS, ATTRIBUTE_TERMS].some(terms => terms.has(term)) ||
    /^\d/.test(term)
  );
}

function countValues<Value>(values: readonly Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

function listPrefixes(terms: readonly string[]): string[] {
  return terms.slice(0, MAX_BRAND_TERM_COUNT).map((_, index) => terms.slice(0, index + 1).join(' '));
}

/** Returns a function that gives the number of leading terms of a name that are its brand, learned from `names`. */
export function createBrandDetector(names: readonly string[][]): (terms: readonly string[]) => number {
  const prefixCounts = countValues(names.flatMap(listPrefixes));
  return terms => {
    const counts = listPrefixes(terms).map(prefix => prefixCounts.get(prefix) ?? 0);
    const foodMatches = findPhraseMatches(terms.slice(0, MAX_BRAND_TERM_COUNT + 2)).filter(
      match => !match.isBrand && match.layout !== 'scattered',
    );
    const isFoodTerm = (index: number) => foodMatches.some(({ indexes }) => indexes.includes(index));
    const isCommonTerm = (index: number) => isFoodTerm(index) || isOrdinaryWord(terms[index] ?? '');

    let length = isCommonTerm(0) ? (terms[1] === 'and' ? 3 : 2) : 1;
    const minCount = length > 1 && isCommonTerm(length - 1) ? MIN_PRODUCT_COUNT_FOR_ORDINARY_WORDS : MIN_PRODUCT_COUNT;
    const productCount = counts[length - 1] ?? 0;
    const startsWithFood =
      length > 1 &&
      (isFoodTerm(length - 1) || (isFoodTerm(0) && productCount < 2 * MIN_PRODUCT_COUNT_FOR_ORDINARY_WORDS));
    if (productCount < minCount || startsWithFood || (isFoodTerm(0) && isCommonTerm(1))) return 0;

    const continuesBrand = (index: number) =>
      !isFoodTerm(index) &&
      (!ATTRIBUTE_TERMS.has(terms[index] ?? '') || terms[index] === 'fresh') &&
      !PROCESSED_TERMS.has(terms[index] ?? '') &&
      (counts[index] ?? 0) >= Math.max(MIN_PRODUCT_COUNT, MIN_CONTINUATION_SHARE * productCount);
    while (length < terms.length - 1 && continuesBrand(length)) length++;
    return terms[length - 1] === 'and' ? length - 1 : length;
  };
}

/**
 * Returns the aisles in which a brand specialises, given the foods that its products name; none for a store's own brand.
 * Manufactured foods weigh more: a pet food brand names "tuna" and "chicken" more often than "cat food".
 */
export function getBrandAisles(foods: readonly Food[]): Aisle[] {
  if (foods.length < MIN_AISLE_SAMPLE_SIZE) return [];
  const weights = new Map<Aisle, number>();
  for (const food of foods) weights.set(food.aisle, (weights.get(food.aisle) ?? 0) + 1 + getHeadScore(food) ** 2 / 3);
  const totalWeight = [...weights.values()].reduce((sum, weight) => sum + weight, 0);
  const shares = [...weights]
    .map(([aisle, weight]) => ({ aisle, share: weight / totalWeight }))
    .sort((a, b) => b.share - a.share);
  const topShare = shares[0]?.share ?? 0;
  if (topShare < MIN_DOMINANT_AISLE_SHARE) return [];
  return (
    shares
      .filter(({ share }) => share >= MIN_SHARE_OF_TOP_AISLE * topShare)
      // A spice or canning brand names herbs and vegetables too, and sells none of them fresh.
      .filter(({ aisle }, index) => aisle !== 'produce' || index === 0)
      .map(({ aisle }) => aisle)
  );
}
