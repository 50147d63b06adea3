import { findAttributeMentions, type Attribute } from '../../foods/attributes';
import { FOODS } from '../../foods/lexicon';
import { tokenizeWords } from '../../foods/text';

/** The abbreviations and contractions of shelf labels. */
const WORDS_BY_ABBREVIATION = new Map(
  Object.entries({
    bisc: 'biscuit',
    brd: 'bread',
    brst: 'breast',
    chkn: 'chicken',
    chse: 'cheese',
    coke: 'coca cola',
    cond: 'conditioner',
    crm: 'cream',
    crmb: 'crumbed',
    deod: 'deodorant',
    flav: 'flavour',
    flt: 'fillet',
    frt: 'fruit',
    frz: 'frozen',
    grnd: 'ground',
    jce: 'juice',
    lge: 'large',
    liq: 'liquid',
    med: 'medium',
    mlk: 'milk',
    org: 'organic',
    orig: 'original',
    pste: 'paste',
    pwdr: 'powder',
    sce: 'sauce',
    slcd: 'sliced',
    smkd: 'smoked',
    sml: 'small',
    stk: 'steak',
    swt: 'sweet',
    teabag: 'tea bag',
    wht: 'white',
    whte: 'white',
    ygt: 'yoghurt',
    yog: 'yoghurt',
    n: 'and',
    w: 'with',
  }),
);

function expandWords(text: string): string[] {
  return tokenizeWords(text).flatMap(word => WORDS_BY_ABBREVIATION.get(word)?.split(' ') ?? word);
}

const lexiconPhrases = FOODS.flatMap(food => [food.name, ...food.synonyms, ...food.brands]).map(expandWords);
const lexiconWords = new Set(lexiconPhrases.flat());
const lexiconBigrams = new Map(
  lexiconPhrases.flatMap(words =>
    words.slice(1).map((word, index) => [`${words[index]}${word}`, [words[index] ?? '', word]] as const),
  ),
);

/** Gives open and closed compounds the lexicon's form: "chick pea" becomes "chickpea" and "icecream" "ice cream". */
function normalizeCompounds(words: readonly string[]): string[] {
  const result: string[] = [];
  for (const word of words) {
    const closedForm = `${result.at(-1)}${word}`;
    if (lexiconWords.has(closedForm) && word.length > 2) result.splice(-1, 1, closedForm);
    else result.push(...((!lexiconWords.has(word) && lexiconBigrams.get(word)) || [word]));
  }
  return result;
}

export function getAttributeTerm(attribute: Attribute): string {
  return attribute.replaceAll(' ', '-');
}

function foldAttributes(words: string[]): string[] {
  return findAttributeMentions(words).reduceRight(
    (terms, { attribute, start, end }) => terms.toSpliced(start, end - start, getAttributeTerm(attribute)),
    words,
  );
}

/**
 * Returns the terms by which products, queries and the lexicon are compared: canonical words, with each attribute
 * phrase as one term ("no added salt" is "unsalted", "gluten free" is "gluten-free").
 */
export function extractTerms(text: string): string[] {
  return foldAttributes(normalizeCompounds(expandWords(text)));
}

/** Builds a set from words separated by white space. */
export function createTermSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/).flatMap(extractTerms));
}
