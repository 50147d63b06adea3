import type { Food } from './food.types';

const GRAMS_PER_UNIT = { g: 1, mg: 0.001, kg: 1000, oz: 28.3495, lb: 453.592 } as const;

const MILLILITRES_PER_UNIT = {
  ml: 1,
  cl: 10,
  dl: 100,
  l: 1000,
  tsp: 5,
  tbsp: 15,
  cup: 250,
  'fl oz': 29.5735,
  pint: 568.261,
  quart: 946.353,
  gallon: 3785.41,
} as const;

export type Dimension = 'mass' | 'volume' | 'count' | 'other';

/** `unit` is canonical and singular ("g", "tbsp", "can", "clove"), or null for a count. */
export interface Amount {
  quantity: number;
  unit: string | null;
}

const gramsByUnit = new Map<string, number>(Object.entries(GRAMS_PER_UNIT));
const millilitresByUnit = new Map<string, number>(Object.entries(MILLILITRES_PER_UNIT));

export function getDimension(unit: string | null): Dimension {
  if (unit === null) return 'count';
  if (gramsByUnit.has(unit)) return 'mass';
  return millilitresByUnit.has(unit) ? 'volume' : 'other';
}

type FoodMeasures = Pick<Food, 'pieceWeightGrams' | 'densityGramsPerMl'>;

function getGramsPerUnit(unit: string | null, food: FoodMeasures | null): number | null {
  if (unit === null) return food?.pieceWeightGrams ?? null;
  const millilitres = millilitresByUnit.get(unit);
  if (millilitres === undefined) return gramsByUnit.get(unit) ?? null;
  return food?.densityGramsPerMl ? millilitres * food.densityGramsPerMl : null;
}

/**
 * Returns `amount` in `targetUnit`, or null when the units are not convertible.
 * Conversion between count, volume and mass uses the piece weight and density of `food`.
 */
export function convertAmount(amount: Amount, targetUnit: string | null, food: FoodMeasures | null): number | null {
  if (amount.unit === targetUnit) return amount.quantity;
  const sourceMillilitres = millilitresByUnit.get(amount.unit ?? '');
  const targetMillilitres = millilitresByUnit.get(targetUnit ?? '');
  if (sourceMillilitres && targetMillilitres) return (amount.quantity * sourceMillilitres) / targetMillilitres;
  const sourceGrams = getGramsPerUnit(amount.unit, food);
  const targetGrams = getGramsPerUnit(targetUnit, food);
  return sourceGrams && targetGrams ? (amount.quantity * sourceGrams) / targetGrams : null;
}

/** The unit can say what the food is: "2 tins of tomatoes" are canned tomatoes. */
export function isCannedByUnit(food: Pick<Food, 'aisle'> | null, unit: string | null): boolean {
  return unit === 'can' && (food?.aisle === 'produce' || food?.aisle === 'meat-fish');
}
