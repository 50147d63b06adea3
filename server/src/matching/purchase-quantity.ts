import type { ClassifiedProduct, OfferDetails } from '../catalog/catalog.types';
import type { Food } from '../foods/food.types';
import { convertAmount, getDimension, type Amount } from '../foods/units';

/** What an item needs. `isPlural` tells "2 batteries" (pieces) from "2 milk" (packs). */
export interface Need {
  amount: Amount | null;
  food: Food | null;
  isPlural: boolean;
}

export interface Purchase {
  /** Whole packs, or kilograms for goods sold by weight. */
  quantity: number;
  /** False when the pack's size cannot be compared with the amount, so one pack is assumed. */
  isAmountCovered: boolean;
}

/** Keeps floating-point noise (0.1 + 0.2 kg) and unit conversion (1 lb against 453 g) from adding a pack. */
const ROUNDING_TOLERANCE = 0.002;
const MIN_KILOGRAMS = 0.01;
const DEFAULT_WEIGHED_GRAMS = 500;
const DEFAULT_SMALL_WEIGHED_GRAMS = 250;
const MIN_LOOSE_PIECE_GRAMS = 50;
const MIN_UNBAGGED_PIECE_GRAMS = 150;
/** Cloves in a bulb, stalks in a head, sprigs in a bunch. */
const PORTIONS_PER_UNSIZED_PACK = 10;
const MAX_DEFAULT_PIECE_COUNT = 5;
const MIN_UNINFLECTED_PIECE_COUNT = 3;

/** Units that name a whole retail pack, and those that may also be one piece of a multipack. */
const PACK_UNITS = new Set(
  'pack jar bag box carton tub pot tube punnet tray case crate container jug block loaf sack net bunch rack'.split(' '),
);
const MULTIPACK_UNITS = new Set('can bottle roll bar sachet envelope pouch pair'.split(' '));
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
const DEFAULT_PORTION_GRAMS = 2;

function roundUp(packCount: number): number {
  return Math.max(1, Math.ceil(packCount - ROUNDING_TOLERANCE));
}

/** A pack without a stated size is one piece only if it says so, or the piece is too large to be bagged. */
function isLoosePiece({ details, classification: { packSize, aisle } }: ClassifiedProduct, food: Food | null): boolean {
  const text = `${details.name} ${details.size}`;
  if (aisle !== 'produce' || packSize.count || /\b(bunch|punnet|bag|pack|prepack)/i.test(text)) return false;
  if (/\b(each|ea|loose|single)\b/i.test(text)) return true;
  const pieceWeightGrams = food?.pieceWeightGrams ?? 0;
  return packSize.grams
    ? /approx/i.test(text) && packSize.grams < 2 * pieceWeightGrams
    : pieceWeightGrams >= MIN_UNBAGGED_PIECE_GRAMS;
}

function getPackGrams(product: ClassifiedProduct, food: Food | null): number | null {
  const { grams, millilitres, count } = product.classification.packSize;
  if (grams) return grams;
  if (millilitres) return millilitres * (food?.densityGramsPerMl ?? 1);
  const pieceCount = count ?? (isLoosePiece(product, food) ? 1 : null);
  return pieceCount && food?.pieceWeightGrams ? pieceCount * food.pieceWeightGrams : null;
}

/** Without a density, a millilitre counts as a gram. */
function getNeededGrams(amount: Amount, food: Food | null): number {
  const portionGrams = GRAMS_BY_PORTION_UNIT.get(amount.unit ?? '') ?? DEFAULT_PORTION_GRAMS;
  return convertAmount(amount, 'g', food) ?? convertAmount(amount, 'ml', null) ?? amount.quantity * portionGrams;
}

function isPieceUnit(unit: string | null): boolean {
  return unit === null || PIECE_UNITS.has(unit);
}

function isRetailUnit(unit: string | null): boolean {
  return unit !== null && (PACK_UNITS.has(unit) || MULTIPACK_UNITS.has(unit));
}

/** "Bananas" means several and "a cucumber" one. */
function getDefaultPieceCount({ food, isPlural }: Need): number {
  if (!isPlural || !food?.pieceWeightGrams) return 1;
  return Math.max(1, Math.min(MAX_DEFAULT_PIECE_COUNT, Math.round(DEFAULT_WEIGHED_GRAMS / food.pieceWeightGrams)));
}

function getDefaultGrams(need: Need): number {
  const { food } = need;
  if (food?.aisle !== 'produce')
    return food?.aisle === 'meat-fish' ? DEFAULT_WEIGHED_GRAMS : DEFAULT_SMALL_WEIGHED_GRAMS;
  if (!food.pieceWeightGrams) return DEFAULT_WEIGHED_GRAMS;
  const isSmallPlural = need.isPlural && food.pieceWeightGrams < MIN_LOOSE_PIECE_GRAMS;
  return isSmallPlural ? DEFAULT_SMALL_WEIGHED_GRAMS : getDefaultPieceCount(need) * food.pieceWeightGrams;
}

function getWeighedGrams(need: Need): number {
  const { amount, food } = need;
  if (!amount) return getDefaultGrams(need);
  if (isPieceUnit(amount.unit)) return roundUp(amount.quantity) * (food?.pieceWeightGrams ?? getDefaultGrams(need));
  return isRetailUnit(amount.unit)
    ? amount.quantity * getDefaultGrams({ ...need, isPlural: true })
    : getNeededGrams(amount, food);
}

/** "2 milk" and "2 bacon" count packs. "4 naan" counts pieces, although the name is not plural. */
function isCountedInPieces(pieceCount: number, { amount, food, isPlural }: Need): boolean {
  if (isPlural || pieceCount <= 1 || amount?.unit === 'piece' || food?.aisle === 'produce') return true;
  return Boolean(food?.pieceWeightGrams) && pieceCount >= MIN_UNINFLECTED_PIECE_COUNT;
}

function getPackCountForPieces(pieceCount: number, need: Need, product: ClassifiedProduct): number | null {
  const { count } = product.classification.packSize;
  const pieceWeightGrams = need.food?.pieceWeightGrams;
  if (!isCountedInPieces(pieceCount, need) || isLoosePiece(product, need.food)) return pieceCount;
  if (count) return pieceCount / count;
  const packGrams = getPackGrams(product, need.food);
  if (!pieceWeightGrams) return need.food?.aisle === 'herbs-spices' ? 1 : pieceCount;
  if (packGrams) return Math.min(pieceCount, (pieceCount * pieceWeightGrams) / packGrams);
  return need.isPlural ? null : pieceCount;
}

/** Returns the fractional number of packs that hold `amount`, or null when the sizes are not comparable. */
function getPackCount(amount: Amount, need: Need, product: ClassifiedProduct): number | null {
  const { quantity, unit } = amount;
  const { count, grams, millilitres } = product.classification.packSize;
  if (isPieceUnit(unit)) return getPackCountForPieces(quantity, need, product);
  if (MULTIPACK_UNITS.has(unit ?? '')) return quantity / (count ?? 1);
  if (isRetailUnit(unit)) return quantity * (isLoosePiece(product, need.food) ? getDefaultPieceCount(need) : 1);
  if (count && ['slice', 'sheet', 'rasher', 'cube'].includes(unit ?? '')) return quantity / count;
  if (millilitres && getDimension(unit) === 'volume') return (convertAmount(amount, 'ml', null) ?? 0) / millilitres;
  if (getDimension(unit) === 'other' && !grams && !millilitres)
    return quantity / (PORTIONS_PER_UNSIZED_PACK * (count ?? 1));
  const packGrams = getPackGrams(product, need.food);
  return packGrams && getNeededGrams(amount, need.food) / packGrams;
}

export function calculatePurchase(need: Need, product: ClassifiedProduct): Purchase {
  if (product.details.pricingUnit === 'kg') {
    return { quantity: Math.max(MIN_KILOGRAMS, Math.round(getWeighedGrams(need)) / 1000), isAmountCovered: true };
  }
  if (!need.amount)
    return { quantity: isLoosePiece(product, need.food) ? getDefaultPieceCount(need) : 1, isAmountCovered: true };
  const packCount = getPackCount(need.amount, need, product);
  return { quantity: roundUp(packCount ?? 1), isAmountCovered: packCount !== null };
}

/** Rounds a quantity that the person set to what the branch can sell: whole packs, or grams. */
export function roundPurchaseQuantity(quantity: number, { details }: ClassifiedProduct): number {
  return details.pricingUnit === 'kg' ? Math.max(MIN_KILOGRAMS, Math.round(quantity * 1000) / 1000) : roundUp(quantity);
}

type Prices = Pick<OfferDetails, 'priceCents' | 'promoPriceCents'>;

export function getEffectivePriceCents({ priceCents, promoPriceCents }: Prices): number {
  return promoPriceCents ?? priceCents;
}

/** Multiplies in integer thousandths, so that the line is rounded exactly once, half up. */
export function calculateLineTotalCents(purchaseQuantity: number, offer: Prices): number {
  return Math.round((Math.round(purchaseQuantity * 1000) * getEffectivePriceCents(offer)) / 1000);
}
