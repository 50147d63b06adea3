import { setImmediate } from 'node:timers/promises';
import type { RecipeText } from '../recipe.types';
import { removeBullet, removeStepMarker } from '../text/clean-text';
import { removeGroupHeadings } from '../text/line-kinds';
import { parsePage } from './html-tree';
import { readJsonLdRecipe, readUntypedJsonRecipe } from './json-ld-recipe';
import { isRecipeComplete, mergeRecipes } from './merge-recipes';
import { readMicrodataRecipe, readMicroformatRecipe } from './microdata-recipe';
import { readVisibleRecipe } from './visible-recipe';

const READERS = [
  readJsonLdRecipe,
  readMicrodataRecipe,
  readMicroformatRecipe,
  readVisibleRecipe,
  readUntypedJsonRecipe,
];

/** Pages often hold a list twice, for a second layout or for a dialog. */
function removeRepetition(lines: string[]): string[] {
  const firstHalf = lines.slice(0, lines.length / 2);
  const isRepeated = firstHalf.every((line, index) => lines[firstHalf.length + index]?.startsWith(line));
  return firstHalf.length > 1 && lines.length % 2 === 0 && isRepeated ? firstHalf : lines;
}

/**
 * Returns the recipe in `html`, or null. Each field comes from the first of `READERS` that has all of it.
 * Throws `PageTooComplexError` past the depth and element limits.
 */
export async function extractRecipe(html: string): Promise<RecipeText | null> {
  const root = await parsePage(html);
  let recipe: RecipeText = { name: null, servings: null, ingredientLines: [], steps: [] };
  for (const readRecipe of READERS) {
    recipe = mergeRecipes(recipe, readRecipe(root));
    if (isRecipeComplete(recipe)) break;
    await setImmediate();
  }
  const ingredientLines = removeRepetition(removeGroupHeadings(recipe.ingredientLines.map(removeBullet)));
  const steps = removeRepetition(recipe.steps.map(removeStepMarker).filter(Boolean));
  return ingredientLines.length > 0 ? { ...recipe, ingredientLines, steps } : null;
}
