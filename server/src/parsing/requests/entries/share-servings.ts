import type { ServingsSpan } from '../spans/span.types';
import type { Entry } from './entry.types';

function isCooked({ name, meals, cue }: Entry): boolean {
  return meals !== undefined || cue === 'cook' || name?.isDish === true;
}

/** "Dinner for six: lasagne" and "three dinners, including tacos" name dishes that are among the requested meals. */
function includeDishes(entries: readonly Entry[]): Entry[] {
  const result: Entry[] = [];
  let mealsIndex = -1;
  for (const entry of entries) {
    const mealsEntry = result[mealsIndex];
    const meals = mealsEntry?.meals;
    const isSingle = !entry.amount || (entry.amount.quantity === 1 && !entry.amount.unit);
    const isImplied =
      entry.name?.isDish && !entry.servings && isSingle && (!entry.name.food || result.at(-1)?.includedCount);
    if (mealsEntry && meals?.count && entry.name && (entry.includedCount || isImplied)) {
      result[mealsIndex] = { ...mealsEntry, meals: { ...meals, count: meals.count - 1 } };
      result.push({ ...entry, includedCount: 1, cue: 'cook', servings: entry.servings ?? mealsEntry.servings });
    } else {
      mealsIndex = entry.meals ? result.length : -1;
      result.push(entry);
    }
  }
  return result;
}

/** "Three dinners and two lunches for four" is for four throughout. A ready-made product ends the group. */
function shareBackward(entries: readonly Entry[]): Entry[] {
  let servings: ServingsSpan | undefined;
  return entries
    .toReversed()
    .map(entry => {
      const canShare = isCooked(entry) && !entry.amount && (entry.cue !== undefined || !entry.name?.food);
      servings = entry.servings ?? (canShare ? servings : undefined);
      return { ...entry, servings };
    })
    .reverse();
}

/** "There are five of us, make tacos and lasagne" states the servings first. */
function shareForward(entries: readonly Entry[]): Entry[] {
  let servings: ServingsSpan | undefined;
  return entries.map(entry => {
    if (!entry.name && !entry.meals) servings = entry.servings ?? servings;
    return isCooked(entry) && !entry.amount?.unit ? { ...entry, servings: entry.servings ?? servings } : entry;
  });
}

/** Gives each dish and meal request the servings that were stated for its neighbours. */
export function shareServings(entries: readonly Entry[]): Entry[] {
  return shareBackward(shareForward(includeDishes(entries)));
}
