import type { Allergen, ConflictDto } from '../services/generated';
import { joinWithAnd } from './text';

/** Returns "tree nuts" for `tree-nuts`. */
export function formatAllergen(allergen: Allergen | string): string {
  return allergen === 'tree-nuts' ? 'tree nuts' : allergen;
}

/** Returns a sentence without its full stop, such as "Robin is allergic to peanuts". */
export function describeConflict({ kind, value, personLabels }: ConflictDto): string {
  const people = joinWithAnd(personLabels);
  const [is, does] = personLabels.length > 1 ? ['are', 'don’t'] : ['is', 'doesn’t'];
  if (kind === 'allergy') return `${people} ${is} allergic to ${formatAllergen(value)}`;
  if (kind === 'dislike') return `${people} ${does} like ${value}`;
  return value === 'no-pork' ? `${people} ${does} eat pork` : `${people} ${is} ${value}`;
}

/** Returns full sentences, one for each conflict. */
export function describeConflicts(conflicts: ConflictDto[]): string {
  return conflicts.map(conflict => `${describeConflict(conflict)}.`).join(' ');
}
