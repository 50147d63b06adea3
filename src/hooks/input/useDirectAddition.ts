import { showToast } from '../../components/Toast';
import { useSyncEngine } from '../../contexts/SyncContext';
import type { ParsedItemDto } from '../../services/generated';
import type { NewItem } from '../../sync/types';
import { toNewItem } from '../../utils/parsedItems';
import { capitalize } from '../../utils/text';

/** Returns functions that add items without Parse review, with the Confirm/Undo bar. Both return the new item ids. */
export function useDirectAddition() {
  const { actions, selectors, store } = useSyncEngine();

  function addItems(listId: string, items: NewItem[]): string[] {
    const itemIds = actions.addItems(listId, items);
    actions.announceAddition(listId, itemIds);
    return itemIds;
  }

  /** An `item` that adds nothing to an existing row is offered as one more instead. */
  function addParsedItem(listId: string, item: ParsedItemDto): string[] {
    const rows = selectors.selectList(store.getState(), listId)?.rows ?? [];
    const existingRow = rows.find(row => !row.checked && row.mergeKey === item.mergeKey);
    if (!existingRow || item.quantity !== null || item.note !== null) return addItems(listId, [toNewItem(item)]);
    // A row without an amount stands for one, but adds nothing to a sum.
    const quantity = existingRow.amounts.length === 0 ? 2 : 1;
    showToast(`Already on the list: ${capitalize(existingRow.name)}`, {
      label: 'Add one more',
      onPress: () => addItems(listId, [toNewItem({ ...item, quantity })]),
    });
    return [];
  }

  return { addItems, addParsedItem };
}
