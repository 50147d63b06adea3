import pluralize from 'pluralize';
import { findFoodByName, identifyFood, isKindOf } from '../foods/lexicon';
import { tokenizeWords } from '../foods/text';
import {
  getNameCategory,
  getReplacementAmount,
  getTypicalAmount,
  isComparable,
  roundQuantity,
} from './food-categories';
import type { RecipeContent, RecipeIngredient } from './recipe-content.types';
import { getReplacementNote } from './replace-ingredients';

/** The cut to buy when a request names only the animal. */
const DEFAULT_CUTS = new Map([
  ['chicken', 'chicken thighs'],
  ['turkey', 'turkey breast'],
  ['pork', 'pork loin'],
  ['lamb', 'diced lamb'],
  ['fish', 'white fish'],
]);

/** Returns what to buy for `name` in place of `sourceName`: turkey in place of beef mince is turkey mince. */
export function getCutName(name: string, sourceName = ''): string {
  if (getNameCategory(name) !== 'protein') return name;
  const sourceWords = tokenizeWords(sourceName);
  const isMince = ['mince', 'minced', 'ground'].some(word => sourceWords.includes(word));
  const sameCutName = `${name} ${isMince ? 'mince' : sourceName.split(' ').at(-1)}`.trim();
  const sameCut = sourceName === '' ? null : findFoodByName(sameCutName);
  if (sameCut && isKindOf(sameCut.id, identifyFood(name)?.id ?? '')) return sameCutName;
  return DEFAULT_CUTS.get(name) ?? name;
}

/** Returns `name` as an ingredient, in the amount that a cook would add to a dish of `servings`. */
export function createTypicalIngredient(name: string, servings: number): RecipeIngredient {
  const { quantity, unit } = getTypicalAmount(name, servings);
  const isOnePiece = quantity === 1 && unit === null;
  return { name: isOnePiece ? pluralize.singular(name) : getCutName(name), quantity, unit, note: null };
}

/** Returns the ingredients named `names` that together take the role and the amount of `source`. */
export function createReplacements(
  source: RecipeIngredient,
  names: readonly string[],
  { servings }: RecipeContent,
): RecipeIngredient[] {
  return names.map(name => {
    const { quantity, unit } = getReplacementAmount(source, name, servings);
    const share = quantity && names.length > 1 ? roundQuantity(quantity / names.length, unit) : quantity;
    return { name, quantity: share, unit, note: getReplacementNote(source.note) };
  });
}

/** Like `createReplacements`, but a food with a different role (herbs for meat) gets its own typical amount. */
export function createFlavourReplacements(
  source: RecipeIngredient,
  names: readonly string[],
  recipe: RecipeContent,
): RecipeIngredient[] {
  const comparableNames = names.filter(name => isComparable(source.name, name));
  const otherNames = names.filter(name => !comparableNames.includes(name));
  return [
    ...createReplacements(source, comparableNames, recipe),
    ...otherNames.map(name => createTypicalIngredient(name, recipe.servings)),
  ];
}
