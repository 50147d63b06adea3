import { LRUCache } from 'lru-cache';
import pluralize from 'pluralize';

/** Regional spellings, abbreviations and the plurals that `pluralize` gets wrong, each with its canonical form. */
const CANONICAL_WORDS = new Map(
  Object.entries({
    aluminum: 'aluminium',
    barbeque: 'barbecue',
    bbq: 'barbecue',
    brioches: 'brioche',
    chile: 'chilli',
    chili: 'chilli',
    chilies: 'chilli',
    chillies: 'chilli',
    chilly: 'chilli',
    choc: 'chocolate',
    color: 'colour',
    coloring: 'colouring',
    deodorizer: 'deodoriser',
    donut: 'doughnut',
    fiber: 'fibre',
    filet: 'fillet',
    flavor: 'flavour',
    flavored: 'flavoured',
    flavoring: 'flavouring',
    gelatin: 'gelatine',
    lasagna: 'lasagne',
    licorice: 'liquorice',
    lite: 'light',
    moisturizer: 'moisturiser',
    mousses: 'mousse',
    omelet: 'omelette',
    phyllo: 'filo',
    pita: 'pitta',
    quiches: 'quiche',
    sanitizer: 'sanitiser',
    savory: 'savoury',
    sulfite: 'sulphite',
    sulfur: 'sulphur',
    tinned: 'canned',
    whiskey: 'whisky',
    yogurt: 'yoghurt',
    yoghourt: 'yoghurt',
  }),
);

const INVISIBLE_CHARACTERS = /[\p{M}\p{Cf}'’‘`]/gu;
const TRADEMARK_SIGNS = /[®™©]/g;
const WORD = /[\p{L}\p{N}]+(?:(?<=\d)\.\d[\p{L}\p{N}]*)?/gu;
const PLURAL_WORD = /^\p{L}{2,}s$/u;

const canonicalWordCache = new LRUCache<string, string>({ max: 50_000, memoMethod: computeCanonicalWord });

function computeCanonicalWord(word: string): string {
  const singularWord = PLURAL_WORD.test(word) ? pluralize.singular(word) : word;
  return CANONICAL_WORDS.get(word) ?? CANONICAL_WORDS.get(singularWord) ?? singularWord;
}

/** Splits `text` into lower-case words without accents, apostrophes or invisible characters. "&" becomes "and". */
export function splitWords(text: string): string[] {
  const plainText = text.replace(TRADEMARK_SIGNS, ' ').replaceAll('´', '').normalize('NFKD');
  return plainText.replace(INVISIBLE_CHARACTERS, '').toLowerCase().replaceAll('&', ' and ').match(WORD) ?? [];
}

/** Returns the singular, UK-spelled form of a word from `splitWords`. */
export function getCanonicalWord(word: string): string {
  return canonicalWordCache.memo(word);
}

/** Splits `text` into the canonical words by which foods are looked up. */
export function tokenizeWords(text: string): string[] {
  return splitWords(text).map(getCanonicalWord);
}

export function toFoodId(name: string): string {
  return splitWords(name).join('-');
}
