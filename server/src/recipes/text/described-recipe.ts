import { proposeMeals } from '../../ai/review/propose-meals';
import type { PersonRestrictions } from '../../avoidance/avoidance.types';
import { DISHES } from '../../dishes/dish-library';
import type { Dish } from '../../dishes/dish.types';
import { multiplyQuantity } from '../../parsing/multiply-quantity';
import { MAX_NAME_LENGTH } from '../../parsing/limits';
import { parseRequestText } from '../../parsing/requests/parse-request-text';
import type { RecipeContent } from '../../recipe-changes/recipe-content.types';
import type { RecipeText } from '../recipe.types';

interface Household {
  people: PersonRestrictions[];
  defaultServings: number;
}

/** A short text with one ingredient at most and no steps ("5 bean chilli") names a dish and is not a recipe. */
export function isDescription(text: string, parsed: RecipeText): boolean {
  return text.length <= MAX_NAME_LENGTH && parsed.ingredientLines.length <= 1 && parsed.steps.length === 0;
}

/** Returns the dish that `text` names, or a proposal for an open request such as "a vegetarian dinner". */
function findRequestedDish(
  text: string,
  household: Household,
): { dish?: Dish | null; servings: number | null } | undefined {
  const {
    dishes,
    meals: [meal],
  } = parseRequestText(text);
  if (!meal) return dishes.find(request => request.dish);
  const [proposal] = proposeMeals({ ...meal, count: 1 }, [], { ...household, householdRecipes: [] });
  return { dish: DISHES.find(dish => dish.name === proposal?.name), servings: meal.servings };
}

/** Returns the library's recipe for a description such as "a quick chicken curry for 3", or null. */
export function findDescribedRecipe(description: string, household: Household): RecipeContent | null {
  if (description.length > MAX_NAME_LENGTH) return null;
  // "Make" tells the parser that a name such as "tomato soup" is a dish and not a product.
  const request = findRequestedDish(`make ${description}`, household) ?? findRequestedDish(description, household);
  if (!request?.dish) return null;
  const { name, ingredients, steps, mealTypes, servings: dishServings } = request.dish;
  // A cake or a sauce keeps its own yield: the household's usual number of servings is for meals.
  const isMeal = mealTypes.includes('lunch') || mealTypes.includes('dinner');
  const servings = request.servings ?? (isMeal ? household.defaultServings : dishServings);
  return {
    name,
    servings,
    ingredients: ingredients.map(ingredient => multiplyQuantity(ingredient, servings / dishServings)),
    steps,
  };
}
