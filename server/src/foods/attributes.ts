import type { Aisle } from './food.types';
import { findHeadMention, identifyFood } from './lexicon';
import { tokenizeWords } from './text';

/** Each attribute with the other phrases that state it. */
const ATTRIBUTE_SYNONYMS = {
  'gluten free': ['gf', 'no gluten', 'free from gluten'],
  'wheat free': [],
  'dairy free': ['df', 'non dairy', 'nondairy', 'no dairy', 'milk free', 'free from dairy'],
  'lactose free': ['lactofree', 'zero lactose', 'no lactose'],
  'nut free': ['no nuts'],
  'peanut free': [],
  'egg free': ['eggless'],
  'soy free': ['soya free'],
  'sugar free': ['no sugar', 'zero sugar', 'sugarless', 'zero', 'diet'],
  'alcohol free': ['non alcoholic', 'zero alcohol', 'no alcohol'],
  'fragrance free': ['unscented'],
  decaf: ['decaffeinated', 'caffeine free'],
  vegan: ['plant based'],
  vegetarian: ['meat free', 'meatless'],
  halal: [],
  organic: [],
  'free range': [],
  unsalted: ['no added salt', 'no salt', 'salt free'],
  salted: [],
  'reduced salt': ['salt reduced', 'low salt', 'low sodium', 'reduced sodium', 'less salt'],
  unsweetened: ['no added sugar'],
  'low fat': ['light', 'reduced fat', 'half fat'],
  'fat free': ['no fat', 'nonfat', 'non fat'],
  'full fat': ['full cream'],
  lean: ['extra lean'],
  wholemeal: ['wholewheat', 'whole wheat', 'wholegrain', 'whole grain'],
  fresh: [],
  frozen: [],
  canned: [],
  dried: [],
  'long life': ['uht'],
  smoked: [],
  unsmoked: [],
  raw: ['uncooked'],
  cooked: [],
  roasted: [],
  sliced: [],
  grated: ['shredded'],
  boneless: [],
  skinless: ['skin off'],
  seedless: [],
  pitted: [],
  smooth: [],
  crunchy: [],
} as const satisfies Record<string, readonly string[]>;

export type Attribute = keyof typeof ATTRIBUTE_SYNONYMS;
export const ATTRIBUTES = Object.keys(ATTRIBUTE_SYNONYMS) as Attribute[];

/** The attributes that a match must never relax. */
export const FREE_FROM_ATTRIBUTES: readonly Attribute[] = [
  'gluten free',
  'wheat free',
  'dairy free',
  'lactose free',
  'nut free',
  'peanut free',
  'egg free',
  'soy free',
  'sugar free',
  'alcohol free',
  'decaf',
  'vegan',
  'vegetarian',
  'halal',
];

/** The words that do not change which product is bought. */
const MERGE_IGNORED_WORDS: ReadonlySet<string> = new Set(
  `a an the some of more extra fresh freshly ripe large medium small big regular ordinary good nice quality finely
  roughly thinly chopped diced peeled crushed beaten melted softened cold warm juiced zested`.split(/\s+/),
);

export interface AttributeMention {
  attribute: Attribute;
  start: number;
  end: number;
}

const PHRASE_LENGTHS = [3, 2, 1];

const attributesByPhrase = new Map(
  ATTRIBUTES.flatMap(attribute =>
    [attribute, ...ATTRIBUTE_SYNONYMS[attribute]].map(phrase => [tokenizeWords(phrase).join(' '), attribute] as const),
  ),
);

function findAttributeAt(words: readonly string[], start: number): AttributeMention | null {
  for (const length of PHRASE_LENGTHS) {
    const end = start + length;
    const attribute = end <= words.length && attributesByPhrase.get(words.slice(start, end).join(' '));
    const splitsFreeRange = words[end - 1] === 'free' && words[end] === 'range';
    if (attribute && !splitsFreeRange) return { attribute, start, end };
  }
  return null;
}

/** Returns the attribute phrases in `words` from `tokenizeWords`, without overlaps, ordered by `start`. */
export function findAttributeMentions(words: readonly string[]): AttributeMention[] {
  const mentions: AttributeMention[] = [];
  for (let start = 0; start < words.length;) {
    const mention = findAttributeAt(words, start);
    if (mention) mentions.push(mention);
    start = mention?.end ?? start + 1;
  }
  return mentions;
}

export function findAttributes(text: string): Attribute[] {
  return [...new Set(findAttributeMentions(tokenizeWords(text)).map(({ attribute }) => attribute))];
}

/** Returns the aisle of the food that `text` names, unless an attribute moves it: "frozen mango", "tinned pears". */
export function getAisle(text: string): Aisle {
  const attributes = findAttributes(text);
  if (attributes.includes('frozen')) return 'frozen';
  if (attributes.includes('canned')) return 'canned';
  return identifyFood(text)?.aisle ?? 'other';
}

/**
 * Returns a key that is equal for texts that name the same purchase: the food id, then the remaining words in sorted
 * order. "Courgettes" and "large zucchini" share a key; "butter" and "unsalted butter", or two brands, do not.
 */
export function getMergeKey(text: string): string {
  const words = tokenizeWords(text);
  const head = findHeadMention(words);
  if (!head) return words.join(' ') || text.trim();
  const food = identifyFood(text) ?? head.food;
  const kindWords = food === head.food ? [] : tokenizeWords(food.name);
  const otherWords = head.isBrand ? words : words.toSpliced(head.start, head.end - head.start);
  const qualifiers = findAttributeMentions(otherWords).reduceRight(
    (result, { attribute, start, end }) => result.toSpliced(start, end - start, ...attribute.split(' ')),
    otherWords,
  );
  const significantWords = qualifiers.filter(word => !MERGE_IGNORED_WORDS.has(word) && !kindWords.includes(word));
  return [food.id, ...significantWords.sort()].join(' ');
}
