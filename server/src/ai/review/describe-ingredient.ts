import type { PersonRestrictions } from '../../avoidance/avoidance.types';
import { findItemConflicts } from '../../avoidance/conflicts';
import { getAisle, getMergeKey } from '../../foods/attributes';
import { identifyFood } from '../../foods/lexicon';
import type { Ingredient } from '../../parsing/parsing.types';
import type { ParsedIngredientDto } from '../dto/parse-result.dto';

/** Adds to `ingredient` what the lexicon and the household's restrictions say about it. */
export function describeIngredient(ingredient: Ingredient, people: readonly PersonRestrictions[]): ParsedIngredientDto {
  const food = identifyFood(ingredient.name);
  return {
    name: ingredient.name,
    quantity: ingredient.quantity ?? null,
    unit: ingredient.unit ?? null,
    note: ingredient.note ?? null,
    foodId: food?.id ?? null,
    mergeKey: getMergeKey(ingredient.name),
    aisle: getAisle(ingredient.name),
    illustration: food?.illustration ?? null,
    isRecognized: food !== null,
    isStaple: false,
    conflicts: findItemConflicts(ingredient.name, ingredient.note, people),
  };
}

export function describeName(name: string, people: readonly PersonRestrictions[]): ParsedIngredientDto {
  return describeIngredient({ name, quantity: null, unit: null, note: null }, people);
}
