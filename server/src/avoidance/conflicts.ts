import type { Food } from '../foods/food.types';
import type { Conflict, ConflictKind, Contents, PersonRestrictions } from './avoidance.types';
import { getProductContents } from './product-contents';
import type { ProductDescription } from './product-contents';
import { violatesRestriction } from './restrictions';
import { getFoodContents, getItemContents, getTextContents } from './text-contents';

function listRestrictions(person: PersonRestrictions): { kind: ConflictKind; value: string }[] {
  return [
    ...person.allergies.map(value => ({ kind: 'allergy' as const, value })),
    ...person.diets.map(value => ({ kind: 'diet' as const, value })),
    ...person.dislikes.map(value => ({ kind: 'dislike' as const, value })),
  ];
}

function hasRestrictions(people: readonly PersonRestrictions[]): boolean {
  return people.some(({ allergies, diets, dislikes }) => allergies.length + diets.length + dislikes.length > 0);
}

/** Returns one conflict for each distinct restriction that `contents` violates, with everyone who has it. */
function findConflicts(contents: Contents, people: readonly PersonRestrictions[]): Conflict[] {
  const conflictsByKey = new Map<string, Conflict>();
  for (const person of people) {
    for (const { kind, value } of listRestrictions(person)) {
      if (!violatesRestriction(contents, kind, value)) continue;
      const key = `${kind}:${value.toLowerCase()}`;
      const conflict = conflictsByKey.get(key) ?? { kind, value, personLabels: [] };
      if (!conflict.personLabels.includes(person.displayLabel)) conflict.personLabels.push(person.displayLabel);
      conflictsByKey.set(key, conflict);
    }
  }
  return [...conflictsByKey.values()];
}

/** Returns the conflicts of a `text` that has no note. */
export function findTextConflicts(text: string, people: readonly PersonRestrictions[]): Conflict[] {
  return hasRestrictions(people) ? findConflicts(getTextContents(text), people) : [];
}

/** Returns the conflicts of an item or an ingredient through its `text` and its `note`. */
export function findItemConflicts(
  text: string,
  note: string | null,
  people: readonly PersonRestrictions[],
): Conflict[] {
  return hasRestrictions(people) ? findConflicts(getItemContents(text, note), people) : [];
}

/** Returns the conflicts of a lexicon food in its plain form. */
export function findFoodConflicts(food: Food, people: readonly PersonRestrictions[]): Conflict[] {
  return hasRestrictions(people) ? findConflicts(getFoodContents(food), people) : [];
}

/** Returns the conflicts of a product through its labels, its name, its brand and the food it is classified as. */
export function findProductConflicts(product: ProductDescription, people: readonly PersonRestrictions[]): Conflict[] {
  return hasRestrictions(people) ? findConflicts(getProductContents(product), people) : [];
}
