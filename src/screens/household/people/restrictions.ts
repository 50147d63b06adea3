import type { Allergen, Diet, SavePersonDto } from '../../../services/generated';
import { formatAllergen } from '../../../utils/conflicts';
import { capitalize } from '../../../utils/text';

export const ALLERGEN_ILLUSTRATIONS: Record<Allergen, string> = {
  peanuts: 'peanuts',
  'tree-nuts': 'almonds',
  milk: 'glass-of-milk',
  eggs: 'egg',
  gluten: 'sheaf-of-rice',
  soy: 'tofu',
  sesame: 'seeds',
  fish: 'fish',
  crustaceans: 'shrimp',
  molluscs: 'oyster',
  celery: 'celery',
  mustard: 'spice-jar',
  lupin: 'pea-pod',
  sulphites: 'wine-glass',
};

export const ALLERGENS = Object.keys(ALLERGEN_ILLUSTRATIONS) as Allergen[];

export const DIET_NAMES: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  'gluten-free': 'Gluten-free',
  'dairy-free': 'Dairy-free',
  'no-pork': 'No pork',
};

export const DIETS = Object.keys(DIET_NAMES) as Diet[];

export function getAllergyName(allergy: string): string {
  return capitalize(formatAllergen(allergy));
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

function splitEntries(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[,;\n]/)
    .map(entry =>
      entry
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^(and|&) |\.$/g, ''),
    )
    .filter(entry => entry !== '');
}

export function addDislikes(dislikes: string[], text: string): string[] {
  return [...new Set([...dislikes, ...splitEntries(text)])];
}

/** A typed name of a listed allergen selects that allergen. */
export function addAllergies(allergies: string[], text: string): string[] {
  const entries = splitEntries(text).map(
    entry => ALLERGENS.find(allergen => [entry, `${entry}s`].includes(formatAllergen(allergen))) ?? entry,
  );
  return [...new Set([...allergies, ...entries])];
}

export function countRestrictions({ allergies, diets, dislikes }: SavePersonDto): number {
  return allergies.length + diets.length + dislikes.length;
}

/** The accessible equivalent of `RestrictionBadges`. */
export function describeRestrictions({ allergies, diets, dislikes }: SavePersonDto): string {
  return [
    ...allergies.map(allergy => `allergic to ${formatAllergen(allergy)}`),
    ...diets.map(diet => DIET_NAMES[diet]),
    ...dislikes.map(dislike => `dislikes ${dislike}`),
  ].join(', ');
}
