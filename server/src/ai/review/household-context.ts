import type { PersonRestrictions } from '../../avoidance/avoidance.types';
import type { HouseholdRecipe } from '../../dishes/dish.types';

/** The household details that are applied after parsing. None of them reaches a language model. */
export interface HouseholdContext {
  people: readonly PersonRestrictions[];
  householdRecipes: readonly HouseholdRecipe[];
  defaultServings: number;
}
