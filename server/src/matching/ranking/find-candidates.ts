import { LRUCache } from 'lru-cache';
import type { BranchCatalog } from '../../catalog/branch-catalog';
import { findPhraseMatches, getFoodPhrases, getLineageIds } from '../../catalog/classification/food-phrases';
import { ACCESSORY_TERMS, NEUTRAL_TERMS, PRODUCT_TYPE_TERMS } from '../../catalog/classification/vocabulary';
import type { IndexedProduct } from '../../catalog/product-index';
import type { Food } from '../../foods/food.types';
import { findFoodById, isKindOf } from '../../foods/lexicon';
import { isValidWord } from '../../foods/spelling';
import { isRelaxableTerm, type Query } from './query';
import { EXCLUDED } from './term-penalties';
import { isUsualKind } from './usual-kinds';

const TEXT_PENALTY = 0.05;
const RELATED_FOOD_PENALTY = 0.08;
const PRODUCT_LINE_PENALTY = 0.12;
const MODIFIER_PENALTY = 0.3;
const OTHER_FOOD_PENALTY = 0.4;
/** Frozen mango is a doubtful match for mango, which means fresh; so is any one fruit for "fruit". */
const DOUBTFUL_KIND_PENALTY = 0.26;
const GROUP_FOOD_IDS = new Set([
  'alcohol',
  'fruit',
  'grains',
  'herbs',
  'meat',
  'medicine',
  'sauce',
  'seafood',
  'spices',
  'vegetables',
]);
const GENERAL_FOOD_PENALTY = 0.42;

/** Each product that could be the item, with its penalty for being the food that it is. */
type Candidates = Map<IndexedProduct, number>;

/** A food's candidates are the same for every query that names it. */
const foodCandidatesCache = new LRUCache<string, ReadonlyMap<IndexedProduct, number>>({
  max: 10_000,
  maxSize: 150_000,
  sizeCalculation: candidates => candidates.size + 1,
});

function addCandidates(
  candidates: Candidates,
  products: readonly IndexedProduct[],
  getPenalty: (product: IndexedProduct) => number,
): void {
  for (const product of products) {
    const penalty = getPenalty(product);
    if (penalty < (candidates.get(product) ?? EXCLUDED)) candidates.set(product, penalty);
  }
}

function getTextPenalty({ classification }: IndexedProduct, query: Query, terms: readonly string[]): number {
  const { foodId, aisle, nameTerms } = classification;
  const [firstTerm = ''] = terms;
  const brandIndex = classification.brandKey.split(' ').indexOf(firstTerm);
  const isBrand = brandIndex === 0 || (brandIndex > 0 && !isValidWord(firstTerm));
  if (!isBrand && !query.food && !terms.some(term => nameTerms.includes(term))) return EXCLUDED;
  // "Printer Ink" is no printer.
  const nextTerm = nameTerms[nameTerms.indexOf(terms.at(-1) ?? '') + 1] ?? '';
  if (!isBrand && ACCESSORY_TERMS.has(nextTerm)) return EXCLUDED;
  if (foodId === null) return !isBrand && PRODUCT_TYPE_TERMS.has(nextTerm) ? MODIFIER_PENALTY : TEXT_PENALTY;
  // A brand or a product line leads the name. Further inside, the same words are a flavour or a shade.
  const leadsName = isBrand || firstTerm === nameTerms[0];
  if (query.food && query.foodTerms.length === 0)
    return query.food.aisle === aisle ? PRODUCT_LINE_PENALTY : MODIFIER_PENALTY;
  if (!query.food && leadsName) return PRODUCT_LINE_PENALTY;
  const isPhrase = terms.length > 1 && nameTerms.join(' ').includes(terms.join(' '));
  return leadsName || isPhrase || query.food ? OTHER_FOOD_PENALTY : EXCLUDED;
}

function addTextCandidates(candidates: Candidates, query: Query, catalog: BranchCatalog): void {
  const significantTerms = query.terms.filter(term => !NEUTRAL_TERMS.has(term));
  const terms = significantTerms.length > 0 ? significantTerms : query.terms;
  addCandidates(candidates, catalog.getProductsByTerms(terms), product => getTextPenalty(product, query, terms));
}

/** "Greek Yoghurt Strawberry" is classified as Greek yoghurt, and is strawberry yoghurt too. */
function findRelatedProducts(food: Food, catalog: BranchCatalog): IndexedProduct[] {
  return getFoodPhrases(food.id).flatMap(({ terms }) => {
    const baseFoodIds = findPhraseMatches(terms)
      .filter(match => match.end === terms.length && match.food.aisle === food.aisle && match.food !== food)
      .map(match => match.food.id);
    const relatedIds = food.parentId ? [food.parentId, ...baseFoodIds] : baseFoodIds;
    if (relatedIds.length === 0) return [];
    return catalog.getProductsByTerms(terms).filter(({ classification }) => {
      const lineageIds = getLineageIds(classification.foodId);
      return !lineageIds.includes(food.id) && lineageIds.some(id => relatedIds.includes(id));
    });
  });
}

function addRelatedCandidates(candidates: Candidates, food: Food, catalog: BranchCatalog): void {
  addCandidates(
    candidates,
    findRelatedProducts(food, catalog),
    ({ classification }) => RELATED_FOOD_PENALTY + classification.foodPenalty,
  );
}

/** Returns the parent of a variety ("jasmine rice"), but not of a food that another food defines ("quail eggs"). */
function findGeneralFood({ foodTerms }: Query, food: Food): Food | null {
  const partMatches = findPhraseMatches(foodTerms).filter(match => match.food !== food);
  const isVariety = partMatches.length > 0 && partMatches.every(match => isKindOf(food.id, match.food.id));
  return isVariety ? findFoodById(food.parentId) : null;
}

function addFoodCandidates(candidates: Candidates, food: Food, catalog: BranchCatalog): void {
  addCandidates(candidates, catalog.getProductsByFood(food.id), ({ classification: { foodId, foodPenalty } }) => {
    const isPreservedKind =
      food.aisle === 'produce' && findFoodById(foodId)?.aisle !== 'produce' && !isUsualKind(foodId, food.id);
    const isGuess = GROUP_FOOD_IDS.has(food.id) && foodId !== food.id;
    return foodPenalty + (isPreservedKind || isGuess ? DOUBTFUL_KIND_PENALTY : 0);
  });
}

/** Another variety is no substitute: sunflower seeds are not chia seeds. */
function addGeneralCandidates(candidates: Candidates, food: Food, catalog: BranchCatalog): void {
  addCandidates(candidates, catalog.getProductsByFood(food.id), ({ classification: { foodId, foodPenalty } }) =>
    foodId === food.id || isUsualKind(foodId, food.id) ? GENERAL_FOOD_PENALTY + foodPenalty : EXCLUDED,
  );
}

function findFoodCandidates(food: Food, catalog: BranchCatalog): ReadonlyMap<IndexedProduct, number> {
  const key = `${catalog.cacheKey}/${food.id}`;
  const cachedCandidates = foodCandidatesCache.get(key);
  if (cachedCandidates) return cachedCandidates;
  const candidates: Candidates = new Map();
  addFoodCandidates(candidates, food, catalog);
  addRelatedCandidates(candidates, food, catalog);
  foodCandidatesCache.set(key, candidates);
  return candidates;
}

/** Finds products by food, and by text when the query says more than the lexicon understands. */
export function findCandidates(query: Query, catalog: BranchCatalog): ReadonlyMap<IndexedProduct, number> {
  const { food } = query;
  const foodCandidates = food && findFoodCandidates(food, catalog);
  const needsTextSearch = !food || !query.modifiers.every(isRelaxableTerm);
  if (foodCandidates?.size && !needsTextSearch) return foodCandidates;
  const candidates: Candidates = new Map(foodCandidates);
  if (needsTextSearch) addTextCandidates(candidates, query, catalog);
  const generalFood = food && candidates.size === 0 && findGeneralFood(query, food);
  if (generalFood) addGeneralCandidates(candidates, generalFood, catalog);
  return candidates;
}
