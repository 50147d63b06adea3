import type { Unsubscribe } from './unsubscribe';

/** Everything that a widget shows, already worded, so that the native views hold no rule. */
export interface WidgetContent {
  title: string;
  headline: string;
  itemLabels: string[];
  message: string | null;
  /** The link that a tap opens. */
  url: string;
}

export interface WidgetList {
  id: string;
  /** Its `title` is the list's name. */
  content: WidgetContent;
}

/** Decoded by ios/Shared/WidgetSnapshot.swift. */
export interface WidgetSnapshot {
  formatVersion: 1;
  lists: WidgetList[];
  /** For a widget without a chosen list. */
  defaultContent: WidgetContent;
  /** For a widget whose chosen list is not in `lists`. */
  missingListContent: WidgetContent;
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
}

/** The durable queue of requests from the system's voice assistant. */
export interface ShortcutInbox {
  /** Returns the oldest request first. */
  readRequests(): Promise<ShortcutRequest[]>;
  deleteRequest(id: string): Promise<void>;
  onRequest(handler: () => void): Unsubscribe;
}
