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

export function isEmptyResult({ items, dishes, unplannedMealCount }: ParseResultDto): boolean {
  return items.length + dishes.length + unplannedMealCount === 0;
}

/** Returns the item of a result that holds one item and nothing else. */
export function findOnlyItem({ items, dishes, unplannedMealCount }: ParseResultDto): ParsedItemDto | undefined {
  return items.length === 1 && dishes.length + unplannedMealCount === 0 ? items[0] : undefined;
}

/** Returns the item that can go straight onto the list, or null when `result` needs Parse review. */
export function findDirectItem(result: ParseResultDto): ParsedItemDto | null {
  const item = findOnlyItem(result);
  return item?.conflicts.length === 0 && item.alternativeDish === null ? item : null;
}
