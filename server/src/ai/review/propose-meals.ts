import { randomUUID } from 'node:crypto';
import { getNameKey } from '../../dishes/create-dish';
import { DISHES } from '../../dishes/dish-library';
import { planMeals } from '../../dishes/plan-meals';
import type { RequestedMeals } from '../../parsing/requests/request.types';
import type { RecipeContent } from '../../recipe-changes/recipe-content.types';
import type { ParsedDishDto } from '../dto/parse-result.dto';
import { describeDish } from './describe-dish';
import type { HouseholdContext } from './household-context';

type Candidate = RecipeContent & { cuisine?: string | null };

function matchesKeyword({ name, cuisine, ingredients }: Candidate, keyword: string): boolean {
  return ` ${getNameKey(`${name} ${cuisine ?? ''} ${ingredients[0]?.name ?? ''}`)} `.includes(
    ` ${getNameKey(keyword)} `,
  );
}

/** Lists the dishes that "two Italian dinners" rules out. A keyword that describes no dish rules out none. */
function listMismatchedNames(candidates: readonly Candidate[], keywords: readonly string[]): string[] {
  return keywords.flatMap(keyword => {
    const mismatches = candidates.filter(candidate => !matchesKeyword(candidate, keyword));
    return mismatches.length < candidates.length ? mismatches.map(({ name }) => name) : [];
  });
}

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
    excludedNames: [...excludedNames, ...listMismatchedNames([...householdRecipes, ...DISHES], keywords)],
    seed: randomUUID(),
  });
  return dishes.map(dish => ({
    ...describeDish(dish, servings ?? defaultServings, people),
    mealRequest: { mealType, diet },
  }));
}
