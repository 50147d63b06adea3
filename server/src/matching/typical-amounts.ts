import type { PackSize } from '../catalog/catalog.types';
import type { Aisle, Food } from '../foods/food.types';
import { convertAmount, type Amount } from '../foods/units';

const DEFAULT_WEIGHED_GRAMS = 500;
const DEFAULT_SMALL_WEIGHED_GRAMS = 250;
const MIN_LOOSE_PIECE_GRAMS = 50;
const MAX_DEFAULT_PIECE_COUNT = 5;
const CAN_OF_FISH_GRAMS = 150;

const PIECE_UNITS = new Set('piece head bulb ear link'.split(' '));
const GRAMS_BY_PORTION_UNIT = new Map(
  Object.entries({
    clove: 5,
    slice: 25,
    rasher: 25,
    strip: 25,
    stalk: 40,
    rib: 40,
    spear: 20,
    stick: 10,
    handful: 30,
    scoop: 60,
    glass: 200,
  }),
);
/** The containers that are about one size throughout an aisle. A pack, a bag or a box can be any size. */
const CONTAINER_GRAMS_BY_AISLE: Partial<Record<Aisle, ReadonlyMap<string, number>>> = {
  produce: new Map([['can', 400]]),
  canned: new Map([['can', 400]]),
  'meat-fish': new Map([['can', CAN_OF_FISH_GRAMS]]),
  bakery: new Map([['loaf', 700]]),
  'sauces-oils': new Map(Object.entries({ jar: 250, bottle: 250 })),
  breakfast: new Map([['jar', 350]]),
  drinks: new Map([['can', 330]]),
  alcohol: new Map([['can', 330]]),
};

export function isPieceUnit(unit: string | null): boolean {
  return unit === null || PIECE_UNITS.has(unit);
}

function getTypicalUnitGrams(unit: string | null, food: Food | null): number | undefined {
  if (isPieceUnit(unit)) return food?.pieceWeightGrams ?? undefined;
  if (unit === 'can' && food?.animalOrigins.includes('seafood')) return CAN_OF_FISH_GRAMS;
  return GRAMS_BY_PORTION_UNIT.get(unit ?? '') ?? CONTAINER_GRAMS_BY_AISLE[food?.aisle ?? 'other']?.get(unit ?? '');
}

/** Returns the weight of `amount`, or null when its unit has no typical size. Without a density, 1 ml counts as 1 g. */
export function estimateGrams(amount: Amount, food: Food | null): number | null {
  const unitGrams = getTypicalUnitGrams(amount.unit, food);
  const typicalGrams = unitGrams ? amount.quantity * unitGrams : null;
  return convertAmount(amount, 'g', food) ?? convertAmount(amount, 'ml', null) ?? typicalGrams;
}

/** Returns the weight of a pack, or null when neither its measure nor the weight of its pieces is known. */
export function estimatePackGrams({ grams, millilitres, count }: PackSize, food: Food | null): number | null {
  if (grams) return grams;
  if (millilitres) return estimateGrams({ quantity: millilitres, unit: 'ml' }, food);
  return count && estimateGrams({ quantity: count, unit: null }, food);
}

export function isSoldByPiece(food: Food | null): boolean {
  return food?.aisle === 'produce' && (food.pieceWeightGrams ?? 0) >= MIN_LOOSE_PIECE_GRAMS;
}

/** Returns the pieces to buy when no amount is stated: "bananas" means several and "cucumber" one. */
export function getDefaultPieceCount(food: Food | null, isPlural: boolean): number {
  if (!isPlural || !food?.pieceWeightGrams) return 1;
  return Math.max(1, Math.min(MAX_DEFAULT_PIECE_COUNT, Math.round(DEFAULT_WEIGHED_GRAMS / food.pieceWeightGrams)));
}

/** Returns the weight to buy when no amount is stated. */
export function getDefaultGrams(food: Food | null, isPlural: boolean): number {
  if (food?.aisle !== 'produce')
    return food?.aisle === 'meat-fish' ? DEFAULT_WEIGHED_GRAMS : DEFAULT_SMALL_WEIGHED_GRAMS;
  if (!food.pieceWeightGrams) return DEFAULT_WEIGHED_GRAMS;
  if (isPlural && !isSoldByPiece(food)) return DEFAULT_SMALL_WEIGHED_GRAMS;
  return getDefaultPieceCount(food, isPlural) * food.pieceWeightGrams;
}
