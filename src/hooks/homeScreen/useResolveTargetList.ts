import { useSyncEngine } from '../../contexts/SyncContext';
import { findTargetList, type ListReference } from '../../utils/shortcuts';

const NEW_LIST_NAME = 'Shopping list';

/** Returns a function that finds the id of a shortcut's list, and creates a list when no list is editable. */
export function useResolveTargetList(): (reference: ListReference) => string {
  const { actions, selectors, store } = useSyncEngine();
  return reference => {
    const lists = selectors.selectLists(store.getState());
    // Lists that all are read-only mean a lapsed household, in which only a private list can be edited.
    const isPrivate = lists.length > 0;
    return findTargetList(lists, reference)?.id ?? actions.createList(NEW_LIST_NAME, isPrivate);
  };
}
