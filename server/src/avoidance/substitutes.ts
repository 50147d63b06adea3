import { readDataRows, splitCell } from '../foods/data-files';
import type { Food } from '../foods/food.types';
import { findFoodById, identifyFood } from '../foods/lexicon';
import { toFoodId } from '../foods/text';
import type { PersonRestrictions } from './avoidance.types';
import { findTextConflicts } from './conflicts';
import { getTextContents } from './text-contents';

/** In `data/substitutes.csv`, "*" stands for the name of the food that is replaced: "gluten free *". */
const NAME_PLACEHOLDER = '*';

export const SUBSTITUTES_BY_FOOD_ID: ReadonlyMap<string, string[]> = new Map(
  readDataRows<{ food: string; substitutes: string }>('substitutes.csv').map(row => [
    toFoodId(row.food),
    splitCell(row.substitutes),
  ]),
);

function listSubstituteNames(food: Food | null): string[] {
  return food
    ? [...(SUBSTITUTES_BY_FOOD_ID.get(food.id) ?? []), ...listSubstituteNames(findFoodById(food.parentId))]
    : [];
}

/**
 * Returns the first substitute for `foodId` that conflicts with nobody in `people`. The substitute can be a free-from
 * variant, which has the id of the plain food and its own `name` ("gluten free spaghetti"), so callers use `name`.
 */
export function findSubstitute(foodId: string, people: readonly PersonRestrictions[]): Food | null {
  const food = findFoodById(foodId);
  if (!food) return null;
  const name = listSubstituteNames(food)
    .map(template => template.replace(NAME_PLACEHOLDER, food.name))
    .find(candidate => candidate !== food.name && findTextConflicts(candidate, people).length === 0);
  const substitute = name && identifyFood(name);
  if (!name || !substitute) return null;
  const { properties } = getTextContents(name);
  return {
    ...substitute,
    name,
    allergens: substitute.allergens.filter(allergen => properties.has(allergen)),
    animalOrigins: substitute.animalOrigins.filter(origin => properties.has(origin)),
  };
}
