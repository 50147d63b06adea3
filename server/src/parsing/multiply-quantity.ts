import type { Ingredient } from './parsing.types';

const MIN_QUANTITY = 0.01;

/** Rounds to 2 decimals, and leaves a null quantity as it is. */
export function multiplyQuantity(ingredient: Ingredient, factor: number): Ingredient {
  const { quantity } = ingredient;
  return {
    ...ingredient,
    quantity: quantity ? Math.max(MIN_QUANTITY, Math.round(quantity * factor * 100) / 100) : null,
  };
}
