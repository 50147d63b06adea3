import type { ClassifiedProduct, OfferDetails, PackSize } from '../catalog/catalog.types';
import type { Food } from '../foods/food.types';
import { isKindOf } from '../foods/lexicon';
import { convertAmount, getDimension, type Amount } from '../foods/units';
import {
  estimateGrams,
  estimatePackGrams,
  getDefaultGrams,
  getDefaultPieceCount,
  isPieceUnit,
} from './typical-amounts';

/** What an item needs. `isPlural` tells "2 batteries" (pieces) from "2 milk" (packs). */
export interface Need {
  amount: Amount | null;
  food: Food | null;
  isPlural: boolean;
  /** The stated contents of one unit of `amount`. */
  containerSize?: PackSize | null;
  /** The purchase is at least what it would be without `amount`. */
  includesDefaultAmount?: boolean;
}

export interface Purchase {
  /** Whole packs, or kilograms for goods sold by weight. */
  quantity: number;
  /** False when the pack's size cannot be compared with the amount, or is unlike the stated container. */
  isAmountCovered: boolean;
}

/** Keeps floating-point noise (0.1 + 0.2 kg) and unit conversion (1 lb against 453 g) from adding a pack. */
const ROUNDING_TOLERANCE = 0.002;
/** A 400 g can serves for a 410 g or a 15 oz one. */
const CONTAINER_SIZE_TOLERANCE = 0.07;
const MIN_KILOGRAMS = 0.01;
const MIN_UNBAGGED_PIECE_GRAMS = 150;
/** Cloves in a bulb, stalks in a head, sprigs in a bunch. */
const PORTIONS_PER_UNSIZED_PACK = 10;
const MIN_UNINFLECTED_PIECE_COUNT = 3;

/** Units that name a whole retail pack, and those that may also be one piece of a multipack. */
const PACK_UNITS = new Set(
  'pack jar bag box carton tub pot tube punnet tray case crate container jug block loaf sack net bunch rack'.split(' '),
);
const MULTIPACK_UNITS = new Set('can bottle roll bar sachet envelope pouch pair'.split(' '));
const DEFAULT_PORTION_GRAMS = 2;

function roundUp(packCount: number): number {
  return Math.max(1, Math.ceil(packCount - ROUNDING_TOLERANCE));
}

/** A pack without a stated size is one piece only if it says so, or the piece is too large to be bagged. */
export function isLoosePiece(
  { details, classification: { packSize, aisle } }: ClassifiedProduct,
  food: Food | null,
): boolean {
  const text = `${details.name} ${details.size}`;
  if (aisle !== 'produce' || packSize.count || /\b(bunch|punnet|bag|pack|prepack)/i.test(text)) return false;
  if (/\b(each|ea|loose|single)\b/i.test(text)) return true;
  const pieceWeightGrams = food?.pieceWeightGrams ?? 0;
  return packSize.grams
    ? /approx/i.test(text) && packSize.grams < 2 * pieceWeightGrams
    : pieceWeightGrams >= MIN_UNBAGGED_PIECE_GRAMS;
}

function getPackGrams(product: ClassifiedProduct, food: Food | null): number | null {
  const packGrams = estimatePackGrams(product.classification.packSize, food);
  return packGrams ?? (isLoosePiece(product, food) ? (food?.pieceWeightGrams ?? null) : null);
}

function getNeededGrams(amount: Amount, food: Food | null): number {
  return estimateGrams(amount, food) ?? amount.quantity * DEFAULT_PORTION_GRAMS;
}

function isRetailUnit(unit: string | null): boolean {
  return unit !== null && (PACK_UNITS.has(unit) || MULTIPACK_UNITS.has(unit));
}

function getWeighedGrams({ amount, containerSize, food, isPlural }: Need): number {
  if (!amount) return getDefaultGrams(food, isPlural);
  const containerGrams = containerSize && estimatePackGrams(containerSize, food);
  if (containerGrams) return amount.quantity * containerGrams;
  if (isPieceUnit(amount.unit))
    return roundUp(amount.quantity) * (food?.pieceWeightGrams ?? getDefaultGrams(food, isPlural));
  return isRetailUnit(amount.unit) ? amount.quantity * getDefaultGrams(food, true) : getNeededGrams(amount, food);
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
  if (isRetailUnit(unit))
    return quantity * (isLoosePiece(product, need.food) ? getDefaultPieceCount(need.food, need.isPlural) : 1);
  if (count && ['slice', 'sheet', 'rasher', 'cube'].includes(unit ?? '')) return quantity / count;
  if (millilitres && getDimension(unit) === 'volume') return (convertAmount(amount, 'ml', null) ?? 0) / millilitres;
  if (getDimension(unit) === 'other' && !grams && !millilitres)
    return quantity / (PORTIONS_PER_UNSIZED_PACK * (count ?? 1));
  const packGrams = getPackGrams(product, need.food);
  return packGrams && getNeededGrams(amount, need.food) / packGrams;
}

/** Drinks, cans and yoghurts without a count are one piece of a multipack. A box of tea bags is not. */
function isSingleContainer({ classification: { aisle, foodId, packSize } }: ClassifiedProduct): boolean {
  return packSize.millilitres !== null || aisle === 'canned' || isKindOf(foodId ?? '', 'yoghurt');
}

/** Returns how many packs of `product` hold one container of `size`, or null when the sizes are not comparable. */
function getPacksPerContainer(size: PackSize, food: Food | null, product: ClassifiedProduct): number | null {
  const productCount = product.classification.packSize.count ?? (isSingleContainer(product) ? 1 : null);
  const countRatio = size.count && productCount && size.count / productCount;
  if (countRatio && !size.grams && !size.millilitres) return countRatio;
  const [grams, packGrams] = [estimatePackGrams(size, food), getPackGrams(product, food)];
  if (!grams || !packGrams) return countRatio;
  const isSameSize = Math.abs(grams / packGrams - 1) <= CONTAINER_SIZE_TOLERANCE;
  return Math.max(countRatio ?? 0, isSameSize ? 1 : grams / packGrams);
}

function calculateAmountPurchase(need: Need, product: ClassifiedProduct): Purchase {
  const { amount, containerSize, food, isPlural } = need;
  if (product.details.pricingUnit === 'kg') {
    return { quantity: Math.max(MIN_KILOGRAMS, Math.round(getWeighedGrams(need)) / 1000), isAmountCovered: true };
  }
  if (!amount)
    return { quantity: isLoosePiece(product, food) ? getDefaultPieceCount(food, isPlural) : 1, isAmountCovered: true };
  const packCount = getPackCount(amount, need, product);
  if (!containerSize) return { quantity: roundUp(packCount ?? 1), isAmountCovered: packCount !== null };
  const packsPerContainer = getPacksPerContainer(containerSize, food, product);
  if (!packsPerContainer) return { quantity: roundUp(packCount ?? 1), isAmountCovered: false };
  const coveringCount = amount.quantity * packsPerContainer;
  if (!MULTIPACK_UNITS.has(amount.unit ?? '')) return { quantity: roundUp(coveringCount), isAmountCovered: true };
  // Six cans are at least six pieces, and a large bottle is not a multipack of cans, although each holds as much.
  const pieceCount = product.classification.packSize.count ?? 0;
  const hasSmallerPieces = pieceCount * packsPerContainer > 1 + CONTAINER_SIZE_TOLERANCE;
  return { quantity: roundUp(Math.max(packCount ?? 0, coveringCount)), isAmountCovered: !hasSmallerPieces };
}

export function calculatePurchase(need: Need, product: ClassifiedProduct): Purchase {
  const purchase = calculateAmountPurchase(need, product);
  if (!need.includesDefaultAmount) return purchase;
  const defaultPurchase = calculateAmountPurchase({ ...need, amount: null }, product);
  return { ...purchase, quantity: Math.max(purchase.quantity, defaultPurchase.quantity) };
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
