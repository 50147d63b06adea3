import { createStore } from 'zustand/vanilla';
import type { LocalNotification, LocalNotifications, NotificationPermission } from '../../src/platform/notifications';

export interface RecordedNotification extends LocalNotification {
  /** Null for a notification that was displayed at once. */
  scheduledDate: Date | null;
}

export class FakeLocalNotifications implements LocalNotifications {
  readonly notifications = createStore<RecordedNotification[]>(() => []);
  permission: NotificationPermission = 'undetermined';

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  display(notification: LocalNotification): Promise<void> {
    return this.schedule(notification, null);
  }

  async schedule(notification: LocalNotification, scheduledDate: Date | null): Promise<void> {
    await this.cancel(notification.id);
    this.notifications.setState(recorded => [...recorded, { ...notification, scheduledDate }], true);
  }

  async cancel(id: string): Promise<void> {
    this.notifications.setState(recorded => recorded.filter(notification => notification.id !== id), true);
  }

  async cancelAll(): Promise<void> {
    this.notifications.setState([], true);
  }
}
