import { MEASURE_WORDS } from '../text/recipe-vocabulary';

const BEFORE_MEASURE = `(?= ?(?:${MEASURE_WORDS}|min|mins|minutes|hours?)\\b| ?°)`;

function convertToDigits(text: string): string {
  return text.replace(/[lI|]/g, '1').replace(/[oO]/g, '0').replace(/S/g, '5');
}

/** Each rule needs a context that an ordinary word cannot have, such as a neighbouring digit or a unit. */
const CORRECTIONS: [RegExp, (match: string) => string][] = [
  // "Ib", "0z", "tbsp" and "ml" with a look-alike character.
  [/(?<=[\d¼-¾] ?)I(?=bs?\b)|(?<=[\d¼-¾] )1(?=bs?\b)/g, () => 'l'],
  [/(?<=[\d¼-¾] )0(?=z\b)/g, () => 'o'],
  [/(?<=[\dO] ?m)[I1|](?!\w)/g, () => 'l'],
  [/\b(?:t[bh][s5]p|tbep|1bsp)\b/gi, () => 'tbsp'],
  [/\b(?:t5p|isp|lsp)\b/gi, () => 'tsp'],
  // "l/2" and "1/z".
  [/(?<![\p{L}\d])[lI|](?= ?\/ ?\d| \d\/\d| ?[¼-¾⅐-⅞])/gu, () => '1'],
  [/(?<=\b1\/)[zZ]\b/g, () => '2'],
  // "2OO g", "l50 ml" and "l tsp".
  [
    new RegExp(`(?<![\\p{L}\\d])(?=[lI|SoO]{0,3}\\d|[lI|][oO]{2})[\\dlI|SoO]{2,4}?${BEFORE_MEASURE}`, 'gu'),
    convertToDigits,
  ],
  [new RegExp(`(?<![\\p{L}\\d] ?)[lI|](?= (?!can ))${BEFORE_MEASURE}`, 'gu'), () => '1'],
  // "l onion" and the step number "l.". "I" is also a word, so it needs a size or a singular food after it.
  [/^[l|](?= \p{L}|[.)] )|^I(?=[.)] | (?:large|small|medium|onion|egg|lemon|lime|red|green|carrot)\b)/gu, () => '1'],
  // A digit inside a word: "on1on", "f1our", "0live oil".
  [/(?<=\p{Ll})0(?=\p{Ll})|(?<!\S)0(?=\p{Ll}{2})/gu, () => 'o'],
  [/(?<=(?<!\p{L})[bcfgps])1(?=[aeiou]\p{Ll})|(?<=\p{Ll}[aeiou]|oi)1(?=\p{Ll}|\b)/gu, () => 'l'],
  [/(?<=\p{Ll})1(?=\p{Ll})/gu, () => 'i'],
];

/** Corrects the characters that text recognition commonly confuses in a recipe. */
export function correctMisreads(line: string): string {
  return CORRECTIONS.reduce((text, [pattern, correct]) => text.replace(pattern, correct), line);
}
