import { setImmediate } from 'node:timers/promises';
import type { RecipeText } from '../recipe.types';
import { removeBullet, removeStepMarker } from '../text/clean-text';
import { removeGroupHeadings } from '../text/line-kinds';
import { parsePage } from './html-tree';
import { readJsonLdRecipe } from './json-ld-recipe';
import { readMicrodataRecipe } from './microdata-recipe';
import { readVisibleRecipe } from './visible-recipe';

function fillMissingFields(recipe: RecipeText, fallback: RecipeText | null): RecipeText {
  if (!fallback) return recipe;
  return {
    name: recipe.name ?? fallback.name,
    servings: recipe.servings ?? fallback.servings,
    ingredientLines: recipe.ingredientLines.length > 0 ? recipe.ingredientLines : fallback.ingredientLines,
    steps: recipe.steps.length > 0 ? recipe.steps : fallback.steps,
  };
}

/** Pages often hold a list twice, for a second layout or for a dialog. */
function removeRepetition(lines: string[]): string[] {
  const firstHalf = lines.slice(0, lines.length / 2);
  const isRepeated = firstHalf.every((line, index) => lines[firstHalf.length + index]?.startsWith(line));
  return firstHalf.length > 1 && lines.length % 2 === 0 && isRepeated ? firstHalf : lines;
}

function isComplete({ name, servings, ingredientLines, steps }: RecipeText): boolean {
  return name !== null && servings !== null && ingredientLines.length > 0 && steps.length > 0;
}

/**
 * Returns the recipe in `html`, or null. Each field comes from the first source that has it: JSON-LD, microdata,
 * then the visible text. Throws `PageTooComplexError` past the depth and element limits.
 */
export async function extractRecipe(html: string): Promise<RecipeText | null> {
  const root = await parsePage(html);
  let recipe: RecipeText = { name: null, servings: null, ingredientLines: [], steps: [] };
  for (const readRecipe of [readJsonLdRecipe, readMicrodataRecipe, readVisibleRecipe]) {
    recipe = fillMissingFields(recipe, readRecipe(root));
    if (isComplete(recipe)) break;
    await setImmediate();
  }
  const ingredientLines = removeRepetition(removeGroupHeadings(recipe.ingredientLines.map(removeBullet)));
  const steps = removeRepetition(recipe.steps.map(removeStepMarker).filter(Boolean));
  return ingredientLines.length > 0 ? { ...recipe, ingredientLines, steps } : null;
}
