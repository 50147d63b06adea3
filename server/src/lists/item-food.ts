import { getAisle, getMergeKey } from '../foods/attributes';
import type { Aisle, Food } from '../foods/food.types';
import { findFoodById, identifyFood } from '../foods/lexicon';
import { correctSpelling } from '../foods/spelling';
import { isCannedByUnit } from '../foods/units';
import { parseAmountText } from '../parsing/parse-amount-text';
import type { Ingredient } from '../parsing/parsing.types';
import type { ListItem } from './entities/list-item.entity';
import { MAX_QUANTITY } from './list.types';

/** What is left of "tacos for 4" or "3 dinners with chicken" without the number, which is no amount. */
const MEAL_REQUEST_PATTERN =
  /\b(for|serves|serving|feeds)$|^(dinners|lunches|breakfasts|meals)\b|\b(people|servings)\b/i;

type ItemClassification = Pick<ListItem, 'foodId' | 'foodAisle' | 'mergeKey'>;

export type ItemDescription = Ingredient & ItemClassification;

function createWholeIngredient(text: string): Ingredient {
  return { name: text, quantity: null, unit: null, note: null };
}

/** Splits off a measure, or the count of a known food. Any other text stays whole. */
function splitPlainText(text: string): Ingredient {
  const ingredient = parseAmountText(text);
  const { name, quantity, unit } = ingredient;
  const hasAmount = name !== '' && quantity !== null && quantity > 0 && quantity <= MAX_QUANTITY;
  const isItem = unit !== null || (!MEAL_REQUEST_PATTERN.test(name) && identifyFood(correctSpelling(name)) !== null);
  return hasAmount && isItem ? ingredient : createWholeIngredient(text);
}

/** `typedName` holds no amount. Only a plain item's can still have typing errors. */
export function classifyName(typedName: string, isPlain: boolean, unit: string | null): ItemClassification {
  const name = isPlain ? correctSpelling(typedName) : typedName;
  const food = identifyFood(name);
  const purchaseName = isCannedByUnit(food, unit) ? `canned ${name}` : name;
  return { foodId: food?.id ?? null, foodAisle: getAisle(purchaseName), mergeKey: getMergeKey(purchaseName) };
}

/** `unit` is the item's own; one in plain `text` replaces it. */
export function describeItem(text: string, isPlain: boolean, unit: string | null): ItemDescription {
  const ingredient = isPlain ? splitPlainText(text) : createWholeIngredient(text);
  return { ...ingredient, ...classifyName(ingredient.name, isPlain, ingredient.unit ?? unit) };
}

export function getItemFood({ foodId }: Pick<ListItem, 'foodId'>): Food | null {
  return findFoodById(foodId);
}

/** An unknown food takes the aisle of the product that it matched. */
export function getItemAisle(item: Pick<ListItem, 'foodAisle' | 'customAisle' | 'rowState'>): Aisle {
  const aisle = item.customAisle ?? item.foodAisle;
  if (item.customAisle || aisle !== 'other') return aisle;
  const matchedProduct = item.rowState?.matches.find(({ product }) => product && !product.isLowConfidence)?.product;
  return matchedProduct?.aisle ?? aisle;
}
