import type { Conflict, PersonRestrictions } from '../avoidance/avoidance.types';
import { findItemConflicts } from '../avoidance/conflicts';
import type { ListItem } from './entities/list-item.entity';
import type { AvoidFlag } from './list.types';

type ConflictFields = Pick<ListItem, 'textConflicts' | 'productConflicts' | 'acceptedConflicts'>;

export function getItemConflicts({ textConflicts, productConflicts }: ConflictFields): Conflict[] {
  return [...textConflicts, ...productConflicts].filter(
    (conflict, index, conflicts) =>
      conflicts.findIndex(({ kind, value }) => kind === conflict.kind && value === conflict.value) === index,
  );
}

export function getAvoidFlag(item: ConflictFields): AvoidFlag {
  if (getItemConflicts(item).some(({ value }) => !item.acceptedConflicts.includes(value))) return 'asked';
  return item.acceptedConflicts.length > 0 ? 'keptAnyway' : 'none';
}

/** Returns `item` as pending or confirmed, according to its conflicts. A removed item stays removed. */
export function deriveStatus(item: ListItem): ListItem {
  if (item.status === 'removed') return item;
  return { ...item, status: getAvoidFlag(item) === 'asked' ? 'pending' : 'confirmed' };
}

/** Checks `item` against `people`, and drops the acceptance of any restriction that they do not have. */
export function checkConflicts(item: ListItem, people: PersonRestrictions[]): ListItem {
  const restrictions = new Set(people.flatMap(person => [...person.allergies, ...person.diets, ...person.dislikes]));
  return {
    ...item,
    textConflicts: findItemConflicts(item.text, item.note, people),
    productConflicts: item.productConflicts.filter(({ value }) => restrictions.has(value)),
    acceptedConflicts: item.acceptedConflicts.filter(value => restrictions.has(value)),
  };
}
