import { getAisle, getMergeKey } from '../foods/attributes';
import type { Aisle, Food } from '../foods/food.types';
import { findFoodById, identifyFood } from '../foods/lexicon';
import { parseAmountText } from '../parsing/parse-amount-text';
import type { ListItem } from './entities/list-item.entity';
import { MAX_QUANTITY } from './list.types';
import type { OptionalAmount } from './rows/row-amounts';

export interface ItemDescription extends OptionalAmount {
  name: string;
  foodId: string | null;
  foodAisle: Aisle;
  mergeKey: string;
}

/** Splits off the amount only when the rest is a known food, so that "3 dinners for four" stays whole. */
function splitPlainText(text: string): OptionalAmount & { name: string } {
  const { name, quantity, unit, note } = parseAmountText(text);
  const hasAmount = quantity !== null && quantity > 0 && quantity <= MAX_QUANTITY;
  if (!hasAmount || !identifyFood(name)) return { name: text, quantity: null, unit: null };
  return { name: note ? `${name} (${note})` : name, quantity, unit };
}

export function describeItem(text: string, isPlain: boolean): ItemDescription {
  const { name, quantity, unit } = isPlain ? splitPlainText(text) : { name: text, quantity: null, unit: null };
  return {
    name,
    quantity,
    unit,
    foodId: identifyFood(name)?.id ?? null,
    foodAisle: getAisle(name),
    mergeKey: getMergeKey(name),
  };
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
