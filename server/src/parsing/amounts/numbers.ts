import { hasPhraseAt, indexPhrases, skipPhrase } from '../phrases';
import { getWord, type Token } from '../tokens';

/** A value and the index of the first token after it. */
export interface NumberMatch {
  value: number;
  end: number;
}

const UNITS_AND_TEENS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUE_BY_WORD = new Map([
  ...UNITS_AND_TEENS.map((word, index) => [word, index + 1] as const),
  ...TENS.flatMap((tensWord, tensIndex) => [
    [tensWord, 20 + tensIndex * 10] as const,
    ...UNITS_AND_TEENS.slice(0, 9).map((word, index) => [`${tensWord}-${word}`, 21 + tensIndex * 10 + index] as const),
  ]),
]);
const FRACTION_BY_WORD = new Map([
  ...Object.entries({ half: 1 / 2, third: 1 / 3, thirds: 1 / 3, quarter: 1 / 4, quarters: 1 / 4 }),
  ...Object.entries({ 'one-half': 1 / 2, 'one-third': 1 / 3, 'two-thirds': 2 / 3 }),
  ...Object.entries({ 'one-quarter': 1 / 4, 'three-quarters': 3 / 4 }),
]);
const MULTIPLIER_BY_WORD = new Map(Object.entries({ dozen: 12, dozens: 12, doz: 12, 'half-dozen': 6 }));
const SCALE_BY_WORD = new Map(Object.entries({ hundred: 100, thousand: 1000 }));
const COUPLE_PHRASES = indexPhrases('(a|) couple (of|)');
const ARTICLE_PHRASES = indexPhrases('a, an, another');
const FRACTION_SUFFIX_PHRASES = indexPhrases('(of|) (a|an)');
const RANGE_PHRASES = indexPhrases('-, –, —, to, or, - to');
/** Every word that a number can start with. Several readers try each token, and most tokens are none of these. */
const FIRST_WORDS = new Set(
  [VALUE_BY_WORD, FRACTION_BY_WORD, MULTIPLIER_BY_WORD, SCALE_BY_WORD, COUPLE_PHRASES, ARTICLE_PHRASES].flatMap(map => [
    ...map.keys(),
  ]),
);

function parseNumeral(text: string): number {
  const [numerator = '', denominator = '1'] = text.normalize('NFKC').split(/[/⁄]/);
  const hasThousandsSeparator = /^[1-9]\d{0,2},\d{3}$/.test(numerator);
  return Number(numerator.replace(',', hasThousandsSeparator ? '' : '.')) / Number(denominator);
}

function readNumeral(tokens: readonly Token[], index: number): NumberMatch | null {
  const token = tokens[index];
  if (token?.kind !== 'number') return null;
  const value = parseNumeral(token.text);
  const fractionIndex = ['-', 'and', '&'].includes(getWord(tokens, index + 1)) ? index + 2 : index + 1;
  const fractionToken = tokens[fractionIndex];
  const isMixedNumber =
    Number.isInteger(value) && fractionToken?.kind === 'number' && /[^\d.,]/.test(fractionToken.text);
  return isMixedNumber
    ? { value: value + parseNumeral(fractionToken.text), end: fractionIndex + 1 }
    : { value, end: index + 1 };
}

function readWordsBelowHundred(tokens: readonly Token[], index: number): NumberMatch | null {
  const compoundValue = VALUE_BY_WORD.get(`${getWord(tokens, index)}-${getWord(tokens, index + 1)}`);
  if (compoundValue) return { value: compoundValue, end: index + 2 };
  const value = VALUE_BY_WORD.get(getWord(tokens, index));
  return value ? { value, end: index + 1 } : null;
}

/** Reads "seven", "two hundred and fifty", "a thousand" or "one point five". */
function readNumberWords(tokens: readonly Token[], index: number): NumberMatch | null {
  const leading = readWordsBelowHundred(tokens, index);
  const end = leading?.end ?? skipPhrase(tokens, index, ARTICLE_PHRASES);
  const scale = SCALE_BY_WORD.get(getWord(tokens, end));
  if (scale && getWord(tokens, end + 1) !== 'island') {
    const remainder = readWordsBelowHundred(tokens, getWord(tokens, end + 1) === 'and' ? end + 2 : end + 1);
    return { value: (leading?.value ?? 1) * scale + (remainder?.value ?? 0), end: remainder?.end ?? end + 1 };
  }
  const decimals = leading && getWord(tokens, end) === 'point' ? readWordsBelowHundred(tokens, end + 1) : null;
  return leading && decimals ? { value: Number(`${leading.value}.${decimals.value}`), end: decimals.end } : leading;
}

/** Reads "half a", "a quarter" or "three quarters of a". */
function readFractionWords(tokens: readonly Token[], index: number): NumberMatch | null {
  const numerator = readWordsBelowHundred(tokens, index);
  const fractionIndex = numerator?.end ?? skipPhrase(tokens, index, ARTICLE_PHRASES);
  const fractionWord = getWord(tokens, fractionIndex);
  const fraction = FRACTION_BY_WORD.get(fractionWord);
  // In "two half chickens" and "two quarter pounders" the fraction belongs to the name.
  if (!fraction || (numerator && numerator.value > 1 && !fractionWord.endsWith('s'))) return null;
  const isOrdinal =
    fractionIndex === index && fractionWord === 'third' && !['of', 'cup'].includes(getWord(tokens, index + 1));
  if (isOrdinal) return null;
  return {
    value: (numerator?.value ?? 1) * fraction,
    end: skipPhrase(tokens, fractionIndex + 1, FRACTION_SUFFIX_PHRASES),
  };
}

/** Adds a following "and a half" to `number`. */
export function addSpokenFraction(tokens: readonly Token[], number: NumberMatch): NumberMatch {
  if (getWord(tokens, number.end) !== 'and' || getWord(tokens, number.end + 1) === 'half') return number;
  const fraction = readFractionWords(tokens, number.end + 1);
  const isPartOfNextAmount = !fraction || MULTIPLIER_BY_WORD.has(getWord(tokens, fraction.end));
  return isPartOfNextAmount ? number : { value: number.value + fraction.value, end: fraction.end };
}

function readBaseNumber(tokens: readonly Token[], start: number): NumberMatch | null {
  const isFurtherAmount =
    getWord(tokens, start) === 'another' && (readNumeral(tokens, start + 1) ?? readNumberWords(tokens, start + 1));
  const index = isFurtherAmount ? start + 1 : start;
  if (hasPhraseAt(tokens, index, COUPLE_PHRASES)) return { value: 2, end: skipPhrase(tokens, index, COUPLE_PHRASES) };
  const number = readNumeral(tokens, index) ?? readFractionWords(tokens, index) ?? readNumberWords(tokens, index);
  if (number && number.value < 1) return { ...number, end: skipPhrase(tokens, number.end, FRACTION_SUFFIX_PHRASES) };
  if (number) return addSpokenFraction(tokens, number);
  if (hasPhraseAt(tokens, index, ARTICLE_PHRASES)) return { value: 1, end: index + 1 };
  return MULTIPLIER_BY_WORD.has(getWord(tokens, index)) ? { value: 1, end: index } : null;
}

function readUpperBound(tokens: readonly Token[], lowerBound: NumberMatch): NumberMatch {
  const upperIndex = skipPhrase(tokens, lowerBound.end, RANGE_PHRASES);
  const upperBound = upperIndex > lowerBound.end ? readBaseNumber(tokens, upperIndex) : null;
  return upperBound && upperBound.value > lowerBound.value ? upperBound : lowerBound;
}

/** Reads a number in digits or words at `index`. "A" is 1, dozens are multiplied out, and a range gives its upper bound. */
export function readNumber(tokens: readonly Token[], index: number): NumberMatch | null {
  if (tokens[index]?.kind !== 'number' && !FIRST_WORDS.has(getWord(tokens, index))) return null;
  const baseNumber = readBaseNumber(tokens, index);
  if (!baseNumber) return null;
  const number = readUpperBound(tokens, baseNumber);
  const multiplier = MULTIPLIER_BY_WORD.get(getWord(tokens, number.end));
  if (!multiplier) return number;
  const { value, end } = addSpokenFraction(tokens, { value: number.value, end: number.end + 1 });
  return { value: value * multiplier, end };
}
