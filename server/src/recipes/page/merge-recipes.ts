import type { RecipeText } from '../recipe.types';
import { hasLeadingAmount } from '../text/line-kinds';

const MAX_PARTIAL_INGREDIENT_COUNT = 2;
const MAX_TEASER_LENGTH = 120;

function countAmounts(lines: string[]): number {
  return lines.filter(hasLeadingAmount).length;
}

/** Sites often declare only the first ingredients, all of them as one line, or their names without amounts. */
function areIngredientsDoubtful(lines: string[]): boolean {
  return lines.length <= MAX_PARTIAL_INGREDIENT_COUNT || !lines.some(line => /[\d¼-¾⅐-⅞]/.test(line));
}

/** Sites often declare only the start of the method, or a sentence that refers to the page. */
function areStepsDoubtful(steps: string[]): boolean {
  const [step = ''] = steps;
  return steps.length <= 1 && (step.length <= MAX_TEASER_LENGTH || /(?:\.\.\.|…)\]?$/.test(step));
}

function selectIngredients(lines: string[], otherLines: string[]): string[] {
  if (lines.length === 0) return otherLines;
  const isFuller = otherLines.length >= lines.length && countAmounts(otherLines) > countAmounts(lines) + 1;
  const declaredText = lines.join(' ');
  const isSameList = otherLines.some(line => declaredText.includes(line.split(' ').at(-1) ?? ''));
  return areIngredientsDoubtful(lines) && isFuller && isSameList ? otherLines : lines;
}

function selectSteps(steps: string[], otherSteps: string[]): string[] {
  const isFuller = otherSteps.length > steps.length && otherSteps.join('').length > 1.5 * steps.join('').length;
  return areStepsDoubtful(steps) && isFuller ? otherSteps : steps;
}

/** Takes from `fallback` each field that `recipe` lacks, or holds only a part of. */
export function mergeRecipes(recipe: RecipeText, fallback: RecipeText | null): RecipeText {
  if (!fallback) return recipe;
  return {
    name: recipe.name ?? fallback.name,
    servings: recipe.servings ?? fallback.servings,
    ingredientLines: selectIngredients(recipe.ingredientLines, fallback.ingredientLines),
    steps: selectSteps(recipe.steps, fallback.steps),
  };
}

export function isRecipeComplete({ name, servings, ingredientLines, steps }: RecipeText): boolean {
  return name !== null && servings !== null && !areIngredientsDoubtful(ingredientLines) && !areStepsDoubtful(steps);
}
