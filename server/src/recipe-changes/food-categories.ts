import { convertAmount, getDimension, type Amount } from '../foods/units';
import type { Food } from '../foods/food.types';
import { identifyFood, isKindOf } from '../foods/lexicon';
import type { RecipeIngredient } from './recipe-content.types';

export type FoodCategory = keyof typeof AMOUNT_PER_SERVING_BY_CATEGORY;

const AMOUNT_PER_SERVING_BY_CATEGORY = {
  protein: { quantity: 150, unit: 'g' },
  curedMeat: { quantity: 40, unit: 'g' },
  pulse: { quantity: 100, unit: 'g' },
  cheese: { quantity: 30, unit: 'g' },
  pasta: { quantity: 100, unit: 'g' },
  grain: { quantity: 75, unit: 'g' },
  aromatic: { quantity: 5, unit: 'g' },
  vegetable: { quantity: 70, unit: 'g' },
  citrus: { quantity: 0.25, unit: null },
  fruit: { quantity: 50, unit: 'g' },
  herb: { quantity: 5, unit: 'g' },
  spice: { quantity: 0.25, unit: 'tsp' },
  condiment: { quantity: 0.75, unit: 'tbsp' },
  liquid: { quantity: 50, unit: 'ml' },
  other: { quantity: 20, unit: 'g' },
} satisfies Record<string, Amount>;

/** The first category with an ancestor of the food applies. */
const ANCESTOR_IDS_BY_CATEGORY: [FoodCategory, string[]][] = [
  ['curedMeat', ['bacon', 'ham', 'pancetta', 'prosciutto', 'chorizo', 'salami', 'pepperoni', 'anchovies']],
  ['protein', ['meat', 'seafood', 'tuna', 'tofu', 'tempeh', 'paneer']],
  ['pulse', ['pulses']],
  ['cheese', ['cheese']],
  ['pasta', ['pasta', 'noodles']],
  ['grain', ['rice', 'quinoa', 'couscous', 'bulgur']],
  ['aromatic', ['garlic', 'ginger', 'chillies']],
  ['vegetable', ['vegetables', 'avocados', 'chopped-tomatoes']],
  ['citrus', ['citrus-fruit']],
  ['fruit', ['fruit']],
  ['herb', ['herbs']],
  ['spice', ['vanilla', 'vanilla-extract']],
  ['liquid', ['milk', 'plant-milk', 'cream', 'stock', 'coconut-milk', 'wine', 'beer']],
];

const CATEGORY_BY_AISLE: Partial<Record<Food['aisle'], FoodCategory>> = {
  'meat-fish': 'protein',
  'herbs-spices': 'spice',
  'sauces-oils': 'condiment',
  alcohol: 'condiment',
};

/** Foods lighter than this are bought and measured by weight, not counted. */
const MIN_COUNTED_PIECE_GRAMS = 45;

/** Categories that fill the same role in a dish, so that a swap keeps the weight. */
const BULK_CATEGORIES = new Set<FoodCategory>(['protein', 'pulse', 'vegetable', 'fruit', 'pasta', 'grain']);

const MAIN_COURSE_CATEGORIES = new Set<FoodCategory>(['protein', 'pulse', 'pasta', 'grain']);

/** A recipe with more servings is usually a cake or a tray of biscuits, whose portions are small. */
const MAX_FLAVOURING_SERVINGS = 6;

const GRAMS_PER_CAN = 400;

function getCategory(food: Food | null): FoodCategory {
  if (!food) return 'other';
  const entry = ANCESTOR_IDS_BY_CATEGORY.find(([, ancestorIds]) => ancestorIds.some(id => isKindOf(food.id, id)));
  return entry?.[0] ?? CATEGORY_BY_AISLE[food.aisle] ?? 'other';
}

export function getNameCategory(name: string): FoodCategory {
  return getCategory(identifyFood(name));
}

/** Rounds to what a cook measures: 5 g or 5 ml steps for large amounts, otherwise quarters. */
export function roundQuantity(quantity: number, unit: string | null): number {
  const isMetric = unit === 'g' || unit === 'ml';
  if (isMetric) return quantity >= 25 ? Math.round(quantity / 5) * 5 : Math.max(1, Math.round(quantity));
  return quantity < 1 || unit === 'kg' || unit === 'l'
    ? Math.round(quantity * 1000) / 1000
    : Math.round(quantity * 4) / 4;
}

/** Returns the amount of `name` that a cook would add to a dish of `servings`. */
export function getTypicalAmount(name: string, servings: number): Amount {
  const food = identifyFood(name);
  if (food?.id === 'garlic') return { quantity: Math.ceil(servings / 2), unit: 'clove' };
  if (food && isKindOf(food.id, 'chillies')) return { quantity: Math.ceil(servings / 4), unit: null };
  const category = getCategory(food);
  const { quantity, unit } = AMOUNT_PER_SERVING_BY_CATEGORY[category];
  const totalQuantity =
    quantity * (MAIN_COURSE_CATEGORIES.has(category) ? servings : Math.min(servings, MAX_FLAVOURING_SERVINGS));
  if (unit === null) return { quantity: Math.ceil(totalQuantity), unit };
  const pieceGrams = food?.pieceWeightGrams ?? 0;
  const isCounted = pieceGrams >= MIN_COUNTED_PIECE_GRAMS && pieceGrams <= totalQuantity * 2;
  if (unit !== 'g' || !isCounted || category === 'protein' || category === 'cheese') {
    return { quantity: roundQuantity(totalQuantity, unit), unit };
  }
  const isServedWhole = category === 'other' && pieceGrams < 120;
  return { quantity: isServedWhole ? servings : Math.ceil(totalQuantity / pieceGrams), unit: null };
}

/** Whether the weight of `sourceName` in a recipe is also a sensible weight for `replacementName`. */
export function isComparable(sourceName: string, replacementName: string): boolean {
  const categories = [sourceName, replacementName].map(getNameCategory);
  return categories[0] === categories[1] || categories.every(category => BULK_CATEGORIES.has(category));
}

/** Whether one piece, can or bunch of `replacement` is about as much as one of `source`. */
function isCountedAlike(source: Food | null, replacement: Food | null, unit: string | null): boolean {
  if (!source || !replacement) return true;
  if (unit !== null) return source.aisle === replacement.aisle;
  if (!source.pieceWeightGrams || !replacement.pieceWeightGrams)
    return source.aisle === replacement.aisle && source.aisle !== 'produce';
  const weightRatio = source.pieceWeightGrams / replacement.pieceWeightGrams;
  return weightRatio >= 0.5 && weightRatio <= 2;
}

/** Returns the amount of `replacementName` that takes the role of `source`. */
export function getReplacementAmount(
  source: RecipeIngredient,
  replacementName: string,
  servings: number,
): Pick<RecipeIngredient, 'quantity' | 'unit'> {
  const { quantity, unit } = source;
  const sourceFood = identifyFood(source.name);
  const replacementFood = identifyFood(replacementName);
  if (quantity === null || sourceFood?.id === replacementFood?.id) return { quantity, unit };
  if (replacementFood?.id === 'egg-replacer' && unit === null) return { quantity, unit: 'tbsp' };
  if (['mass', 'volume'].includes(getDimension(unit))) return { quantity, unit };
  if (getCategory(sourceFood) === 'protein') return getTypicalAmount(replacementName, servings);
  if (getCategory(sourceFood) === 'curedMeat') return getTypicalAmount(source.name, servings);
  if (isCountedAlike(sourceFood, replacementFood, unit)) return { quantity, unit };
  const grams = unit === 'can' ? quantity * GRAMS_PER_CAN : convertAmount({ quantity, unit }, 'g', sourceFood);
  return grams ? { quantity: roundQuantity(grams, 'g'), unit: 'g' } : getTypicalAmount(replacementName, servings);
}
