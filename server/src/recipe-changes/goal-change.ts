import { createReplacements } from './create-replacements';
import type { Goal } from './goals';
import { scaleAmount } from './ingredient-changes';
import { isNameOfKinds } from './ingredient-references';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { prefixName } from './recipe-names';
import { replaceIngredients } from './replace-ingredients';

function replaceFoods(recipe: RecipeContent, replacementsByFoodId: Record<string, string>): RecipeContent {
  const replacements = recipe.ingredients.flatMap(source => {
    const name = Object.entries(replacementsByFoodId).find(([id]) => isNameOfKinds(source.name, [id]))?.[1];
    const isNeeded = name && !source.name.toLowerCase().includes(name);
    return isNeeded ? [[source, createReplacements(source, [name], recipe)] as const] : [];
  });
  return replaceIngredients(recipe, new Map(replacements));
}

export function applyGoal(recipe: RecipeContent, goal: Goal): RecipeContent {
  const { label, replacementsByFoodId = {}, scaledFoodIds = [], factor = 1 } = goal;
  const replaced = replaceFoods(recipe, replacementsByFoodId);
  const isScaled = (ingredient: RecipeIngredient) =>
    ingredient.quantity !== null &&
    recipe.ingredients.includes(ingredient) &&
    isNameOfKinds(ingredient.name, scaledFoodIds);
  return {
    ...replaced,
    name: prefixName(label, replaced.name),
    ingredients: replaced.ingredients.map(item => (isScaled(item) ? scaleAmount(item, factor) : item)),
  };
}
