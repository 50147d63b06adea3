import { LRUCache } from 'lru-cache';
import type { Aisle, Food, FoodMention } from './food.types';
import { loadFoods } from './load-foods';
import { tokenizeWords } from './text';

export const FOODS: readonly Food[] = loadFoods();

const NON_FOOD_AISLES = new Set<Aisle>(['household', 'health-beauty', 'pet', 'other']);

const FLAVOURED_AISLES = new Set<Aisle>(['snacks', 'drinks']);
const FLAVOUR_AISLES = new Set<Aisle>(['produce', 'herbs-spices', 'dairy-eggs', 'meat-fish', 'sauces-oils', 'baking']);

/** The words that end the noun phrase of a name: "tuna in olive oil", "eggs for the cake". */
const PREPOSITIONS = new Set(['with', 'without', 'in', 'for', 'from', 'or', 'no']);

/** Shorter closed forms collide with ordinary words. */
const MIN_CLOSED_FORM_LENGTH = 7;

type NameEntry = Pick<FoodMention, 'food' | 'isBrand'>;

function buildNameIndex(): Map<string, NameEntry> {
  const entries = FOODS.flatMap(food => [
    ...[food.name, ...food.synonyms].map(name => ({ words: tokenizeWords(name), food, isBrand: false })),
    ...food.brands.map(name => ({ words: tokenizeWords(name), food, isBrand: true })),
  ]);
  // A two-word name is also written as one word ("icecream"). A listed name overrides such a form.
  const closedForms = entries.filter(
    ({ words }) => words.length === 2 && words.join('').length >= MIN_CLOSED_FORM_LENGTH,
  );
  return new Map([
    ...closedForms.map(({ words, food, isBrand }) => [words.join(''), { food, isBrand }] as const),
    ...entries.map(({ words, food, isBrand }) => [words.join(' '), { food, isBrand }] as const),
  ]);
}

function listPrefixes(name: string): string[] {
  const words = name.split(' ');
  return words.map((_, index) => words.slice(0, index + 1).join(' '));
}

const foodsById = new Map(FOODS.map(food => [food.id, food]));
const entriesByName = buildNameIndex();
const namePrefixes = new Set([...entriesByName.keys()].flatMap(listPrefixes));

/** Returns the food with `id`. Throws for an unknown id; `findFoodById` returns null instead. */
export function getFood(id: string): Food {
  const food = foodsById.get(id);
  if (!food) throw new Error(`No food has the id "${id}"`);
  return food;
}

export function findFoodById(id: string | null | undefined): Food | null {
  return foodsById.get(id ?? '') ?? null;
}

/** Returns the food whose name, synonym or brand is the whole of `name`, in either number and any case. */
export function findFoodByName(name: string): Food | null {
  return entriesByName.get(tokenizeWords(name).join(' '))?.food ?? null;
}

/** Returns true when `foodId` is `ancestorId` or one of its descendants. */
export function isKindOf(foodId: string, ancestorId: string): boolean {
  if (foodId === ancestorId) return true;
  const parentId = foodsById.get(foodId)?.parentId;
  return parentId ? isKindOf(parentId, ancestorId) : false;
}

export function isEdible(food: Food): boolean {
  return !NON_FOOD_AISLES.has(food.aisle) && !isKindOf(food.id, 'baby-care');
}

/** Returns every run of `words` that names a food, including overlapping and nested ones, ordered by `start`. */
export function findAllFoodMentions(words: readonly string[]): FoodMention[] {
  const mentions: FoodMention[] = [];
  words.forEach((firstWord, start) => {
    let phrase = firstWord;
    for (let end = start + 1; end <= words.length && namePrefixes.has(phrase); end++) {
      const entry = entriesByName.get(phrase);
      if (entry) mentions.push({ food: entry.food, isBrand: entry.isBrand, start, end });
      phrase += ` ${words[end]}`;
    }
  });
  return mentions;
}

/**
 * Returns the mentions in `words` that do not overlap, ordered by `start`. Of two overlapping mentions the longer one
 * is kept, and of equally long ones the later, which holds the head noun.
 */
export function findFoodMentions(words: readonly string[]): FoodMention[] {
  const candidates = findAllFoodMentions(words).sort((a, b) => b.end - b.start - (a.end - a.start) || b.end - a.end);
  const isCovered = words.map(() => false);
  const mentions: FoodMention[] = [];
  for (const candidate of candidates) {
    if (isCovered.slice(candidate.start, candidate.end).includes(true)) continue;
    isCovered.fill(true, candidate.start, candidate.end);
    mentions.push(candidate);
  }
  return mentions.sort((a, b) => a.start - b.start);
}

/** Returns true when `mention` is the flavour of a branded snack or drink: "Walkers cheese and onion". */
function isFlavourOfBrand(mention: FoodMention, head: FoodMention): boolean {
  return head.isBrand && FLAVOURED_AISLES.has(head.food.aisle) && FLAVOUR_AISLES.has(mention.food.aisle);
}

/** Returns the mention of the head noun: the last one before the first preposition that follows a food. */
export function findHeadMention(words: readonly string[]): FoodMention | null {
  let head: FoodMention | null = null;
  for (const mention of findFoodMentions(words)) {
    if (head && words.slice(head.end, mention.start).some(word => PREPOSITIONS.has(word))) break;
    const isClaimSubject = words[mention.end] === 'free' && words[mention.end + 1] !== 'range';
    if (!head || !(isClaimSubject || isFlavourOfBrand(mention, head))) head = mention;
  }
  return head;
}

/** Returns the kind of the head food that a detached word selects: "onions, brown" names brown onions. */
function findDetachedKind(words: readonly string[], head: FoodMention): Food | undefined {
  const headPhrase = words.slice(head.start, head.end).join(' ');
  const headName = tokenizeWords(head.food.name).join(' ');
  return words
    .flatMap(word => [`${word} ${headPhrase}`, `${word} ${headName}`])
    .map(name => entriesByName.get(name)?.food)
    .find(food => food && food !== head.food && isKindOf(food.id, head.food.id));
}

function findHeadFood(text: string): { food: Food | null } {
  const words = tokenizeWords(text);
  const head = findHeadMention(words);
  return { food: head && (findDetachedKind(words, head) ?? head.food) };
}

/** An item's aisle, merge key and conflicts all start from its food, and dishes share their ingredients. */
const headFoodCache = new LRUCache<string, { food: Food | null }>({ max: 2000, memoMethod: findHeadFood });

/** Returns the food that `text` is, by its head noun: "organic chicken stock" is chicken stock. */
export function identifyFood(text: string): Food | null {
  return headFoodCache.memo(text).food;
}
