import { splitAmount } from './amounts/split-amount';
import type { Ingredient } from './parsing.types';
import { joinTokens, tokenize } from './tokens';

/** Reads the text of one item, such as "2 tins of tomatoes" or "juice 1,5 l". `note` holds a container's size. */
export function parseAmountText(text: string): Ingredient {
  const { amount, nameTokens } = splitAmount(tokenize(text));
  return {
    name: joinTokens(nameTokens),
    quantity: amount?.quantity ?? null,
    unit: amount?.unit ?? null,
    note: amount?.size ?? null,
  };
}
