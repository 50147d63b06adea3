import { AISLES, type Aisle } from '../foods/food.types';

/** A shop through fewer aisles is an errand, and says little about the branch's layout. */
const MIN_VISITED_AISLE_COUNT = 3;

/** Returns `aisles` followed by every aisle that it lacks. */
export function completeAisleOrder(aisles: readonly Aisle[]): Aisle[] {
  return [...new Set([...aisles, ...AISLES])];
}

/** Puts the aisles of `sequence` in its order, within the indexes that they hold in `aisleOrder`. */
export function reorderAisles(aisleOrder: Aisle[], sequence: Aisle[]): Aisle[] {
  const sequenceAisles = new Set(sequence);
  const remainingAisles = [...sequenceAisles];
  return aisleOrder.map(aisle => (sequenceAisles.has(aisle) ? (remainingAisles.shift() ?? aisle) : aisle));
}

/** The lower median, so that going back for one forgotten item does not move its aisle. */
function getMedianIndex(checkedAisles: Aisle[], aisle: Aisle): number {
  const indexes = checkedAisles.flatMap((checkedAisle, index) => (checkedAisle === aisle ? [index] : []));
  return indexes[Math.floor((indexes.length - 1) / 2)] ?? 0;
}

/** `checkedAisles` holds the aisle of each row of one shop, in the order in which they were checked. */
export function learnAisleOrder(aisleOrder: Aisle[], checkedAisles: Aisle[]): Aisle[] {
  const visitedAisles = [...new Set(checkedAisles)].sort(
    (first, second) => getMedianIndex(checkedAisles, first) - getMedianIndex(checkedAisles, second),
  );
  return visitedAisles.length < MIN_VISITED_AISLE_COUNT ? aisleOrder : reorderAisles(aisleOrder, visitedAisles);
}
