import { v4 as createUuid } from 'uuid';
import type { ActionContext } from './itemActions';
import type { ListChanges, ListPreferences } from './types';

export function createListActions({ store, sender, clock }: ActionContext) {
  /** Returns the id of the new list. */
  function createList(name: string, isPrivate = false): string {
    const listId = createUuid();
    const updatedAt = clock.createTimestamp();
    sender.enqueue([{ type: 'createList', id: createUuid(), listId, name, isPrivate, updatedAt }]);
    return listId;
  }

  function updateList(listId: string, changes: ListChanges): void {
    sender.enqueue([{ type: 'updateList', id: createUuid(), listId, changes }]);
  }

  function deleteList(listId: string): void {
    sender.enqueue([{ type: 'deleteList', id: createUuid(), listId }]);
  }

  /** Preferences stay on this device. */
  function setListPreferences(listId: string, preferences: ListPreferences): void {
    store.setState(({ listPreferences }) => ({
      listPreferences: { ...listPreferences, [listId]: { ...listPreferences[listId], ...preferences } },
    }));
  }

  function dismissRejection(rejectionId: string): void {
    store.setState(({ rejections }) => ({ rejections: rejections.filter(({ id }) => id !== rejectionId) }));
  }

  return { createList, deleteList, dismissRejection, setListPreferences, updateList };
}
