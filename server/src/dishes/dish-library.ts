import { findAllFoodMentions } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import { getNameKey } from './create-dish';
import type { Dish, LibraryDish } from './dish.types';
import { loadDishes } from './load-dishes';

export interface DishMention {
  dish: Dish;
  /** Index of the first word. */
  start: number;
  /** Index after the last word. */
  end: number;
  /** The words are one of the dish's `baseNames`, not its name or an alias. */
  isBaseName: boolean;
}

export const DISHES: readonly LibraryDish[] = loadDishes();

const entriesByNameKey = new Map<string, Pick<DishMention, 'dish' | 'isBaseName'>>();
const dishesByBaseNameKey = new Map<string, LibraryDish[]>();
for (const dish of DISHES) {
  for (const name of [dish.name, ...dish.aliases]) entriesByNameKey.set(getNameKey(name), { dish, isBaseName: false });
  for (const nameKey of dish.baseNames.map(getNameKey)) {
    entriesByNameKey.set(nameKey, { dish, isBaseName: true });
    dishesByBaseNameKey.set(nameKey, [...(dishesByBaseNameKey.get(nameKey) ?? []), dish]);
  }
}

const nameWordLists = [...entriesByNameKey.keys()].map(nameKey => nameKey.split(' '));
const dishWords = new Set(nameWordLists.flat());
const MAX_NAME_WORD_COUNT = Math.max(...nameWordLists.map(words => words.length));

/** The base names of the plainest preparations. They are the head of a phrase only when it names no other dish. */
const COOKING_METHOD_BASE_NAMES = ['baked', 'grilled', 'fried', 'crumbed', 'braised', 'steamed', 'mashed', 'stuffed'];
const cookingMethodDishes = new Set<Dish>(COOKING_METHOD_BASE_NAMES.flatMap(findBaseDishes));

export function findBaseDishes(baseName: string): readonly LibraryDish[] {
  return dishesByBaseNameKey.get(getNameKey(baseName)) ?? [];
}

export function isCookingMethod({ dish, isBaseName }: DishMention): boolean {
  return isBaseName && cookingMethodDishes.has(dish);
}

/** Whether `word` occurs in a dish name, so that spelling correction can leave it unchanged. */
export function isDishWord(word: string): boolean {
  return tokenizeWords(word).some(token => dishWords.has(token));
}

/** "Peanut butter cookies" are not "butter cookies": a dish's name cannot start inside a food's name. */
function splitsFoodName(words: readonly string[], start: number, end: number): boolean {
  const offset = Math.max(0, start - MAX_NAME_WORD_COUNT);
  return findAllFoodMentions(words.slice(offset, end - 1)).some(
    mention => mention.start + offset < start && start < mention.end + offset,
  );
}

function findMentionEndingAt(words: readonly string[], end: number): DishMention | null {
  if (!dishWords.has(words[end - 1] ?? '')) return null;
  for (let start = Math.max(0, end - MAX_NAME_WORD_COUNT); start < end; start++) {
    const entry = entriesByNameKey.get(words.slice(start, end).join(' '));
    if (entry && !splitsFoodName(words, start, end)) return { ...entry, start, end };
  }
  return null;
}

/**
 * Returns the non-overlapping dish names in `words` (from `tokenizeWords`), in text order.
 * Matching runs from the right, because the last noun of an English compound is its head.
 */
export function findDishMentions(words: readonly string[]): DishMention[] {
  const mentions: DishMention[] = [];
  let end = words.length;
  while (end > 0) {
    const mention = findMentionEndingAt(words, end);
    if (mention) mentions.push(mention);
    end = mention ? mention.start : end - 1;
  }
  return mentions.reverse();
}
