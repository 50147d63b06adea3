import type { Unsubscribe } from './unsubscribe';

export interface WidgetList {
  id: string;
  name: string;
  itemCount: number;
  remainingCount: number;
  /** The labels of the first five unchecked rows. */
  itemLabels: string[];
}

export interface WidgetSnapshot {
  formatVersion: 1;
  isSignedIn: boolean;
  lists: WidgetList[];
}

/** Supplies the home screen widget and the voice shortcut's list choices. */
export interface WidgetPublisher {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface ShortcutRequest {
  id: string;
  text: string;
  /** Null selects the most recently changed list. */
  listId: string | null;
  createdAt: string;
}

/** The durable queue of requests from the system's voice assistant. */
export interface ShortcutInbox {
  readRequests(): Promise<ShortcutRequest[]>;
  deleteRequest(id: string): Promise<void>;
  onRequest(handler: () => void): Unsubscribe;
}
