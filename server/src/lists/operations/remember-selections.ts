import type { EntityManager } from 'typeorm';
import type { ListItem } from '../entities/list-item.entity';
import { RememberedProduct } from '../entities/remembered-product.entity';

function getChangedBranchIds(previousItem: ListItem | undefined, item: ListItem): string[] {
  // A rename to another food drops the item's selections, which says nothing about either food.
  const previousIds = previousItem?.mergeKey === item.mergeKey ? previousItem.selectedProductIds : {};
  return Object.keys({ ...previousIds, ...item.selectedProductIds }).filter(
    branchId => previousIds[branchId] !== item.selectedProductIds[branchId],
  );
}

/** Makes each selection that differs from `previousItems` the household's choice for that food and branch. */
export async function rememberSelections(
  manager: EntityManager,
  householdId: string,
  previousItems: ListItem[],
  items: ListItem[],
): Promise<void> {
  const previousItemsById = new Map(previousItems.map(item => [item.id, item]));
  const productsByKey = new Map<string, RememberedProduct>();
  for (const item of items) {
    for (const branchId of getChangedBranchIds(previousItemsById.get(item.id), item)) {
      const productId = item.selectedProductIds[branchId] ?? null;
      productsByKey.set(`${branchId} ${item.mergeKey}`, { householdId, branchId, mergeKey: item.mergeKey, productId });
    }
  }
  if (productsByKey.size === 0) return;
  await manager.upsert(RememberedProduct, [...productsByKey.values()], ['householdId', 'branchId', 'mergeKey']);
}
