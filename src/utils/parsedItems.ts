import type { ParsedIngredientDto, ParsedItemDto, ParseResultDto } from '../services/generated';
import type { NewItem } from '../sync/types';

export function toNewItem({
  name,
  quantity,
  unit,
  note,
  aisle,
  conflicts,
  foodId,
  illustration,
  mergeKey,
}: ParsedIngredientDto): NewItem {
  return { text: name, quantity, unit, note, estimate: { aisle, conflicts, foodId, illustration, mergeKey } };
}

/** Returns the item that can go straight onto the list, or null when `result` needs Parse review. */
export function findDirectItem({ items, dishes, unplannedMealCount }: ParseResultDto): ParsedItemDto | null {
  const [item] = items;
  if (!item || items.length > 1 || dishes.length > 0 || unplannedMealCount > 0) return null;
  return item.conflicts.length === 0 && item.alternativeDish === null ? item : null;
}
