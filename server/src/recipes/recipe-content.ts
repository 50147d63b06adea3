import type { PersonRestrictions } from '../avoidance/avoidance.types';
import { findItemConflicts } from '../avoidance/conflicts';
import type { ConflictDto } from '../avoidance/dto/conflict.dto';
import { findUnit } from '../parsing/amounts/unit-names';
import { parseIngredientLine } from '../parsing/ingredients/parse-ingredient-line';
import type { RecipeContent, RecipeIngredient } from '../recipe-changes/recipe-content.types';
import type { MarkedIngredientDto } from './dto/recipe.dto';

export function pickContent({ name, servings, ingredients, steps }: RecipeContent): RecipeContent {
  return { name, servings, ingredients, steps };
}

function normalizeIngredient({ quantity, unit, name, note }: RecipeIngredient): RecipeIngredient {
  const typedLine = !quantity && !unit && /^[\d¼-¾⅐-⅞]/.test(name) ? parseIngredientLine(name) : null;
  if (typedLine?.quantity && typedLine.name) {
    return { ...typedLine, note: [typedLine.note, note].filter(Boolean).join(', ') || null };
  }
  const canonicalUnit = unit ? (findUnit(unit.toLowerCase().replace(/\.$/, '')) ?? unit) : null;
  return { quantity: quantity ?? null, unit: canonicalUnit, name, note: note || null };
}

/** Makes units canonical ("grams" becomes "g") and reads an amount that was typed into the name ("200 g rice"). */
export function normalizeContent(content: RecipeContent): RecipeContent {
  return { ...pickContent(content), ingredients: content.ingredients.map(normalizeIngredient) };
}

function serializeContent({ name, servings, ingredients, steps }: RecipeContent): string {
  const fields = ingredients.map(({ quantity, unit, name, note }) => [quantity, unit, name, note]);
  return JSON.stringify([name, servings, fields, steps]);
}

export function isSameContent(first: RecipeContent, second: RecipeContent): boolean {
  return serializeContent(first) === serializeContent(second);
}

export type IngredientMarker = (ingredient: RecipeIngredient) => MarkedIngredientDto;

/** Returns a function that adds the conflicts with `people`, checking each distinct name and note once. */
export function createIngredientMarker(people: PersonRestrictions[]): IngredientMarker {
  const conflictsByKey = new Map<string, ConflictDto[]>();
  return ({ quantity, unit, name, note }) => {
    const key = JSON.stringify([name, note]);
    const conflicts = conflictsByKey.get(key) ?? findItemConflicts(name, note, people);
    conflictsByKey.set(key, conflicts);
    return { quantity, unit, name, note, conflicts };
  };
}
