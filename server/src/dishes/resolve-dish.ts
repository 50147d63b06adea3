import { tokenizeWords } from '../foods/text';
import { createHouseholdDish, getNameKey } from './create-dish';
import { findDishMentions } from './dish-library';
import type { Dish, HouseholdRecipe } from './dish.types';

export interface ResolveDishOptions {
  /** The text came with servings or a verb such as "make", so it is known to name something to cook. */
  isCookingRequested?: boolean;
  householdRecipes?: readonly HouseholdRecipe[];
}

export function resolveDish(text: string, options: ResolveDishOptions = {}): Dish | null {
  const words = tokenizeWords(text);
  const mention = findDishMentions(words).at(-1);
  const isComplete = mention?.start === 0 && mention.end === words.length;
  const libraryDish = mention && (isComplete || options.isCookingRequested) ? mention.dish : null;
  const recipe = options.householdRecipes?.find(({ name }) => getNameKey(name) === words.join(' '));
  return recipe ? createHouseholdDish(recipe, libraryDish) : libraryDish;
}
