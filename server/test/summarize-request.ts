import type { HouseholdRecipe } from '../src/dishes/dish.types';
import { parseRequestText } from '../src/parsing/requests/parse-request-text';

function joinParts(...parts: (string | number | null)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Parses `text` into one line per result: "2 can tuna (note)", "dish: lasagne for 4" or "meals: 3 dinner for 2". */
export function summarizeRequest(text: string, householdRecipes?: HouseholdRecipe[]): string[] {
  const { items, dishes, meals } = parseRequestText(text, householdRecipes);
  return [
    ...items.map(({ quantity, unit, name, note }) => joinParts(quantity, unit, name, note && `(${note})`)),
    ...dishes.map(({ text: dishText, dish, servings }) =>
      joinParts(dish ? 'dish:' : 'unknown dish:', dishText, servings && `for ${servings}`),
    ),
    ...meals.map(({ count, diet, mealType, servings }) =>
      joinParts('meals:', count, diet, mealType, servings && `for ${servings}`),
    ),
  ];
}
