import { convertAmount, getDimension } from '../../foods/units';
import type { PackSize, ProductDetails } from '../catalog.types';

const NUMBER = String.raw`[13]/[24]|\d+(?:[.,]\d+)?|\.\d+|\bhalf`;
const MEASURE_UNIT = String.raw`kgs?|kilo(?:gram)?s?|grams?|gms?|gr|g|ml|cl|lit(?:re|er)s?|ltr?|l|fl\.? ?oz|oz|ounces?|lbs?|pounds?|pints?|pt|quarts?|qt|gallons?|gal`;
const COUNT_UNIT = String.raw`packs?|pk|ct|count|each|ea|pieces?|pcs?|pce|s`;
const COUNTED_NOUN = String.raw`rolls?|slices|sheets|tablets|capsules|pods|sachets|cans|bottles|(?:tea ?)?bags|eggs`;

/** "500g", "6x55ml", "450-700g", "1kg - 2.7kg" and "330ml x 6". */
const MEASURE_PATTERN = new RegExp(
  String.raw`(?:(?<leadingCount>\d+) ?[x×] ?)?(?<![\d.,])(?<value>${NUMBER}) ?(?:(?<lowerUnit>kg|g)? ?[-–] ?(?<upperValue>${NUMBER}) ?)?` +
    String.raw`(?<unit>${MEASURE_UNIT})(?: ?[x×] ?(?<trailingCount>\d+)(?: ?(?:pack|pk))?)?(?![\p{L}\d])`,
  'giu',
);
const COUNT_PATTERN = new RegExp(
  String.raw`(?<![\d.,\p{L}])(?:(\d+)[ -]?(?:(?:${COUNT_UNIT})\b|(?=(?:${COUNTED_NOUN})\b))|(?:pack of |[x×] ?)(\d+)\b)`,
  'giu',
);
const LEADING_COUNT_PATTERN =
  /(?:^| )([2-9]|[1-4]\d) (?!(?:in|ply|minute|min|month|year|star|cheese|bean|spice|seed|grain)s?\b)\p{L}{3}/iu;

const UNITS_BY_SPELLING: readonly [RegExp, string][] = [
  [/^k/, 'kg'],
  [/^gal/, 'gallon'],
  [/^g/, 'g'],
  [/^(lb|pound)/, 'lb'],
  [/^l/, 'l'],
  [/^f/, 'fl oz'],
  [/^o/, 'oz'],
  [/^p/, 'pint'],
  [/^q/, 'quart'],
];

interface Measure {
  baseUnit: 'g' | 'ml';
  /** Grams or millilitres of one piece; the midpoint of a range. */
  pieceAmount: number;
  count: number | null;
}

function getCanonicalUnit(spelling: string): string {
  const unit = spelling.toLowerCase();
  return UNITS_BY_SPELLING.find(([pattern]) => pattern.test(unit))?.[1] ?? unit;
}

function parseNumber(text: string): number {
  const [numerator, denominator] = text.replace(/half/i, '1/2').split('/');
  if (denominator) return Number(numerator) / Number(denominator);
  return Number(text.replace(/,(?=\d{3}$)/, '').replace(',', '.'));
}

function parseMeasure(text: string): Measure | null {
  const groups = [...text.matchAll(MEASURE_PATTERN)].at(-1)?.groups;
  if (!groups?.value || !groups.unit) return null;
  const { value, unit, lowerUnit = unit, upperValue = value } = groups;
  const baseUnit = getDimension(getCanonicalUnit(unit)) === 'mass' ? 'g' : 'ml';
  const convertBound = (bound: string, boundUnit: string) =>
    convertAmount({ quantity: parseNumber(bound), unit: getCanonicalUnit(boundUnit) }, baseUnit, null) ?? 0;
  const upperAmount = convertBound(upperValue, unit);
  const lowerAmount = convertBound(value, lowerUnit);
  const isRange = lowerAmount <= upperAmount && lowerAmount * 5 >= upperAmount;
  const pieceAmount = isRange ? (lowerAmount + upperAmount) / 2 : upperAmount;
  const count = Number(groups.leadingCount ?? groups.trailingCount) || null;
  return pieceAmount > 0 ? { baseUnit, pieceAmount, count } : null;
}

function parseCount(text: string): number | null {
  const countMatch = [...text.replace(MEASURE_PATTERN, ' ').matchAll(COUNT_PATTERN)].at(-1);
  const count = countMatch ? Number(countMatch[1] ?? countMatch[2]) : /\bdozen\b/i.test(text) ? 12 : 0;
  return count > 1 ? count : null;
}

/** Returns `name` without its sizes and counts. */
export function removeSizes(name: string): string {
  return name.replace(MEASURE_PATTERN, ' ').replace(COUNT_PATTERN, ' ');
}

/** A measure in the name with a count in the size column ("Peaches 120g", "4 pack") describes one piece. */
export function parsePackSize({
  name,
  size,
  pricingUnit,
}: Pick<ProductDetails, 'name' | 'size' | 'pricingUnit'>): PackSize {
  if (pricingUnit === 'kg') return { grams: null, millilitres: null, count: null };
  const sizeMeasure = parseMeasure(size);
  const nameMeasure = parseMeasure(name);
  const measure = sizeMeasure ?? nameMeasure;
  const sizeCount = /^\d+$/.test(size) ? Number(size) || null : parseCount(size);
  const multiplier = measure?.count ?? (sizeMeasure ? null : sizeCount) ?? 1;
  const totalAmount = measure ? Math.round(measure.pieceAmount * multiplier * 100) / 100 : null;
  const leadingCount = Number(LEADING_COUNT_PATTERN.exec(removeSizes(name))?.[1]) || null;
  return {
    grams: measure?.baseUnit === 'g' ? totalAmount : null,
    millilitres: measure?.baseUnit === 'ml' ? totalAmount : null,
    count: measure?.count ?? sizeCount ?? nameMeasure?.count ?? parseCount(name) ?? leadingCount,
  };
}
