import { parseIngredientLine } from '../parsing/ingredients/parse-ingredient-line';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../parsing/limits';
import type { RecipeContent, RecipeIngredient } from '../recipe-changes/recipe-content.types';
import { MAX_STEP_LENGTH } from './recipe-limits';
import type { RecipeText } from './recipe.types';

/** `name` is empty and `servings` is null when the source lacks them. */
export type RecipeDraft = Omit<RecipeContent, 'servings'> & { servings: number | null };

/** Far above what can be saved, so that the review names the excess while a hostile page costs little. */
const MAX_DRAFT_LINE_COUNT = 300;
const MAX_LINE_LENGTH = MAX_NAME_LENGTH + MAX_NOTE_LENGTH;

function readIngredient(line: string): RecipeIngredient {
  // Recipe sites write "2 clove(s) garlic" and "3 - eggs".
  const text = line
    .slice(0, MAX_LINE_LENGTH)
    .replaceAll('(s)', '')
    .replace(/^([\d/ ]+) - (?=\p{L})/u, '$1 ');
  const ingredient = parseIngredientLine(text);
  return ingredient.name ? ingredient : { quantity: null, unit: null, name: text, note: null };
}

/** Divides a step that is too long to save between its sentences. */
function splitLongStep(step: string): string[] {
  const parts: string[] = [];
  let rest = step;
  while (rest.length > MAX_STEP_LENGTH && parts.length < MAX_DRAFT_LINE_COUNT) {
    const end = rest.lastIndexOf('. ', MAX_STEP_LENGTH - 1) + 1 || MAX_STEP_LENGTH;
    parts.push(rest.slice(0, end));
    rest = rest.slice(end).trim();
  }
  return [...parts, rest];
}

export function createDraft({ name, servings, ingredientLines, steps }: RecipeText): RecipeDraft {
  return {
    name: name?.slice(0, MAX_NAME_LENGTH) ?? '',
    servings,
    ingredients: ingredientLines.slice(0, MAX_DRAFT_LINE_COUNT).map(readIngredient),
    steps: steps.slice(0, MAX_DRAFT_LINE_COUNT).flatMap(splitLongStep),
  };
}
