import type { ProposedItemDto } from '../../../services/generated';
import type { NewItem } from '../../../sync/types';
import { toNewItem } from '../../../utils/parsedItems';
import { getDishName, getScaledIngredient, type ReviewItem, type ReviewState } from './reviewState';

function toListItem(state: ReviewState, item: ReviewItem): NewItem {
  const { estimate, ...fields } = toNewItem(getScaledIngredient(state, item));
  const acceptedConflicts = item.selection === 'selected' ? item.ingredient.conflicts.map(({ value }) => value) : [];
  return {
    ...fields,
    acceptedConflicts,
    dishName: getDishName(state, item),
    estimate: item.isRenamed ? undefined : estimate,
  };
}

/** Returns what confirming the review adds. An undecided item is included, and waits under "Needs your OK". */
export function getItemsToAdd(state: ReviewState): NewItem[] {
  return state.items.filter(({ selection }) => selection !== 'deselected').map(item => toListItem(state, item));
}

/** Returns the preview request's items by their keys. Selecting or deselecting an item does not change them. */
export function getProposedItems(state: ReviewState): Record<string, ProposedItemDto> {
  return Object.fromEntries(
    state.items.map(item => {
      const { name, quantity, unit, note, conflicts } = getScaledIngredient(state, item);
      return [item.key, { text: name, quantity, unit, note, acceptedConflicts: conflicts.map(({ value }) => value) }];
    }),
  );
}
