import type { EntityManager } from 'typeorm';

export const LIST_CHANNEL = 'list_changes';

export interface ListChangedNotification {
  type: 'listChanged';
  listId: string;
  householdId: string;
  sinceVersion: number;
}

/** Users of `householdId` may have lost access to the list. */
export interface ListRemovedNotification {
  type: 'listRemoved';
  listId: string;
  householdId: string;
  /** The only user who could read it; null when it was shared. */
  userId: string | null;
}

/** A session of the user has ended, or the user has another household. */
export interface AccessChangedNotification {
  type: 'accessChanged';
  userId: string;
}

export type ListNotification = ListChangedNotification | ListRemovedNotification | AccessChangedNotification;

/** Every server process receives `notification` once the transaction of `manager` commits. */
export async function publishNotification(manager: EntityManager, notification: ListNotification): Promise<void> {
  await manager.query('SELECT pg_notify($1, $2)', [LIST_CHANNEL, JSON.stringify(notification)]);
}
