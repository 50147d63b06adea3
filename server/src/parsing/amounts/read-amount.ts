import { convertAmount, getDimension } from '../../foods/units';
import { indexPhrases, skipPhrase } from '../phrases';
import { getWord, joinTokens, type Token } from '../tokens';
import { addPieceMeasure, formatMultipackSize, readMultipack } from './multipacks';
import { isNumberInName } from './name-numbers';
import { addSpokenFraction, readNumber, type NumberMatch } from './numbers';
import { isContainerUnit, readUnit, type UnitMatch } from './unit-names';

export interface AmountMatch {
  quantity: number;
  unit: string | null;
  /** The size of each piece or container: "400 g" in "2 × 400 g tins". */
  size: string | null;
  /** The index of the first token after the amount. */
  end: number;
}

interface Measure extends UnitMatch {
  quantity: number;
}

const MAX_QUANTITY = 100_000;
const MAX_SIZE_TOKEN_COUNT = 14;
const APPROXIMATION_PHRASES = indexPhrases(
  'about, around, roughly, approximately, approx (.|), ~, at least, up to, (a|) (scant|generous|heaping|heaped|good)',
);
const UNIT_MODIFIER_PHRASES =
  indexPhrases(`(very|extra|) (small|large|big|thin|thick), medium, med, md, lg, sm, little, whole, full,
  (small|medium|large|thumb) (-|) (size|sized), (medium-size|medium-sized|thumb-sized|thumb-size), heaped, heaping, level, rounded,
  scant, generous, good, packed, tiny, more, extra, new, fresh, fat, family size`);
const MULTIPLICATION_PHRASES = indexPhrases('x, ×, *, times, by, lots of, (small|little|big|large|) (thing|things) of');
const CONTENTS_PHRASES = indexPhrases('of, x, ×');
const PARTITIVE_PHRASES = indexPhrases('of (the|those|these)');
const SUM_PHRASES = indexPhrases('plus, +, and');
/** The container itself says what the food is: 400 g of tomatoes is not a 400 g tin of them. */
const PRESERVING_UNITS = ['can', 'jar'];
/** With nothing after it, one of these is the item: "an 800 g loaf". */
const FOOD_UNITS = ['loaf', 'roll', 'bar'];

function isMeasureUnit(unit: string): boolean {
  return getDimension(unit) !== 'other';
}

/** Reads a mass or a volume: "400 g", "14-ounce". */
export function readMeasure(tokens: readonly Token[], index: number): Measure | null {
  const number = readNumber(tokens, index);
  const unit = number && readUnit(tokens, getWord(tokens, number.end) === '-' ? number.end + 1 : number.end);
  return number && unit && isMeasureUnit(unit.unit) ? { ...unit, quantity: number.value } : null;
}

/** Adds the smaller unit of "1 lb 2 oz" or "1 cup plus 2 tbsp". */
function addMinorMeasure(tokens: readonly Token[], major: Measure): Measure {
  const minor = readMeasure(tokens, skipPhrase(tokens, major.end, SUM_PHRASES));
  const addend = minor && minor.unit !== major.unit ? convertAmount(minor, major.unit, null) : null;
  return minor && addend && addend < 1 ? { ...major, quantity: major.quantity + addend, end: minor.end } : major;
}

/** Skips the conversions in "350g/12oz" and "500g/1lb 2oz". */
export function skipConversions(tokens: readonly Token[], index: number): number {
  let end = index;
  while (getWord(tokens, end) === '/') {
    const conversion = readMeasure(tokens, end + 1);
    if (!conversion) break;
    end = addMinorMeasure(tokens, conversion).end;
  }
  return end;
}

/** Reads a unit after an optional modifier: "heaped tbsp", "small bunch". */
export function readModifiedUnit(tokens: readonly Token[], index: number): UnitMatch | null {
  return readUnit(tokens, skipPhrase(tokens, index, UNIT_MODIFIER_PHRASES));
}

function readBracketedSize(tokens: readonly Token[], index: number): Pick<AmountMatch, 'size' | 'end'> | null {
  if (getWord(tokens, index) !== '(') return null;
  const content = tokens.slice(index + 1, index + MAX_SIZE_TOKEN_COUNT);
  const length = content.findIndex(({ text }) => text === ')');
  const sizeTokens = content.slice(0, Math.max(length, 0));
  return sizeTokens.some(({ kind }) => kind === 'number')
    ? { size: joinTokens(sizeTokens), end: index + length + 2 }
    : null;
}

function formatMeasure({ quantity, unit }: Measure): string {
  return `${quantity} ${unit}`;
}

/** Reads what follows the count in "2 × 400 g tins", "a 2 kg bag" or "3 x 500 g". */
function readSizedUnit(tokens: readonly Token[], count: number, measure: Measure): AmountMatch {
  const end = skipConversions(tokens, measure.end);
  const container = readModifiedUnit(tokens, end);
  const isCountedByContainer = container && (count !== 1 || PRESERVING_UNITS.includes(container.unit));
  if (isCountedByContainer) return { quantity: count, size: formatMeasure(measure), ...container };
  return { quantity: count * measure.quantity, unit: measure.unit, size: null, end: container?.end ?? end };
}

/** Reads `packCount` multipacks and what each holds: the "of 330 ml cans" after "a 6 pack". */
function readPackContents(tokens: readonly Token[], packCount: number, multipack: NumberMatch): AmountMatch {
  const start = skipPhrase(tokens, multipack.end, CONTENTS_PHRASES);
  const measure = readMeasure(tokens, start);
  const piece = readUnit(tokens, measure?.end ?? start);
  const isPieceNamed = piece && isContainerUnit(piece.unit) && getWord(tokens, piece.end) === 'of';
  const size = formatMultipackSize(multipack.value);
  return {
    quantity: packCount,
    unit: 'pack',
    size: measure ? addPieceMeasure(size, formatMeasure(measure)) : size,
    end: isPieceNamed ? piece.end : (measure?.end ?? multipack.end),
  };
}

function readMeasuredAmount(tokens: readonly Token[], measure: Measure): AmountMatch {
  const { value: quantity, end } = addSpokenFraction(tokens, { value: measure.quantity, end: measure.end });
  const total = addMinorMeasure(tokens, { ...measure, quantity, end });
  const upperBound = ['-', '–', 'to'].includes(getWord(tokens, end)) ? readMeasure(tokens, end + 1) : null;
  const amount = upperBound ?? total;
  const conversionsEnd = skipConversions(tokens, amount.end);
  const container = readUnit(tokens, conversionsEnd);
  const isName = container?.end === tokens.length && FOOD_UNITS.includes(container.unit);
  const isSingleContainer = container && isContainerUnit(container.unit) && !isName;
  return isSingleContainer ? readSizedUnit(tokens, 1, amount) : { ...amount, size: null, end: conversionsEnd };
}

/** "Two fifty grams" is 250 g. */
function isHundredsAndTens(hundreds: number, { quantity, unit }: Measure): boolean {
  return hundreds > 1 && hundreds < 10 && quantity >= 10 && quantity < 100 && ['g', 'ml'].includes(unit);
}

function readAfterNumber(tokens: readonly Token[], { value: quantity, end }: NumberMatch): AmountMatch {
  const index = skipPhrase(tokens, end, MULTIPLICATION_PHRASES);
  const measure = readMeasure(tokens, index);
  const isSpoken = measure && index === end && tokens[index]?.kind === 'word' && !readModifiedUnit(tokens, measure.end);
  if (isSpoken && isHundredsAndTens(quantity, measure))
    return { ...measure, quantity: 100 * quantity + measure.quantity, size: null };
  if (measure) return readSizedUnit(tokens, quantity, measure);
  const multipack = readMultipack(tokens, index, true);
  if (multipack) return readPackContents(tokens, quantity, multipack);
  const { size, end: unitIndex } = readBracketedSize(tokens, index) ?? { size: null, end: index };
  const isHyphenated = getWord(tokens, unitIndex) === '-' && tokens[unitIndex]?.isAttached;
  const unit = readModifiedUnit(
    tokens,
    isHyphenated ? unitIndex + 1 : skipPhrase(tokens, unitIndex, PARTITIVE_PHRASES),
  );
  if (!unit) return { quantity, unit: null, size, end: unitIndex };
  return isMeasureUnit(unit.unit) ? readMeasuredAmount(tokens, { quantity, ...unit }) : { quantity, size, ...unit };
}

/** Reads the amount that starts at `index`, with the "of" after it. Returns null when none starts there. */
export function readAmount(tokens: readonly Token[], index: number): AmountMatch | null {
  const start = skipPhrase(tokens, index, APPROXIMATION_PHRASES);
  const number = readNumber(tokens, start);
  if (number && isNumberInName(tokens, start, number.end)) return null;
  const multipack = readMultipack(tokens, start, false);
  const numberedAmount = multipack ? readPackContents(tokens, 1, multipack) : number && readAfterNumber(tokens, number);
  const amount = numberedAmount ?? readUnitWithoutNumber(tokens, start);
  const quantity = Number(amount?.quantity.toFixed(4));
  return amount && quantity > 0 && quantity <= MAX_QUANTITY ? readContents(tokens, { ...amount, quantity }) : null;
}

/** Reads the "of" after `amount`, and the size in "two packs of 4 yoghurts" or "a bag of 500 g pasta". */
function readContents(tokens: readonly Token[], amount: AmountMatch): AmountMatch {
  if (getWord(tokens, amount.end) !== 'of') return amount;
  const start = amount.end + 1;
  const number = amount.unit && isContainerUnit(amount.unit) ? readNumber(tokens, start) : null;
  if (!number || isNumberInName(tokens, start, number.end)) return { ...amount, end: start };
  const measure = readMeasure(tokens, start);
  if (measure) return { ...amount, size: formatMeasure(measure), end: measure.end };
  if (number.value <= 1) return { ...amount, end: start };
  const { size, end } = readPackContents(tokens, amount.quantity, number);
  return { ...amount, size, end: getWord(tokens, end) === 'of' ? end + 1 : end };
}

/** Reads "pinch of" or "large bag of" as one of that unit. */
function readUnitWithoutNumber(tokens: readonly Token[], index: number): AmountMatch | null {
  const unit = readModifiedUnit(tokens, index);
  if (!unit || getWord(tokens, unit.end) !== 'of') return null;
  return { quantity: 1, unit: unit.unit, size: null, end: unit.end };
}
