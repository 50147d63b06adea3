import type { Diet } from '../../avoidance/avoidance.types';
import type { Dish, MealType } from '../../dishes/dish.types';
import type { Ingredient } from '../parsing.types';

export interface RequestedItem extends Ingredient {
  /** The dish that the same words could mean. */
  alternativeDish: Dish | null;
}

export interface RequestedDish {
  /** The person's words for the dish. */
  text: string;
  /** Null when neither the household's recipes nor the library has it. */
  dish: Dish | null;
  servings: number | null;
  /** The same words could mean a ready-made product. */
  isAlsoProduct: boolean;
}

export interface RequestedMeals {
  count: number;
  mealType: MealType;
  diet: Diet | null;
  /** Other words that describe the meals: "italian", "chicken", "cheap". */
  keywords: string[];
  /** The foods of "no fish" or "without mushrooms". */
  excludedFoods: string[];
  servings: number | null;
}

export interface ParsedRequest {
  items: RequestedItem[];
  dishes: RequestedDish[];
  meals: RequestedMeals[];
}
