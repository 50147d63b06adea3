import pluralize from 'pluralize';
import type { ConflictDto, FoodIndexDto, FoodIndexEntryDto } from '../services/generated';
import type { ItemEstimate } from '../sync/types';

const MAX_NAME_WORD_COUNT = 5;
/** Words that state an amount, and so say nothing about what an item contains. */
const AMOUNT_WORD =
  /^(\d.*|a|an|of|x|some|half|dozen|k?g|m?l|(kilo|gram|litre|liter|pack|packet|bag|box|tin|can|jar|bottle|bunch|loaf))$/;

const foodsByNameByIndex = new WeakMap<FoodIndexDto, Map<string, FoodIndexEntryDto>>();

/** Returns lower-case words, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function getFoodsByName(index: FoodIndexDto): Map<string, FoodIndexEntryDto> {
  const foodsByName =
    foodsByNameByIndex.get(index) ??
    new Map(
      index.foods.flatMap(food =>
        [...food.brands, ...food.synonyms, food.name].map(name => [splitWords(name).join(' '), food]),
      ),
    );
  foodsByNameByIndex.set(index, foodsByName);
  return foodsByName;
}

/** The exact name wins over its singular or plural, since "pepper" and "peppers" are different foods. */
function findFoodByName(index: FoodIndexDto, name: string): FoodIndexEntryDto | undefined {
  const foodsByName = getFoodsByName(index);
  return foodsByName.get(name) ?? foodsByName.get(pluralize.singular(name)) ?? foodsByName.get(pluralize.plural(name));
}

interface FoodLookup {
  /** In text order. The longest name wins: "coconut milk" is not "milk". */
  foods: FoodIndexEntryDto[];
  hasUnknownWord: boolean;
}

function findFoods(index: FoodIndexDto, words: string[]): FoodLookup {
  const lookup: FoodLookup = { foods: [], hasUnknownWord: false };
  let start = 0;
  while (start < words.length) {
    const getFood = (wordCount: number) => findFoodByName(index, words.slice(start, start + wordCount).join(' '));
    let wordCount = Math.min(MAX_NAME_WORD_COUNT, words.length - start);
    while (wordCount > 1 && !getFood(wordCount)) wordCount -= 1;
    const food = getFood(wordCount);
    if (food) lookup.foods.push(food);
    else if (!AMOUNT_WORD.test(pluralize.singular(words[start] ?? ''))) lookup.hasUnknownWord = true;
    start += wordCount;
  }
  return lookup;
}

/** "Gluten free pasta" does not conflict with `gluten` or `gluten-free`. */
function isClaimedAbsent(conflict: ConflictDto, words: string[]): boolean {
  const avoidedWord = pluralize.singular(splitWords(conflict.value)[0] ?? '');
  return words.some((word, index) => pluralize.singular(word) === avoidedWord && words[index + 1] === 'free');
}

/**
 * Returns what the cached `index` knows about an item's `text`, until the server has checked it. `conflicts` is
 * undefined when none was found but the index does not know every word.
 */
export function estimateItem(index: FoodIndexDto | undefined, text: string): ItemEstimate {
  if (!index) return {};
  const words = splitWords(text);
  const { foods, hasUnknownWord } = findFoods(index, words);
  const headFood = foods.at(-1);
  if (!headFood) return {};
  const conflicts = foods.flatMap(food => food.conflicts).filter(conflict => !isClaimedAbsent(conflict, words));
  return {
    foodId: headFood.id,
    aisle: headFood.aisle,
    illustration: headFood.illustration,
    conflicts: conflicts.length > 0 || !hasUnknownWord ? conflicts : undefined,
  };
}
