import { resolveDish } from '../../dishes/resolve-dish';
import type { RecipeContent } from '../../recipe-changes/recipe-content.types';
import { MAX_NAME_LENGTH } from '../recipe-limits';
import type { RecipeText } from '../recipe.types';
import { cleanText } from './clean-text';
import { findServings } from './servings';

const REQUEST_WORDS =
  /^(?:(?:please|can you|i(?:['’]d| would) like|i want|give me|how (?:to|do i)|to|make|cook|bake|me|an?|recipe for) )+/i;
const SERVINGS_WORDS =
  /,? \(?(?:for|serves|to serve|that serves|to feed|serving) (\w+)(?: ?(?:-|to|or) ?\w+)?(?: (?:people|persons|servings|adults|of us))?\)?/gi;

/** A short text with one ingredient at most and no steps ("5 bean chilli") names a dish and is not a recipe. */
export function isDescription(text: string, parsed: RecipeText): boolean {
  return text.length <= MAX_NAME_LENGTH && parsed.ingredientLines.length <= 1 && parsed.steps.length === 0;
}

function scaleRecipe({ name, servings, ingredients, steps }: RecipeContent, targetServings: number): RecipeContent {
  const scaledIngredients = ingredients.map(({ quantity, ...ingredient }) => ({
    ...ingredient,
    quantity: quantity && Math.max(Math.round((quantity * targetServings * 100) / servings) / 100, 0.01),
  }));
  return { name, servings: targetServings, ingredients: scaledIngredients, steps };
}

/** Returns the library's recipe for a description such as "a quick chicken curry for 3", or null. */
export function findDescribedRecipe(description: string, defaultServings: number): RecipeContent | null {
  if (description.length > MAX_NAME_LENGTH) return null;
  const text = cleanText(description);
  const servingsMatch = [...text.matchAll(SERVINGS_WORDS)].find(match => findServings(`serves ${match[1]}`));
  const dishText = text
    .replace(servingsMatch?.[0] ?? '', '')
    .replace(REQUEST_WORDS, '')
    .replace(/ recipe\b| please\b/gi, '');
  const dish = resolveDish(dishText, { isCookingRequested: true });
  if (!dish) return null;
  // A cake or a sauce keeps its own yield: the household's usual number of servings is for meals.
  const isMeal = dish.mealTypes.some(mealType => mealType === 'lunch' || mealType === 'dinner');
  const servings = servingsMatch ? findServings(`serves ${servingsMatch[1]}`) : null;
  return scaleRecipe(dish, servings ?? (isMeal ? defaultServings : dish.servings));
}
