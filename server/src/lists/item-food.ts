import { getMergeKey } from '../foods/attributes';
import type { Aisle, Food } from '../foods/food.types';
import { getFood, identifyFood } from '../foods/lexicon';
import { parseAmountText } from '../parsing/parse-amount-text';
import type { ListItem } from './entities/list-item.entity';
import { MAX_QUANTITY } from './list.types';
import type { OptionalAmount } from './rows/row-amounts';

export interface ItemDescription extends OptionalAmount {
  name: string;
  foodId: string | null;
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
  // Text without a word, such as an emoji, has an empty merge key.
  return { name, quantity, unit, foodId: identifyFood(name)?.id ?? null, mergeKey: getMergeKey(name) || name };
}

export function getItemFood({ foodId }: Pick<ListItem, 'foodId'>): Food | null {
  return foodId === null ? null : (getFood(foodId) ?? null);
}

export function getItemAisle(item: Pick<ListItem, 'foodId' | 'customAisle' | 'rowState'>): Aisle {
  const matchedProduct = item.rowState?.matches.find(({ product }) => product && !product.isLowConfidence)?.product;
  return item.customAisle ?? getItemFood(item)?.aisle ?? matchedProduct?.aisle ?? 'other';
}
