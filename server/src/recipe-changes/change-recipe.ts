import { isDeepStrictEqual } from 'node:util';
import { applyGoal } from './goal-change';
import { makeMilder, makeSpicier } from './heat-change';
import {
  addFood,
  removeIngredient,
  scaleIngredient,
  substituteIngredient,
  swapIngredient,
  useIngredient,
} from './ingredient-changes';
import { parseChangeRequest } from './parse-change-request';
import type { IngredientChange, RecipeChange } from './recipe-change.types';
import type { RecipeContent } from './recipe-content.types';
import { applyRestrictions, removeFalseClaims } from './restriction-change';
import { extractServings, scaleToServings } from './servings-change';
import { scaleStepAmounts } from './step-amounts';

function applyIngredientChange(recipe: RecipeContent, change: IngredientChange): RecipeContent | null {
  switch (change.type) {
    case 'swap':
      return swapIngredient(recipe, change.target, change.replacement);
    case 'use':
      return useIngredient(recipe, change.replacement);
    case 'substitute':
      return substituteIngredient(recipe, change.target);
    case 'add':
      return addFood(recipe, change.text);
    case 'remove':
      return removeIngredient(recipe, change.target);
    case 'scale':
      return scaleIngredient(recipe, change.target, change.factor);
    case 'goal':
      return applyGoal(recipe, change.goal);
    case 'heat':
      return change.direction === 'milder' ? makeMilder(recipe) : makeSpicier(recipe);
  }
}

/**
 * Returns `recipe` with `changes`, or null when one is impossible. A change that already holds has no effect.
 * Restrictions apply last and together, so that no added food or substitute breaks one of them.
 */
export function applyChanges(recipe: RecipeContent, changes: readonly RecipeChange[]): RecipeContent | null {
  let changed: RecipeContent | null = recipe;
  for (const change of changes) {
    if (!changed || change.type === 'restrict') continue;
    const next = applyIngredientChange(changed, change);
    changed = next && scaleStepAmounts(next, changed);
  }
  const restrictions = changes.flatMap(change => (change.type === 'restrict' ? [change.restriction] : []));
  changed &&= applyRestrictions(changed, restrictions);
  return changed && removeFalseClaims(changed);
}

/** Returns the recipe that `request` asks for, or null when the request is not understood or changes no ingredient. */
export function changeRecipe(recipe: RecipeContent, request: string): RecipeContent | null {
  const servingsMatch = extractServings(request, recipe.servings);
  if (!servingsMatch) return null;
  const { servings, remainingText } = servingsMatch;
  const changes = remainingText === '' ? [] : parseChangeRequest(remainingText);
  const changed = changes && applyChanges(scaleToServings(recipe, servings), changes);
  return changed && !isDeepStrictEqual(changed.ingredients, recipe.ingredients) ? changed : null;
}
