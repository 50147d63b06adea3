import type { RecipeContent, RecipeIngredient } from '../recipe-changes/recipe-content.types';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'side', 'snack', 'dessert', 'sauce', 'drink'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

/** What a name means when neither servings nor a verb such as "make" comes with it. */
export const BARE_NAME_READINGS = ['dish', 'product', 'either'] as const;
export type BareNameReading = (typeof BARE_NAME_READINGS)[number];

export interface DishIngredient extends RecipeIngredient {
  /** Null when the lexicon lacks the food, which is possible in a household recipe. */
  foodId: string | null;
}

export interface Dish extends RecipeContent {
  id: string;
  /** The id of the household recipe that the dish comes from, or null for a library dish. */
  recipeId: string | null;
  illustration: string;
  mealTypes: readonly MealType[];
  cuisine: string | null;
  bareNameReading: BareNameReading;
  /** The requested name has words that describe no known dish or food, so this is only the closest dish. */
  isApproximate: boolean;
  /** Amounts are for `servings`. The first ingredient of a library dish is its main ingredient. */
  ingredients: DishIngredient[];
}

export interface LibraryDish extends Dish {
  /** Familiar, affordable and simple, so meal plans propose it before other library dishes. */
  isEveryday: boolean;
  aliases: readonly string[];
  /** Generic names ("curry", "crumble") under which other foods replace the main ingredient. */
  baseNames: readonly string[];
}

export interface HouseholdRecipe extends RecipeContent {
  id: string;
}
