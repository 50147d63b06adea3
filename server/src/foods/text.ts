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
    chily: 'chilli',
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
    pud: 'pudding',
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

/** Plurals that only add "s", from which `pluralize` removes more. */
const SIMPLE_PLURALS = new Set(
  `bikkies blondies bries brioches brownies cookies ganaches mousses quiches sarnies scrunchies smoothies stotties
  tiramisus toasties veggies vegies yorkies`.split(/\s+/),
);

/** Plurals whose singular means something else: "pepper" is a spice, and "sweet" and "green" are adjectives. */
const PLURAL_ONLY_WORDS = new Set(
  `brazils celebrations cos crisps franks fries greens lays matches pastries peppers shapes spirits sprinkles sweets tights
  truffles wedges`.split(/\s+/),
);

const INVISIBLE_CHARACTERS = /[\p{M}\p{Cf}'’‘`]/gu;
const TRADEMARK_SIGNS = /[®™©]/g;
const WORD = /[\p{L}\p{N}]+(?:(?<=\d)\.\d[\p{L}\p{N}]*)?/gu;
/** Most texts need no normalization. */
const LOWER_CASE_WORDS = /^[a-z]+(?: [a-z]+)*$/;
const PLURAL_WORD = /^\p{L}{2,}s$/u;

const singularWordCache = new LRUCache<string, string>({ max: 50_000, memoMethod: singularize });

function singularize(word: string): string {
  if (!PLURAL_WORD.test(word) || PLURAL_ONLY_WORDS.has(word)) return word;
  return SIMPLE_PLURALS.has(word) ? word.slice(0, -1) : pluralize.singular(word);
}

/** Splits `text` into lower-case words without accents, apostrophes or invisible characters. "&" becomes "and". */
export function splitWords(text: string): string[] {
  if (LOWER_CASE_WORDS.test(text)) return text.split(' ');
  const plainText = text.replace(TRADEMARK_SIGNS, ' ').replaceAll('´', '').normalize('NFKD');
  return plainText.replace(INVISIBLE_CHARACTERS, '').toLowerCase().replaceAll('&', ' and ').match(WORD) ?? [];
}

/** Returns the singular, UK-spelled form of a word from `splitWords`. */
export function getCanonicalWord(word: string): string {
  const singularWord = word.endsWith('s') ? singularWordCache.memo(word) : word;
  return CANONICAL_SPELLINGS.get(singularWord) ?? singularWord;
}

/** Splits `text` into the canonical words by which foods are looked up. */
export function tokenizeWords(text: string): string[] {
  return splitWords(text).map(getCanonicalWord);
}

export function toFoodId(name: string): string {
  return splitWords(name).join('-');
}
