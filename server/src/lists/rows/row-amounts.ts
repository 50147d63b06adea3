import type { Food } from '../../foods/food.types';
import { convertAmount, getDimension, type Amount, type Dimension } from '../../foods/units';

export interface OptionalAmount {
  quantity: number | null;
  unit: string | null;
}

/** Amounts in these units do not change what is bought. */
const NEGLIGIBLE_UNITS = new Set<string | null>(['pinch', 'dash', 'splash', 'drizzle', 'drop', 'knob', 'sprinkle']);

const DIMENSIONS_BY_PRECISION: Dimension[] = ['mass', 'volume', 'count', 'other'];

function isMeasured(amount: OptionalAmount): amount is Amount {
  return amount.quantity !== null && !NEGLIGIBLE_UNITS.has(amount.unit);
}

/** Whether `amount` can be summed with `amounts`, which are convertible to one another. */
export function canSumAmounts(amounts: OptionalAmount[], amount: OptionalAmount, food: Food | null): boolean {
  const reference = amounts.find(isMeasured);
  return !reference || !isMeasured(amount) || convertAmount(amount, reference.unit, food) !== null;
}

function roundQuantity(quantity: number): number {
  return quantity >= 100 ? Math.round(quantity) : Number(quantity.toPrecision(4));
}

/**
 * Sums convertible amounts in one of their own units: of the most precise dimension among them, the largest unit in
 * which the total is at least 1.
 */
export function sumAmounts(amounts: OptionalAmount[], food: Food | null): OptionalAmount {
  const measuredAmounts = amounts.filter(isMeasured);
  if (measuredAmounts.length <= 1) {
    const amount = measuredAmounts[0] ?? amounts.find(({ quantity }) => quantity !== null);
    return { quantity: amount?.quantity ?? null, unit: amount?.unit ?? null };
  }
  const units = [...new Set(measuredAmounts.map(({ unit }) => unit))];
  const dimension = DIMENSIONS_BY_PRECISION.find(candidate => units.some(unit => getDimension(unit) === candidate));
  return units
    .filter(unit => getDimension(unit) === dimension)
    .map(unit => {
      const total = measuredAmounts.reduce((sum, amount) => sum + (convertAmount(amount, unit, food) ?? 0), 0);
      return { quantity: roundQuantity(total), unit };
    })
    .sort((first, second) => second.quantity - first.quantity)
    .reduce((best, total) => (total.quantity >= 1 ? total : best));
}
