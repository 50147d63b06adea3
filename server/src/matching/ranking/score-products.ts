import type { BranchCatalog } from '../../catalog/branch-catalog';
import type { KnownBrand } from '../../catalog/catalog.types';
import { getAisleMismatch } from '../../catalog/classification/aisle-hints';
import { getFoodPhrases, getLineageIds } from '../../catalog/classification/food-phrases';
import { NEUTRAL_TERMS } from '../../catalog/classification/vocabulary';
import type { IndexedProduct } from '../../catalog/product-index';
import type { Food } from '../../foods/food.types';
import { findCandidates } from './find-candidates';
import { isRelaxableTerm, listPossibleBrandKeys, type Query } from './query';
import {
  getExtraTermPenalty,
  getMissingFreshPenalty,
  getMissingTermPenalty,
  PLANT_BASED_TERMS,
  sumExtraTermPenalties,
} from './term-penalties';
import { getUsualKindIds, isUsualKind } from './usual-kinds';

/** A product with a higher penalty is not the requested item. */
const MAX_PENALTY = 0.65;
const MISSING_BRAND_PENALTY = 0.3;
/** People use some brands as the name of the food ("band aids"), and then another brand is no surprise. */
const MISSING_GENERIC_BRAND_PENALTY = 0.15;
const PREFERENCE_PENALTY = 0.06;
const MAX_BRAND_AISLE_MISMATCH = 0.05;
/** Candidates above this penalty are too doubtful to say what is typical of the item. */
const MAX_SAMPLE_PENALTY = 0.25;
const MIN_TYPICAL_TERM_COUNT = 3;

export interface ScoredProduct {
  product: IndexedProduct;
  /** 0 for exactly the requested item; it rises with each difference. */
  penalty: number;
  /** The product lacks the brand that the query names. */
  isSubstituted: boolean;
}

/** A word is a brand only in the aisles where some chain sells it, so "dragon eggs" is not substituted. */
function findBrandTerms(query: Query, food: Food, knownBrands: readonly KnownBrand[]): string[] {
  if (query.foodTerms.length === 0) return query.modifiers.filter(term => !isRelaxableTerm(term));
  const brandKeys = listPossibleBrandKeys(query);
  return knownBrands
    .filter(
      ({ brandKey, aisle }) =>
        brandKeys.includes(brandKey) && getAisleMismatch(food.aisle, [aisle]) <= MAX_BRAND_AISLE_MISMATCH,
    )
    .flatMap(({ brandKey }) => brandKey.split(' '));
}

/** Adds the penalties for what the query asks and a product lacks. */
function addMissingTermPenalties(
  products: ScoredProduct[],
  query: Query,
  catalog: BranchCatalog,
  knownBrands: readonly KnownBrand[],
): void {
  const { food, foodTerms, modifiers } = query;
  if (!food || modifiers.length === 0) return;
  const brandTerms = findBrandTerms(query, food, knownBrands);
  const brandPenalty = foodTerms.length === 0 ? MISSING_GENERIC_BRAND_PENALTY : MISSING_BRAND_PENALTY;
  for (const term of modifiers) {
    const isBrandTerm = brandTerms.includes(term);
    if (isBrandTerm && NEUTRAL_TERMS.has(term)) continue;
    const termPenalty = isBrandTerm ? 0 : getMissingTermPenalty(term, food);
    const productsWithTerm = new Set(catalog.getProductsByTerms([term]));
    for (const scored of products) {
      if (productsWithTerm.has(scored.product)) continue;
      if (isBrandTerm && !scored.isSubstituted) scored.penalty += brandPenalty;
      scored.isSubstituted ||= isBrandTerm;
      scored.penalty +=
        term === 'fresh' ? getMissingFreshPenalty(food, scored.product.classification.terms) : termPenalty;
    }
  }
}

/** Returns the share of the plausible products that have a term. "Thickened" is typical of cream, "garlic" is not. */
function countTermShares(products: readonly ScoredProduct[]): (term: string) => number {
  const sample = products.filter(({ penalty, isSubstituted }) => penalty <= MAX_SAMPLE_PENALTY && !isSubstituted);
  const counters = new Map<string, { count: number }>();
  for (const { product } of sample) {
    for (const term of product.classification.nameTerms) {
      const counter = counters.get(term);
      if (counter) counter.count++;
      else counters.set(term, { count: 1 });
    }
  }
  return term => {
    const count = counters.get(term)?.count ?? 0;
    return count >= MIN_TYPICAL_TERM_COUNT ? count / sample.length : 0;
  };
}

/** Adds the penalties for what a product says and the query does not. */
function addExtraTermPenalties(products: ScoredProduct[], { terms, food }: Query): void {
  const foodPhrases = food ? [...getLineageIds(food.id), ...getUsualKindIds(food.id)].flatMap(getFoodPhrases) : [];
  const getTermShare = countTermShares(products);
  const dietTerms = terms.some(term => PLANT_BASED_TERMS.has(term)) ? PLANT_BASED_TERMS : [];
  const penalties = new Map(
    [...terms, ...dietTerms, ...foodPhrases.flatMap(phrase => phrase.terms)].map(term => [term, 0]),
  );
  const getPenalty = (term: string) => {
    let penalty = penalties.get(term);
    if (penalty === undefined) {
      penalty = getExtraTermPenalty(term, food, getTermShare(term));
      penalties.set(term, penalty);
    }
    return penalty;
  };
  for (const scored of products)
    scored.penalty += sumExtraTermPenalties(scored.product.classification.nameTerms, getPenalty);
}

/** Prefers the usual kind of a general food, and the person's own words to a synonym when some product uses them. */
function addPreferencePenalties(products: ScoredProduct[], { food, foodTerms }: Query): void {
  if (!food) return;
  const hasUsualKinds = getUsualKindIds(food.id).length > 0;
  const isPreferred = ({ product: { classification } }: ScoredProduct) =>
    isUsualKind(classification.foodId, food.id) ||
    ((!hasUsualKinds || classification.foodId === food.id) &&
      foodTerms.every(term => classification.terms.includes(term)));
  if (!products.some(isPreferred)) return;
  for (const scored of products) scored.penalty += isPreferred(scored) ? 0 : PREFERENCE_PENALTY;
}

/** Returns the available products that could be the item of `query`, in no particular order. */
export function scoreProducts(
  query: Query,
  catalog: BranchCatalog,
  knownBrands: readonly KnownBrand[],
): ScoredProduct[] {
  const isPlausible = ({ penalty }: ScoredProduct) => penalty <= MAX_PENALTY;
  const candidates: ScoredProduct[] = [];
  findCandidates(query, catalog).forEach((penalty, product) => {
    if (catalog.isAvailable(product)) candidates.push({ product, penalty, isSubstituted: false });
  });
  addMissingTermPenalties(candidates, query, catalog, knownBrands);
  const requestedProducts = candidates.filter(isPlausible);
  addExtraTermPenalties(requestedProducts, query);
  const plausibleProducts = requestedProducts.filter(isPlausible);
  addPreferencePenalties(plausibleProducts, query);
  return plausibleProducts;
}
