import type { Unsubscribe } from './unsubscribe';

export type PushMessage =
  { type: 'itemPending'; listId: string; itemText: string } | { type: 'trialEnding'; trialEndsAt: string };

export interface PushGateway {
  /** `token` is the session's, which identifies this phone to the server. */
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The `punnet://` link that a tap opens. It arrives through `Links`. */
  url: string;
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, date: Date): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
