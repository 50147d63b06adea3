import { isDeepStrictEqual } from 'node:util';
import { findFoodByName, identifyFood } from '../foods/lexicon';
import { getNameCategory, type FoodCategory } from '../recipe-changes/food-categories';
import { capitalize } from '../recipe-changes/rewrite-text';
import { createDish, createHouseholdDish, getNameKey } from './create-dish';
import { findBaseDishes, findDishMentions, isCookingMethod, type DishMention } from './dish-library';
import type { BareNameReading, Dish, HouseholdRecipe } from './dish.types';
import { parseDishPhrase, type DishPhrase } from './parse-dish-phrase';
import { varyDish } from './vary-dish';

export interface ResolveDishOptions {
  /** The text came with servings or a verb such as "make", so it is known to name something to cook. */
  isCookingRequested?: boolean;
  householdRecipes?: readonly HouseholdRecipe[];
}

/** No dish phrase is longer, and the limit bounds the work on arbitrary text. */
const MAX_PHRASE_LENGTH = 150;

/** The base for a phrase that names a protein but no dish: "honey garlic salmon". */
const DEFAULT_BASE_NAME = 'baked';

const DEFAULT_ROAST_NAME = 'roast chicken';

/** Without "make" or servings, only these foods read as part of a dish's name and not as the previous list item. */
const DISH_MODIFIER_CATEGORIES = new Set<FoodCategory>([
  'protein',
  'curedMeat',
  'pulse',
  'vegetable',
  'cheese',
  'pasta',
]);

const BAKING_VEGETABLE_IDS = new Set(['carrots', 'courgettes', 'pumpkin', 'sweet-potatoes', 'beetroot']);

function isSavoury(name: string): boolean {
  return DISH_MODIFIER_CATEGORIES.has(getNameCategory(name)) && !BAKING_VEGETABLE_IDS.has(identifyFood(name)?.id ?? '');
}

/** A base name such as "pie" can have a sweet and a savoury dish. */
function selectBaseDish(baseName: string, foods: readonly string[]): Dish | null {
  const dishes = findBaseDishes(baseName);
  return dishes.find(({ mealTypes }) => mealTypes.includes('dessert') !== foods.some(isSavoury)) ?? dishes[0] ?? null;
}

const recipeIndexes = new WeakMap<readonly HouseholdRecipe[], ReadonlyMap<string, HouseholdRecipe>>();

/** Indexes `recipes` once, because one text can resolve thousands of names against them. Of equal names the first wins. */
function getRecipesByNameKey(recipes: readonly HouseholdRecipe[]): ReadonlyMap<string, HouseholdRecipe> {
  const index =
    recipeIndexes.get(recipes) ?? new Map(recipes.toReversed().map(recipe => [getNameKey(recipe.name), recipe]));
  recipeIndexes.set(recipes, index);
  return index;
}

/** Returns the longest run of `words` that names one of `recipes`. */
function findRecipeMention(words: readonly string[], recipes: readonly HouseholdRecipe[]) {
  const recipesByNameKey = getRecipesByNameKey(recipes);
  for (let length = words.length; length > 0; length--) {
    for (let start = 0, end = length; end <= words.length; start++, end++) {
      const recipe = recipesByNameKey.get(words.slice(start, end).join(' '));
      if (recipe) return { recipe, start, end };
    }
  }
  return null;
}

/** Returns the mentions in `words`, in which a household recipe overrides the library dishes that it covers. */
function findMentionsWithRecipes(words: readonly string[], recipes: readonly HouseholdRecipe[]): DishMention[] {
  const mentions = findDishMentions(words);
  const match = findRecipeMention(words, recipes);
  if (!match) return mentions;
  const { recipe, start, end } = match;
  const overlapping = mentions.filter(mention => mention.start < end && start < mention.end);
  if (overlapping.some(mention => mention.start < start || mention.end > end)) return mentions;
  const dish = createHouseholdDish(recipe, overlapping.at(-1)?.dish ?? null);
  const others = mentions.filter(mention => !overlapping.includes(mention));
  return [...others, { dish, start, end, isBaseName: false }].sort((first, second) => first.start - second.start);
}

function selectDish(phrase: DishPhrase, foods: readonly string[], recipes: readonly HouseholdRecipe[]): Dish | null {
  const { head, headText } = phrase;
  if (!head) {
    const hasProtein = foods.some(name => getNameCategory(name) === 'protein');
    return hasProtein ? selectBaseDish(DEFAULT_BASE_NAME, foods) : null;
  }
  if (head.isBaseName) {
    if (headText === 'roast' && foods.length === 0)
      return resolveDish(DEFAULT_ROAST_NAME, { householdRecipes: recipes });
    const isIncomplete = foods.length === 0 && (isCookingMethod(head) || phrase.hasUnknownHead);
    return isIncomplete ? null : selectBaseDish(headText, foods);
  }
  const recipe = getRecipesByNameKey(recipes).get(getNameKey(head.dish.name));
  return recipe && !head.dish.recipeId ? createHouseholdDish(recipe, head.dish) : head.dish;
}

/** Whether a phrase without "make" or servings is one dish, and not a product or several list items. */
function isSingleDish({ head, hasUnknownWords, foodsBeforeHead, foodsAfterHead }: DishPhrase): boolean {
  if (!head || hasUnknownWords) return false;
  const isProteinAfterBase = head.isBaseName && foodsAfterHead.every(name => getNameCategory(name) === 'protein');
  if (foodsAfterHead.length > 0 && !isProteinAfterBase) return false;
  const acceptsAnyFlavour = head.dish.bareNameReading !== 'dish' && !head.dish.mealTypes.includes('dinner');
  return acceptsAnyFlavour || foodsBeforeHead.every(name => DISH_MODIFIER_CATEGORIES.has(getNameCategory(name)));
}

function getBareNameReading(text: string, dish: Dish, phrase: DishPhrase, foods: readonly string[]): BareNameReading {
  if (phrase.isHomemade) return 'dish';
  // "Stir fry beef" and "instant mash" are products that only contain a dish's name.
  if (findFoodByName(text) && getNameKey(text) !== getNameKey(phrase.headText)) return 'product';
  const baseFood = phrase.head?.isBaseName && foods.length === 0 ? findFoodByName(phrase.headText) : null;
  // Alone, "pasta" and "chillies" are products, whereas "curry" is a dish.
  const isProduct = baseFood !== null && (dish.bareNameReading !== 'dish' || baseFood.aisle === 'produce');
  return isProduct ? 'product' : dish.bareNameReading;
}

/** Returns the dish that the whole of `text` names, with its variations applied: "a quick veggie lasagne". */
export function resolveDish(text: string, options: ResolveDishOptions = {}): Dish | null {
  if (text.length > MAX_PHRASE_LENGTH) return null;
  const { isCookingRequested = false, householdRecipes = [] } = options;
  const phrase = parseDishPhrase(text, words => findMentionsWithRecipes(words, householdRecipes));
  if (!isCookingRequested && !isSingleDish(phrase)) return null;
  const foods = [...phrase.foodsBeforeHead, ...phrase.foodsAfterHead];
  const dish = selectDish(phrase, foods, householdRecipes);
  const varied = dish && varyDish(dish, phrase, foods);
  if (!dish || !varied) return null;
  const bareNameReading = getBareNameReading(text, dish, phrase, foods);
  const isApproximate = phrase.hasUnknownWords;
  const isUnchanged = isDeepStrictEqual(varied.ingredients, dish.ingredients);
  if (isUnchanged && (foods.length === 0 || !phrase.head?.isBaseName))
    return { ...dish, bareNameReading, isApproximate };
  const nameWords = phrase.head ? phrase.displayWords : [DEFAULT_BASE_NAME, ...phrase.displayWords];
  const name = capitalize(nameWords.join(' ').replace(/^and | and$/g, ''));
  return { ...createDish({ ...varied, name }, { ...dish, bareNameReading, recipeId: null }), isApproximate };
}
