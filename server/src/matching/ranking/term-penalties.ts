import { FOOD_PHRASES } from '../../catalog/classification/food-phrases';
import { getHeadScore } from '../../catalog/classification/head-food';
import { createTermSet } from '../../catalog/classification/terms';
import {
  ATTRIBUTE_TERMS,
  DESCRIPTIVE_TERMS,
  FREE_FROM_TERMS,
  NEUTRAL_TERMS,
  PROCESSED_TERMS,
  PRODUCT_TYPE_TERMS,
} from '../../catalog/classification/vocabulary';
import type { Aisle, Food } from '../../foods/food.types';
import { isEdible, isKindOf } from '../../foods/lexicon';

/** A penalty that rules a product out. */
export const EXCLUDED = Number.POSITIVE_INFINITY;

/** The forms and packing liquids in which an aisle's foods are sold: a chocolate bar is chocolate. */
const FORM_TERMS_BY_AISLE: Partial<Record<Aisle, ReadonlySet<string>>> = {
  produce: createTermSet('cup pot'),
  bakery: createTermSet('slice'),
  deli: createTermSet('slice dip pot meal brine oil'),
  'meat-fish': createTermSet('slice portion link rasher'),
  'dairy-eggs': createTermSet('slice stick cup pot spread blend drink'),
  canned: createTermSet(
    'slice mix chunk flake brine oil olive water spring springwater juice syrup liquid tomato sauce',
  ),
  'sauces-oils': createTermSet('paste dressing blend brine vinegar wine salt squeeze squeezy'),
  'herbs-spices': createTermSet('powder seasoning blend mix refill flake granule grinder'),
  baking: createTermSet('powder mix crystal sachet slice flake'),
  breakfast: createTermSet('spread blend squeeze'),
  snacks: createTermSet('bar snack chip crisp share'),
  drinks: createTermSet('drink blend mixer infusion powder granule'),
  alcohol: createTermSet('blend'),
  frozen: createTermSet('meal snap'),
};

const UNPROCESSED_AISLES: readonly Aisle[] = ['produce', 'meat-fish'];
const FRESH_AISLES: readonly Aisle[] = [...UNPROCESSED_AISLES, 'bakery', 'dairy-eggs', 'deli'];
/** Nearly every product of these aisles has a flavour, so one is no sign of a different food. */
const FLAVOURED_AISLES: readonly Aisle[] = ['snacks', 'drinks', 'alcohol', 'frozen', 'baby'];
const PRESERVED_TERMS = createTermSet('frozen canned dried');
const COOKED_TERMS = createTermSet('cooked smoked roasted');
const PRESERVING_CONTAINER_TERMS = createTermSet('jar tin can bottle pouch tube');
const CUT_TERMS = createTermSet('sliced grated chopped diced minced crushed ground peeled cubed flaked piece');
export const PLANT_BASED_TERMS = createTermSet('vegan vegetarian dairy-free');
const NOTABLE_ATTRIBUTE_TERMS = createTermSet('low-fat fat-free reduced-salt wholemeal long-life smoked frozen dried');
/** Names often omit these, so their absence does not mean the opposite. */
const MINOR_ATTRIBUTE_TERMS = createTermSet(
  'raw boneless skinless seedless pitted sliced grated smooth salted lean cooked roasted unsmoked',
);
const SPECIAL_PURPOSE_TERMS = createTermSet(
  'kid junior baby toddler travel mini trial dog cat car refill party compound baking',
);

/** The terms that name a food alone, so that in another food's name they are a flavour or an ingredient. */
const FOODS_BY_TERM = new Map(
  FOOD_PHRASES.flatMap(({ terms, food, isBrand }) => (terms.length === 1 && !isBrand ? [[terms[0], food]] : [])),
);

/** A term that most of an item's products have keeps this share of its penalty. */
const MIN_TYPICAL_WEIGHT = 0.15;
const MIN_FLAVOUR_WEIGHT = 0.45;
const MIN_FLAVOURED_HEAD_SCORE = 2.5;
const MIN_RIVAL_HEAD_SCORE = 2;
const MAX_MINOR_PENALTY = 0.09;
const MAX_MINOR_SUM = 0.23;
const WEIGHT_PER_SHARE = 2.5;

/** Returns true for a claim that is true of every such food: "gluten free" on stock. */
function isInherentAttribute(term: string, food: Food): boolean {
  if (term === 'gluten-free') return !food.allergens.includes('gluten');
  return PLANT_BASED_TERMS.has(term) && food.animalOrigins.length === 0;
}

function getExtraAttributePenalty(term: string, food: Food, weight: number): number {
  if (PLANT_BASED_TERMS.has(term) && food.animalOrigins.length > 0) return 0.45;
  if (UNPROCESSED_AISLES.includes(food.aisle) && term === 'frozen') return food.aisle === 'produce' ? 0.1 : 0.06;
  if (UNPROCESSED_AISLES.includes(food.aisle) && PRESERVED_TERMS.has(term)) return 0.4;
  if (UNPROCESSED_AISLES.includes(food.aisle) && COOKED_TERMS.has(term))
    return 0.2 * Math.max(MIN_FLAVOUR_WEIGHT, weight);
  if (FREE_FROM_TERMS.has(term)) return isInherentAttribute(term, food) ? 0.06 : 0.12;
  return NOTABLE_ATTRIBUTE_TERMS.has(term) && !(term === 'dried' && food.aisle === 'herbs-spices') ? 0.08 : 0.01;
}

function getExtraGoodsPenalty(term: string, food: Food | null): number {
  const termFood = FOODS_BY_TERM.get(term);
  if (food && termFood && !isEdible(termFood) && !isKindOf(termFood.id, food.id) && isRivalHead(termFood, food))
    return 0.2;
  if (SPECIAL_PURPOSE_TERMS.has(term)) return 0.12;
  return PRODUCT_TYPE_TERMS.has(term) ? 0.08 : 0.015;
}

function getFlavourPenalty(food: Food): number {
  if (FLAVOURED_AISLES.includes(food.aisle) || getHeadScore(food) >= MIN_FLAVOURED_HEAD_SCORE) return 0.12;
  return UNPROCESSED_AISLES.includes(food.aisle) ? 0.4 : 0.26;
}

/** "Cookie" beside "chocolate chips" may be what the product is; "mint" is only a flavour. */
function isRivalHead(termFood: Food | undefined, food: Food): boolean {
  return termFood !== undefined && getHeadScore(termFood) >= Math.max(MIN_RIVAL_HEAD_SCORE, getHeadScore(food));
}

function getExtraFoodPenalty(term: string, food: Food, share: number): number {
  const isUnprocessed = UNPROCESSED_AISLES.includes(food.aisle);
  const weight = Math.max(MIN_TYPICAL_WEIGHT, 1 - WEIGHT_PER_SHARE * share);
  const termFood = FOODS_BY_TERM.get(term);

  if (food.aisle === 'produce' && PRESERVING_CONTAINER_TERMS.has(term)) return 0.3;
  if (isUnprocessed && CUT_TERMS.has(term)) return food.aisle === 'produce' ? 0.12 : 0.08;
  if (NEUTRAL_TERMS.has(term)) return 0;
  if (ATTRIBUTE_TERMS.has(term)) return getExtraAttributePenalty(term, food, weight);
  if (FORM_TERMS_BY_AISLE[food.aisle]?.has(term)) return 0.03 * weight;
  if (termFood && isKindOf(termFood.id, food.id)) return 0.08 * weight;
  if (termFood && food.ingredientIds.includes(termFood.id)) return 0.04 * weight;
  if (PRODUCT_TYPE_TERMS.has(term) || isRivalHead(termFood, food))
    return (isUnprocessed ? 0.55 : 0.3) * Math.max(MIN_FLAVOUR_WEIGHT, weight);
  if (termFood || PROCESSED_TERMS.has(term)) return getFlavourPenalty(food) * Math.max(MIN_FLAVOUR_WEIGHT, weight);
  if (SPECIAL_PURPOSE_TERMS.has(term)) return 0.1 * weight;
  if (DESCRIPTIVE_TERMS.has(term)) return 0.04 * weight;
  return (isUnprocessed ? 0.09 : 0.07) * weight;
}

/** Returns the penalty for a term that a product has and the query lacks. `share` of the item's products have it. */
export function getExtraTermPenalty(term: string, food: Food | null, share: number): number {
  if (/^\d/.test(term)) return 0;
  if (food && isEdible(food)) return getExtraFoodPenalty(term, food, share);
  return NEUTRAL_TERMS.has(term)
    ? 0
    : getExtraGoodsPenalty(term, food) * Math.max(MIN_TYPICAL_WEIGHT, 1 - WEIGHT_PER_SHARE * share);
}

/** Sums the penalties of a name's extra terms. Small ones add less and less, so that a wordy name is not a poor fit. */
export function sumExtraTermPenalties(terms: readonly string[], getPenalty: (term: string) => number): number {
  let minorSum = 0;
  let majorSum = 0;
  for (const term of terms) {
    const penalty = getPenalty(term);
    if (penalty <= MAX_MINOR_PENALTY) minorSum += penalty;
    else majorSum += penalty;
  }
  return majorSum + MAX_MINOR_SUM * Math.tanh(minorSum / MAX_MINOR_SUM);
}

/** A product is fresh without saying so, unless it or its aisle is preserved. */
export function getMissingFreshPenalty(food: Food, productTerms: readonly string[]): number {
  const isPreserved = productTerms.some(productTerm => PRESERVED_TERMS.has(productTerm));
  return isPreserved || !FRESH_AISLES.includes(food.aisle) ? 0.3 : 0;
}

function getMissingStatePenalty(term: string, food: Food): number {
  if (term === food.aisle) return 0;
  return term === 'dried' && !FRESH_AISLES.includes(food.aisle) && food.aisle !== 'canned' ? 0.06 : 0.4;
}

/** Returns the penalty for a modifier other than "fresh" that the query has and a product of the requested food lacks. */
export function getMissingTermPenalty(term: string, food: Food): number {
  if (FREE_FROM_TERMS.has(term)) return EXCLUDED;
  if (PRESERVED_TERMS.has(term)) return getMissingStatePenalty(term, food);
  if (NEUTRAL_TERMS.has(term)) return 0.055;
  if (MINOR_ATTRIBUTE_TERMS.has(term) || CUT_TERMS.has(term) || /^\d/.test(term)) return 0.11;
  if (ATTRIBUTE_TERMS.has(term)) return 0.35;
  if (food.aisle === 'canned' && FORM_TERMS_BY_AISLE.canned?.has(term)) return 0.2;
  return DESCRIPTIVE_TERMS.has(term) ? 0.2 : EXCLUDED;
}
