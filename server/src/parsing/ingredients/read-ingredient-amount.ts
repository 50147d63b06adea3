import { readNumber } from '../amounts/numbers';
import { readAmount, readMeasure, readModifiedUnit, skipConversions } from '../amounts/read-amount';
import { indexPhrases, skipPhrase } from '../phrases';
import { getWord, isPunctuation, joinTokens, type Token } from '../tokens';

export interface IngredientAmount {
  quantity: number | null;
  unit: string | null;
  /** Sizes and other words that were read with the amount. */
  notes: string[];
  /** The index of the first token of the name. */
  end: number;
}

const PART_PHRASES =
  indexPhrases(`(the|) (finely|freshly|) (grated|pared|squeezed|) (juice|zest|rind|peel|seeds|leaves) (of|from),
  (the|) (finely|) (grated|) (zest|rind|juice) (and|&) (finely|) (grated|) (juice|zest|rind) (of|from)`);
const VAGUE_AMOUNT_PHRASES = indexPhrases(
  '(a|) few, a little, a bit of, some, several, plenty of, lots of, additional, more',
);
const LENGTH_UNIT_PHRASES = indexPhrases('(-|) (inch|inches|in|in .|cm|mm|"|inch-long|inch-thick) (long|thick|)');
const WHOLE_PHRASES = indexPhrases('whole, large, medium, small');

/** Returns the index after a length such as "2-inch" or "5cm/2in", else `index`. */
function skipLength(tokens: readonly Token[], index: number): number {
  const number = readNumber(tokens, index);
  const end = number ? skipPhrase(tokens, number.end, LENGTH_UNIT_PHRASES) : index;
  if (!number || end === number.end) return index;
  const conversion = getWord(tokens, end) === '/' ? readNumber(tokens, end + 1) : null;
  return conversion ? skipPhrase(tokens, conversion.end, LENGTH_UNIT_PHRASES) : end;
}

function skipOf(tokens: readonly Token[], index: number): number {
  return getWord(tokens, index) === 'of' ? index + 1 : index;
}

/** Reads a unit with no number before it: "pinch salt", "small handful parsley". */
function readBareUnit(tokens: readonly Token[], index: number): Pick<IngredientAmount, 'unit' | 'end'> | null {
  const unit = readModifiedUnit(tokens, index);
  const end = unit ? skipOf(tokens, unit.end) : index;
  return unit && tokens[end]?.kind === 'word' ? { unit: unit.unit, end } : null;
}

/** Reads a count of pieces with a stated size: "2-inch piece ginger", "4 6-ounce fillets", "1 whole 3 lb chicken". */
function readSizedPieces(tokens: readonly Token[], index: number): IngredientAmount | null {
  const count = skipLength(tokens, index) > index ? { value: 1, end: index } : readNumber(tokens, index);
  if (!count) return null;
  const sizeStart = skipPhrase(tokens, getWord(tokens, count.end) === 'x' ? count.end + 1 : count.end, WHOLE_PHRASES);
  const measure = readMeasure(tokens, sizeStart);
  const sizeEnd = measure ? skipConversions(tokens, measure.end) : skipLength(tokens, sizeStart);
  const unit = readBareUnit(tokens, sizeEnd);
  if (sizeEnd === sizeStart || (measure && unit)) return null;
  const notes = [joinTokens(tokens.slice(sizeStart, sizeEnd))];
  return { quantity: count.value, unit: null, notes, end: sizeEnd, ...unit };
}

function readLeadingAmount(tokens: readonly Token[], index: number): IngredientAmount | null {
  const sizedPieces = readSizedPieces(tokens, index);
  if (sizedPieces) return sizedPieces;
  const amount = readAmount(tokens, index);
  if (!amount) return null;
  const { quantity, unit, size, end } = amount;
  const isUnitTheName = unit !== null && (tokens[end]?.text === ',' || tokens.slice(end).every(isPunctuation));
  if (isUnitTheName) return { quantity, unit: null, notes: [], end: readNumber(tokens, index)?.end ?? index };
  return { quantity, unit, notes: size ? [size] : [], end };
}

/** Reads the amount at the start of an ingredient line whose brackets are already removed. */
export function readIngredientAmount(tokens: readonly Token[]): IngredientAmount {
  const partEnd = skipPhrase(tokens, 0, PART_PHRASES);
  const amount = readLeadingAmount(tokens, partEnd);
  if (amount) return { ...amount, notes: [joinTokens(tokens.slice(0, Math.max(partEnd - 1, 0))), ...amount.notes] };
  const vagueEnd = skipPhrase(tokens, 0, VAGUE_AMOUNT_PHRASES);
  const unit = readBareUnit(tokens, vagueEnd);
  const quantity = unit && vagueEnd === 0 ? 1 : null;
  return { quantity, unit: null, notes: [joinTokens(tokens.slice(0, vagueEnd))], end: vagueEnd, ...unit };
}
