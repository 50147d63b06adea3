import type { PackSize } from '../../catalog/catalog.types';
import type { Food } from '../../foods/food.types';
import { convertAmount, getDimension, type Amount, type Dimension } from '../../foods/units';
import { estimateGrams, estimatePackGrams } from '../../matching/typical-amounts';
import { isContainerUnit } from '../../parsing/amounts/unit-names';

export interface OptionalAmount {
  quantity: number | null;
  unit: string | null;
  /** The stated contents of one `unit`. */
  containerSize?: PackSize;
}

type MeasuredAmount = OptionalAmount & Amount;

/** Amounts in these units do not change what is bought. */
const NEGLIGIBLE_UNITS = new Set<string | null>(['pinch', 'dash', 'splash', 'drizzle', 'drop', 'knob', 'sprinkle']);

const DIMENSIONS_BY_PRECISION: Dimension[] = ['mass', 'volume', 'count', 'other'];

function isMeasured(amount: OptionalAmount): amount is MeasuredAmount {
  return amount.quantity !== null && !NEGLIGIBLE_UNITS.has(amount.unit);
}

function estimateUnitGrams({ unit, containerSize }: OptionalAmount, food: Food | null): number | null {
  return containerSize ? estimatePackGrams(containerSize, food) : estimateGrams({ quantity: 1, unit }, food);
}

/** Returns `amount` in the unit of `target`, through stated or typical sizes if need be; null when there are none. */
function convertToTarget(amount: MeasuredAmount, target: OptionalAmount, food: Food | null): number | null {
  const [count, targetCount] = [amount.containerSize?.count, target.containerSize?.count];
  if (count && targetCount) return (amount.quantity * count) / targetCount;
  const hasOwnSize = amount.containerSize && target.containerSize;
  const quantity = hasOwnSize ? null : convertAmount(amount, target.unit, food);
  const [grams, targetGrams] = [estimateUnitGrams(amount, food), estimateUnitGrams(target, food)];
  return quantity ?? (grams && targetGrams && (amount.quantity * grams) / targetGrams);
}

function roundQuantity(quantity: number, unit: string | null): number {
  const roundedQuantity = quantity >= 100 ? Math.round(quantity) : Number(quantity.toPrecision(4));
  const isMeasure = ['mass', 'volume'].includes(getDimension(unit));
  return isMeasure ? roundedQuantity : Math.ceil(roundedQuantity * 4) / 4;
}

/** A container comes first, because it can say what the food is ("2 cans of tomatoes"). Else the most precise dimension. */
function listTargets(amounts: MeasuredAmount[]): MeasuredAmount[] {
  const container =
    amounts.find(({ containerSize }) => containerSize) ?? amounts.find(({ unit }) => isContainerUnit(unit ?? ''));
  if (container) return [container];
  const amountsByUnit = new Map(amounts.map(amount => [amount.unit, amount]));
  const dimension = DIMENSIONS_BY_PRECISION.find(candidate =>
    amounts.some(({ unit }) => getDimension(unit) === candidate),
  );
  return [...amountsByUnit.values()].filter(({ unit }) => getDimension(unit) === dimension);
}

export function canSumAmounts(amounts: OptionalAmount[], food: Food | null): boolean {
  const measuredAmounts = amounts.filter(isMeasured);
  const [target] = listTargets(measuredAmounts);
  return !target || measuredAmounts.every(measuredAmount => convertToTarget(measuredAmount, target, food) !== null);
}

/**
 * Sums convertible amounts in one of their own units: a container, else the largest unit of the most precise dimension
 * in which the total is at least 1. A count is rounded up to a quarter.
 */
export function sumAmounts(amounts: OptionalAmount[], food: Food | null): OptionalAmount {
  const measuredAmounts = amounts.filter(isMeasured);
  if (measuredAmounts.length <= 1)
    return measuredAmounts[0] ?? amounts.find(({ quantity }) => quantity !== null) ?? { quantity: null, unit: null };
  return listTargets(measuredAmounts)
    .map(target => {
      const total = measuredAmounts.reduce((sum, amount) => sum + (convertToTarget(amount, target, food) ?? 0), 0);
      return { ...target, quantity: roundQuantity(total, target.unit) };
    })
    .sort((first, second) => second.quantity - first.quantity)
    .reduce((best, total) => (total.quantity >= 1 ? total : best));
}
