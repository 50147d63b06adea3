import { MAX_SERVINGS } from '../../parsing/limits';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER = `(\\d+(?:\\.\\d+)?|(?:${NUMBER_WORDS.join('|')})\\b)`;
const UPPER_BOUND = `(?: ?(?:-|–|—|to|or) ?(?:\\d+|${NUMBER_WORDS.join('|')}))?`;
const QUALIFIER = '(?:(?:about|approx\\.?|approximately|around|roughly|up to|enough for|for) )?';
const SEPARATOR = '[ :=|–—-]*';
const NOT_A_MEASURE = '(?!\\d|x\\b| ?(?:g|grams?|ml|kcal|cal|calories|%|min|mins|minutes)\\b)';

const SERVINGS_AFTER_LABEL = new RegExp(
  `(?<!per )\\b(?:serves|servings?(?:\\(s\\))?|feeds|portions)${SEPARATOR}${QUALIFIER}${NUMBER}${NOT_A_MEASURE}`,
  'i',
);
const SERVINGS_BEFORE_LABEL = new RegExp(
  `(?:\\b|(?<=yields?))${NUMBER}${UPPER_BOUND} ?\\(?(?:servings?|portions?|people|persons?|pax)\\b(?! ?(?::|size))`,
  'i',
);
const YIELD_AFTER_LABEL = new RegExp(`\\b(?:makes|yields?|yield\\(s\\))${SEPARATOR}${QUALIFIER}(?=${NUMBER})`, 'i');
const FIRST_COUNT = new RegExp(`(?<![\\d/.])\\b${NUMBER}${NOT_A_MEASURE}${UPPER_BOUND}( dozen)?`, 'i');

function convertToServings(numberText: string | undefined, multiplier = 1): number | null {
  if (numberText === undefined) return null;
  const value = NUMBER_WORDS.indexOf(numberText.toLowerCase()) + 1 || Number(numberText);
  const servings = Math.floor(value * multiplier);
  return servings >= 1 && servings <= MAX_SERVINGS ? servings : null;
}

function findLabelledServings(text: string): number | null {
  return convertToServings((SERVINGS_AFTER_LABEL.exec(text) ?? SERVINGS_BEFORE_LABEL.exec(text))?.[1]);
}

function findFirstCount(text: string): number | null {
  const match = FIRST_COUNT.exec(text);
  return convertToServings(match?.[1], match?.[2] ? 12 : 1);
}

/** Reads a value that is known to be a yield: "4", "6 to 8", "1 loaf (12 servings)". A range gives its lower bound. */
export function parseYield(text: string): number | null {
  return findLabelledServings(text) ?? findFirstCount(text);
}

/** Finds a labelled yield in arbitrary text: "Prep 10 min | Serves 4", "Makes 12 muffins". */
export function findServings(text: string): number | null {
  const yieldLabel = YIELD_AFTER_LABEL.exec(text);
  return findLabelledServings(text) ?? (yieldLabel && findFirstCount(text.slice(yieldLabel.index)));
}

/** True for a label whose value is on another line. */
export function isYieldLabel(text: string): boolean {
  return /^(?:serves|servings?|yields?|makes|portions)\W*$/i.test(text);
}
