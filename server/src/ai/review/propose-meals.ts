import { randomUUID } from 'node:crypto';
import { planMeals } from '../../dishes/plan-meals';
import type { RequestedMeals } from '../../parsing/requests/request.types';
import type { ParsedDishDto } from '../dto/parse-result.dto';
import { describeDish } from './describe-dish';
import type { HouseholdContext } from './household-context';

/** Proposes up to `meals.count` dishes that suit the household and are not in `excludedNames`. */
export function proposeMeals(
  meals: RequestedMeals,
  excludedNames: readonly string[],
  context: HouseholdContext,
): ParsedDishDto[] {
  const { count, mealType, diet, keywords, excludedFoods, servings } = meals;
  const { people, householdRecipes, defaultServings } = context;
  const dishes = planMeals({
    count,
    mealType,
    diet,
    people: [...people, { displayLabel: '', allergies: [], diets: [], dislikes: excludedFoods }],
    householdRecipes,
    keywords,
    excludedNames,
    seed: randomUUID(),
  });
  return dishes.map(dish => ({
    ...describeDish(dish, servings ?? defaultServings, people),
    mealRequest: { mealType, diet, keywords, excludedFoods },
  }));
}
