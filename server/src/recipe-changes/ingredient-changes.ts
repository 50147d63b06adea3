import { findSubstitute } from '../avoidance/substitutes';
import { identifyFood, isEdible } from '../foods/lexicon';
import { parseAmountText } from '../parsing/parse-amount-text';
import { addIngredient } from './add-ingredient';
import { createReplacements, createTypicalIngredient, getCutName } from './create-replacements';
import { getNameCategory, roundQuantity, type FoodCategory } from './food-categories';
import { findTargetIngredients } from './ingredient-references';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { suffixName } from './recipe-names';
import { replaceIngredients } from './replace-ingredients';

export const MORE_FACTOR = 1.5;
export const LESS_FACTOR = 0.5;

const STARCH_CATEGORIES: FoodCategory[] = ['pasta', 'grain'];

/** Returns the ingredient that `text` states, or null when it names no edible food. */
function parseFood(text: string): RecipeIngredient | null {
  const ingredient = parseAmountText(text);
  const food = identifyFood(ingredient.name);
  return food && isEdible(food) ? ingredient : null;
}

function replaceSources(recipe: RecipeContent, sources: RecipeIngredient[], stated: RecipeIngredient): RecipeContent {
  const replacements = sources.map((source, index) => {
    if (stated.quantity !== null) return [source, [index === 0 ? stated : { ...stated, quantity: 0 }]] as const;
    return [source, createReplacements(source, [getCutName(stated.name, source.name)], recipe)] as const;
  });
  const changed = replaceIngredients(recipe, new Map<RecipeIngredient, readonly RecipeIngredient[]>(replacements));
  return {
    ...changed,
    name: changed.name === recipe.name ? suffixName(recipe.name, 'with', stated.name) : changed.name,
    ingredients: changed.ingredients.filter(({ name, quantity }) => name !== stated.name || quantity !== 0),
  };
}

export function swapIngredient(recipe: RecipeContent, target: string, replacement: string): RecipeContent | null {
  const sources = findTargetIngredients(target, recipe.ingredients);
  const stated = parseFood(replacement);
  return stated && sources.length > 0 ? replaceSources(recipe, sources, stated) : null;
}

/** Replaces the closest relative of `replacement`, and adds `replacement` when the recipe has no relative of it. */
export function useIngredient(recipe: RecipeContent, replacement: string): RecipeContent | null {
  const stated = parseFood(replacement);
  if (!stated) return null;
  const category = getNameCategory(stated.name);
  const headWord = stated.name.split(' ').at(-1) ?? '';
  const hasOneRole = ['protein', 'pasta', 'grain', 'cheese', 'pulse'].includes(category);
  const findInCategories = (categories: FoodCategory[]) =>
    recipe.ingredients.find(({ name }) => categories.includes(getNameCategory(name)));
  const source =
    findTargetIngredients(headWord, recipe.ingredients)[0] ??
    findInCategories(hasOneRole ? [category] : []) ??
    findInCategories(STARCH_CATEGORIES.includes(category) ? STARCH_CATEGORIES : []);
  return source ? replaceSources(recipe, [source], stated) : addFood(recipe, replacement);
}

/** Replaces `target` with its usual substitute, and removes it when it has none. */
export function substituteIngredient(recipe: RecipeContent, target: string): RecipeContent | null {
  const foodId = identifyFood(findTargetIngredients(target, recipe.ingredients)[0]?.name ?? '')?.id;
  const substitute =
    foodId && findSubstitute(foodId, [{ displayLabel: '', allergies: [], diets: [], dislikes: [target] }]);
  return substitute ? swapIngredient(recipe, target, substitute.name) : removeIngredient(recipe, target);
}

/** Returns `recipe` itself when it has no `target`, and null when `target` is all that it has. */
export function removeIngredient(recipe: RecipeContent, target: string): RecipeContent | null {
  const sources = findTargetIngredients(target, recipe.ingredients);
  if (sources.length === 0) return identifyFood(target) ? recipe : null;
  if (sources.length === recipe.ingredients.length) return null;
  const changed = replaceIngredients(recipe, new Map(sources.map(source => [source, []])));
  return changed.name === recipe.name ? { ...changed, name: suffixName(recipe.name, 'without', target) } : changed;
}

export function addFood(recipe: RecipeContent, text: string): RecipeContent | null {
  const stated = parseFood(text);
  if (!stated) return null;
  const foodId = identifyFood(stated.name)?.id;
  const existing = recipe.ingredients.find(({ name }) => identifyFood(name)?.id === foodId);
  if (existing?.quantity && stated.quantity && existing.unit === stated.unit) {
    return scaleIngredient(recipe, existing.name, 1 + stated.quantity / existing.quantity);
  }
  if (existing && stated.quantity === null) return scaleIngredient(recipe, stated.name, MORE_FACTOR);
  const ingredient = stated.quantity === null ? createTypicalIngredient(stated.name, recipe.servings) : stated;
  const changed = addIngredient(recipe, ingredient);
  return { ...changed, name: suffixName(recipe.name, 'with', stated.name) };
}

/** An ingredient without a quantity ("salt") gets a note instead. */
export function scaleAmount(ingredient: RecipeIngredient, factor: number): RecipeIngredient {
  const { quantity, unit } = ingredient;
  if (quantity === null) return { ...ingredient, note: factor > 1 ? 'a generous amount' : 'only a little' };
  return { ...ingredient, quantity: roundQuantity(quantity * factor, unit) };
}

export function scaleIngredient(recipe: RecipeContent, target: string, factor: number): RecipeContent | null {
  const sources = findTargetIngredients(target, recipe.ingredients);
  const addedName = identifyFood(target)?.id === 'vegetables' ? 'mixed vegetables' : target;
  if (sources.length === 0) return factor > 1 ? addFood(recipe, addedName) : null;
  return {
    ...recipe,
    name: suffixName(recipe.name, 'with', `${factor > 1 ? 'extra' : 'less'} ${target}`),
    ingredients: recipe.ingredients.map(ingredient =>
      sources.includes(ingredient) ? scaleAmount(ingredient, factor) : ingredient,
    ),
  };
}
