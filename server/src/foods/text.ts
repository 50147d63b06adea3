import { LRUCache } from 'lru-cache';
import pluralize from 'pluralize';

/** Regional spellings and abbreviations, each with its canonical form. */
export const CANONICAL_SPELLINGS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    aluminum: 'aluminium',
    barbeque: 'barbecue',
    bbq: 'barbecue',
    chile: 'chilli',
    chili: 'chilli',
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
    omelet: 'omelette',
    phyllo: 'filo',
    pita: 'pitta',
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

/** The plurals that `pluralize` gets wrong. */
const IRREGULAR_SINGULARS = new Map(
  Object.entries({
    brioches: 'brioche',
    chilies: 'chilli',
    chillies: 'chilli',
    mousses: 'mousse',
    quiches: 'quiche',
  }),
);

/** Plurals whose singular means something else: "pepper" is a spice, and "sweet" and "green" are adjectives. */
const PLURAL_ONLY_WORDS = new Set(
  `brazils celebrations crisps franks fries greens lays matches pastries peppers shapes spirits sprinkles sweets tights
  wedges`.split(/\s+/),
);

const INVISIBLE_CHARACTERS = /[\p{M}\p{Cf}'’‘`]/gu;
const TRADEMARK_SIGNS = /[®™©]/g;
const WORD = /[\p{L}\p{N}]+(?:(?<=\d)\.\d[\p{L}\p{N}]*)?/gu;
const PLURAL_WORD = /^\p{L}{2,}s$/u;

const canonicalWordCache = new LRUCache<string, string>({ max: 50_000, memoMethod: computeCanonicalWord });

function computeCanonicalWord(word: string): string {
  const isPlural = PLURAL_WORD.test(word) && !PLURAL_ONLY_WORDS.has(word);
  const singularWord = isPlural ? (IRREGULAR_SINGULARS.get(word) ?? pluralize.singular(word)) : word;
  return CANONICAL_SPELLINGS.get(singularWord) ?? singularWord;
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
