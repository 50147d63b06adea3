import { getAllTerms, getBrandTerms, type BranchCatalog } from '../../catalog/branch-catalog';
import type { CatalogEntry } from '../../catalog/catalog.types';
import { findPhraseMatches, getFoodPhrases, getLineageIds } from '../../catalog/classification/food-phrases';
import { NEUTRAL_TERMS } from '../../catalog/classification/vocabulary';
import type { Food } from '../../foods/food.types';
import { findFoodById, isKindOf } from '../../foods/lexicon';
import { isRelaxableTerm, listPossibleBrandKeys, type Query } from './query';
import { EXCLUDED, getExtraTermPenalty, getMissingTermPenalty } from './term-penalties';

/** A product with a higher penalty is not the requested item. */
const MAX_PENALTY = 0.7;
const RELATED_FOOD_PENALTY = 0.08;
const UNKNOWN_FOOD_PENALTY = 0.15;
const OTHER_FOOD_PENALTY = 0.42;
const GENERAL_FOOD_PENALTY = 0.42;
const MISSING_BRAND_PENALTY = 0.4;
/** A term that this share of a food's products has ("thickened" cream) is typical of it, not a deviation. */
const TYPICAL_TERM_SHARE = 0.3;
const MIN_TYPICAL_TERM_COUNT = 4;
const TYPICAL_TERM_WEIGHT = 0.25;

export interface ScoredProduct {
  entry: CatalogEntry;
  /** 0 for exactly the requested item; it rises with each difference. */
  penalty: number;
  /** The product lacks the brand that the query names. */
  isSubstituted: boolean;
}

/** The penalty of each candidate for being the food that it is. */
type Candidates = Map<CatalogEntry, number>;

function addCandidates(
  candidates: Candidates,
  entries: readonly CatalogEntry[],
  getPenalty: (entry: CatalogEntry) => number,
): void {
  for (const entry of entries) {
    const penalty = getPenalty(entry);
    if (penalty < (candidates.get(entry) ?? EXCLUDED)) candidates.set(entry, penalty);
  }
}

function isEntryKindOf({ classification: { foodId } }: CatalogEntry, ancestorId: string | null): boolean {
  return foodId !== null && ancestorId !== null && isKindOf(foodId, ancestorId);
}

/** A brand or a product line leads the name, so "tim tams" finds biscuits while "diamond" finds no dates. */
function startsWithTerms({ classification }: CatalogEntry, terms: readonly string[]): boolean {
  return [classification.nameTerms[0], getBrandTerms(classification)[0]].some(term => term && terms.includes(term));
}

function findTextCandidates(query: Query, catalog: BranchCatalog): Candidates {
  const candidates: Candidates = new Map();
  const significantTerms = query.terms.filter(term => !NEUTRAL_TERMS.has(term));
  addCandidates(candidates, catalog.getEntriesByTerms(significantTerms), entry => {
    if (entry.classification.foodId === null) return query.food ? UNKNOWN_FOOD_PENALTY : 0.05;
    return !query.food && startsWithTerms(entry, significantTerms) ? UNKNOWN_FOOD_PENALTY : OTHER_FOOD_PENALTY;
  });
  return candidates;
}

/** Returns the parent of a variety ("jasmine rice"), but not of a food that another food defines ("quail eggs"). */
function findGeneralFood({ foodTerms }: Query, food: Food): Food | null {
  const parent = findFoodById(food.parentId);
  const partMatches = findPhraseMatches(foodTerms).filter(match => match.food !== food);
  return parent && partMatches.length > 0 && partMatches.every(match => isKindOf(food.id, match.food.id))
    ? parent
    : null;
}

function findFoodCandidates(query: Query, food: Food, catalog: BranchCatalog): Candidates {
  const namesMoreThanFood = !query.modifiers.every(isRelaxableTerm);
  const candidates: Candidates = namesMoreThanFood
    ? findTextCandidates(query, catalog)
    : new Map<CatalogEntry, number>();
  for (const entry of catalog.getEntriesByFood(food.id)) candidates.set(entry, entry.classification.foodPenalty);

  // "Greek Yoghurt Strawberry" is classified as Greek yoghurt, and is strawberry yoghurt too.
  for (const { terms } of getFoodPhrases(food.id)) {
    const baseFoodIds = findPhraseMatches(terms).flatMap(({ food: baseFood, end }) =>
      end === terms.length && baseFood.aisle === food.aisle ? baseFood.id : [],
    );
    const isRelated = (entry: CatalogEntry) =>
      [food.parentId, ...baseFoodIds].some(foodId => isEntryKindOf(entry, foodId));
    addCandidates(candidates, catalog.getEntriesByTerms(terms), entry =>
      isRelated(entry) ? RELATED_FOOD_PENALTY + entry.classification.foodPenalty : EXCLUDED,
    );
  }

  const generalFood = candidates.size === 0 ? findGeneralFood(query, food) : null;
  const generalEntries = generalFood ? catalog.getEntriesByFood(generalFood.id) : [];
  addCandidates(candidates, generalEntries, entry => GENERAL_FOOD_PENALTY + entry.classification.foodPenalty);
  return candidates;
}

function findTypicalTerms(food: Food | null, catalog: BranchCatalog): Set<string> {
  const entries = food
    ? catalog.getEntriesByFood(food.id).filter(({ classification }) => classification.foodPenalty < 0.3)
    : [];
  const counts = new Map<string, number>();
  for (const { classification } of entries) {
    for (const term of classification.nameTerms) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  const minCount = Math.max(MIN_TYPICAL_TERM_COUNT, TYPICAL_TERM_SHARE * entries.length);
  return new Set([...counts].flatMap(([term, count]) => (count >= minCount ? term : [])));
}

function findBrandTerms(query: Query, knownBrandKeys: ReadonlySet<string>): string[] {
  if (query.food && query.foodTerms.length === 0) return query.modifiers.filter(term => !isRelaxableTerm(term));
  return listPossibleBrandKeys(query).flatMap(brandKey => (knownBrandKeys.has(brandKey) ? brandKey.split(' ') : []));
}

function sumPenalties(terms: readonly string[], getPenalty: (term: string) => number): number {
  return terms.reduce((sum, term) => sum + getPenalty(term), 0);
}

/** Returns the available products that could be the item of `query`, in no particular order. */
export function scoreProducts(
  query: Query,
  catalog: BranchCatalog,
  knownBrandKeys: ReadonlySet<string>,
): ScoredProduct[] {
  const { food, modifiers } = query;
  const candidates = food ? findFoodCandidates(query, food, catalog) : findTextCandidates(query, catalog);
  const foodTerms = getLineageIds(food?.id ?? null).flatMap(foodId =>
    getFoodPhrases(foodId).flatMap(({ terms }) => terms),
  );
  const expectedTerms = new Set([...query.terms, ...foodTerms]);
  const typicalTerms = findTypicalTerms(food, catalog);
  const brandTerms = findBrandTerms(query, knownBrandKeys);
  const getExtraPenalty = (term: string) =>
    expectedTerms.has(term) ? 0 : getExtraTermPenalty(term, food) * (typicalTerms.has(term) ? TYPICAL_TERM_WEIGHT : 1);

  return [...candidates].flatMap(([entry, foodPenalty]) => {
    const missingTerms = modifiers.filter(term => !getAllTerms(entry.classification).includes(term));
    const isSubstituted = missingTerms.some(term => brandTerms.includes(term) && !NEUTRAL_TERMS.has(term));
    const penalty =
      foodPenalty +
      sumPenalties(entry.classification.nameTerms, getExtraPenalty) +
      sumPenalties(missingTerms, term => (food && !brandTerms.includes(term) ? getMissingTermPenalty(term, food) : 0)) +
      (isSubstituted ? MISSING_BRAND_PENALTY : 0);
    return entry.offer.available && penalty <= MAX_PENALTY ? [{ entry, penalty, isSubstituted }] : [];
  });
}
