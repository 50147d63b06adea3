import { createWordSet, hasPhraseAt, indexPhrases, skipPhrase } from '../phrases';
import { getWord, tokenize, type Token } from '../tokens';
import { readNumber, type NumberMatch } from './numbers';

/** "12 pack cola" is one pack of 12, but "2 pack bacon" is two packs. */
const MIN_UNCOUNTED_MULTIPACK_SIZE = 4;
const PACK_PHRASES =
  indexPhrases(`(-|) (pack|packs|pk|pks|multipack|multipacks), (-|) (count|ct) (pack|packs|box|boxes|carton|cartons|bag|bags|),
  (-|) (roll|can|bottle|piece|bar|egg) (pack|packs|multipack|case|cases|box|boxes|carton|cartons)`);
const PLURAL_PACK_WORDS = createWordSet('packs pks multipacks cases boxes cartons bags');
const TWIN_PACK_PHRASES = indexPhrases('(twin|double) (pack|packs), twinpack, twin-pack');

/** Reads the single token "six-pack" or "sixpack". */
function readCompoundWord(tokens: readonly Token[], index: number): NumberMatch | null {
  const numberText = /^(.+?)-?packs?$/.exec(getWord(tokens, index))?.[1];
  const number = numberText ? readNumber(tokenize(numberText), 0) : null;
  return number && number.value > 1 ? { value: number.value, end: index + 1 } : null;
}

/**
 * Reads the number of pieces in "6 pack", "six-pack", "12pk", "18 count" or "9 roll pack". `isCounted` says that a
 * count comes before it, as in "two six packs"; without one, "six packs" and "2 pack bacon" count packs.
 */
export function readMultipack(tokens: readonly Token[], index: number, isCounted: boolean): NumberMatch | null {
  if (hasPhraseAt(tokens, index, TWIN_PACK_PHRASES))
    return { value: 2, end: skipPhrase(tokens, index, TWIN_PACK_PHRASES) };
  const number = readNumber(tokens, index);
  if (!number) return readCompoundWord(tokens, index);
  const end = skipPhrase(tokens, number.end, PACK_PHRASES);
  if (end === number.end || number.value < 2 || !Number.isInteger(number.value)) return null;
  const isSpelledOut = end > number.end + 1;
  const isOnePack = number.value >= MIN_UNCOUNTED_MULTIPACK_SIZE && !PLURAL_PACK_WORDS.has(getWord(tokens, end - 1));
  const isSingularOf = getWord(tokens, end - 1) === 'pack' && getWord(tokens, end) === 'of' && number.value > 2;
  return isCounted || isSpelledOut || isOnePack || isSingularOf ? { value: number.value, end } : null;
}

export function formatMultipackSize(pieceCount: number): string {
  return `${pieceCount} pack`;
}

/** Adds the measure of one piece to the size of a multipack: "6 pack" and "330 ml" give "6 x 330 ml". */
export function addPieceMeasure(size: string | null, measureText: string): string {
  return size?.endsWith(' pack') ? size.replace(/pack$/, `x ${measureText}`) : measureText;
}
