import { FOOD_PHRASES } from '../../catalog/classification/food-phrases';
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
import { isEdible } from '../../foods/lexicon';

/** A penalty that rules a product out. */
export const EXCLUDED = Number.POSITIVE_INFINITY;

/** Type nouns that are only the form in which an aisle's foods are sold: a chocolate bar is chocolate. */
const FORM_TERMS_BY_AISLE: Partial<Record<Aisle, ReadonlySet<string>>> = {
  produce: createTermSet('cup'),
  bakery: createTermSet('slice roll'),
  deli: createTermSet('slice dip pot meal stick'),
  'meat-fish': createTermSet('slice'),
  'dairy-eggs': createTermSet('slice cup pot spread blend drink'),
  'pasta-rice': createTermSet('cup'),
  canned: createTermSet('slice mix'),
  'sauces-oils': createTermSet('paste dressing blend'),
  'herbs-spices': createTermSet('powder seasoning blend mix refill stick'),
  baking: createTermSet('powder mix'),
  breakfast: createTermSet('spread blend'),
  snacks: createTermSet('bar snack chip crisp mix bite'),
  drinks: createTermSet('drink blend mixer infusion powder'),
  alcohol: createTermSet('blend'),
  frozen: createTermSet('meal stick mix'),
};

const UNPROCESSED_AISLES: readonly Aisle[] = ['produce', 'meat-fish'];
/** Nearly every product of these aisles has a flavour, so one is no sign of a different food. */
const FLAVOURED_AISLES: readonly Aisle[] = ['snacks', 'drinks', 'alcohol', 'frozen', 'baby'];
const STATE_TERMS = createTermSet('frozen canned dried cooked smoked roasted');
const MINOR_ATTRIBUTE_TERMS = createTermSet(
  'raw boneless skinless seedless pitted sliced grated smooth salted lean cooked roasted',
);
const SPECIAL_PURPOSE_TERMS = createTermSet('kid kids junior baby toddler travel mini trial pet dog cat car refill');

/** The terms that name a food alone, so that in another food's name they are a flavour or an ingredient. */
const FOOD_TERMS = new Set(FOOD_PHRASES.flatMap(({ terms, isBrand }) => (terms.length === 1 && !isBrand ? terms : [])));

function getExtraAttributePenalty(term: string, food: Food): number {
  if (['vegan', 'vegetarian', 'dairy-free'].includes(term) && food.animalOrigins.length > 0) return 0.45;
  if (STATE_TERMS.has(term) && food.aisle === 'produce') return term === 'frozen' ? 0.15 : 0.4;
  if (STATE_TERMS.has(term) && food.aisle === 'meat-fish') return term === 'frozen' ? 0.05 : 0.25;
  if (FREE_FROM_TERMS.has(term)) return 0.15;
  if (['low-fat', 'fat-free', 'reduced-salt', 'wholemeal', 'long-life', 'smoked', 'frozen'].includes(term)) return 0.1;
  return food.aisle === 'produce' && ['sliced', 'grated'].includes(term) ? 0.12 : 0.01;
}

function getExtraGoodsTermPenalty(term: string): number {
  if (SPECIAL_PURPOSE_TERMS.has(term)) return 0.12;
  return PRODUCT_TYPE_TERMS.has(term) ? 0.1 : 0.015;
}

/** Returns the penalty for a term that a product has and the query lacks. */
export function getExtraTermPenalty(term: string, food: Food | null): number {
  if (NEUTRAL_TERMS.has(term) || /^\d/.test(term)) return 0;
  if (!food || !isEdible(food)) return getExtraGoodsTermPenalty(term);
  if (ATTRIBUTE_TERMS.has(term)) return getExtraAttributePenalty(term, food);
  const isFlavoured = FLAVOURED_AISLES.includes(food.aisle);
  const isUnprocessed = UNPROCESSED_AISLES.includes(food.aisle);
  if (FORM_TERMS_BY_AISLE[food.aisle]?.has(term)) return 0.03;
  if (PRODUCT_TYPE_TERMS.has(term)) return isUnprocessed ? 0.55 : 0.35;
  if (PROCESSED_TERMS.has(term) || FOOD_TERMS.has(term)) return isFlavoured ? 0.13 : isUnprocessed ? 0.4 : 0.25;
  if (SPECIAL_PURPOSE_TERMS.has(term)) return 0.1;
  if (DESCRIPTIVE_TERMS.has(term)) return 0.04;
  return isUnprocessed ? 0.1 : 0.06;
}

/** Returns the penalty for a modifier that the query has and a product of the requested food lacks. */
export function getMissingTermPenalty(term: string, food: Food): number {
  if (FREE_FROM_TERMS.has(term)) return EXCLUDED;
  if (NEUTRAL_TERMS.has(term)) return 0.07;
  if (MINOR_ATTRIBUTE_TERMS.has(term) || /^\d/.test(term)) return 0.2;
  if (term === 'dried' && !UNPROCESSED_AISLES.includes(food.aisle)) return 0.1;
  if (term === 'canned' && food.aisle === 'canned') return 0;
  if (term === 'frozen' && food.aisle === 'frozen') return 0;
  if (ATTRIBUTE_TERMS.has(term)) return 0.42;
  return DESCRIPTIVE_TERMS.has(term) ? 0.22 : EXCLUDED;
}
