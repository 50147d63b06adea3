import notifee, { AndroidImportance, TriggerType, type Notification } from '@notifee/react-native';
import { lightColors } from '../../theme/colors';
import type { LocalNotification, LocalNotifications, PushGateway } from '../notifications';
import { notificationPermission } from './permissions';

const CHANNEL = { id: 'default', name: 'Lists and reminders', importance: AndroidImportance.HIGH };

async function createNotification({ id, title, body, url }: LocalNotification): Promise<Notification> {
  await notifee.createChannel(CHANNEL);
  return {
    id,
    title,
    body,
    data: { url },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      pressAction: { id: 'default' },
    },
  };
}

export const localNotifications: LocalNotifications = {
  getPermission: notificationPermission.getState,
  requestPermission: notificationPermission.request,

  async display(notification) {
    await notifee.displayNotification(await createNotification(notification));
  },

  // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
  async schedule(notification, date) {
    const trigger = { type: TriggerType.TIMESTAMP, timestamp: date.getTime() } as const;
    await notifee.createTriggerNotification(await createNotification(notification), trigger);
  },

  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};

/** Punnet has no push vendor, so this gateway delivers nothing. Events come from the live connection. */
export const pushGateway: PushGateway = {
  register: async () => undefined,
  onMessage: () => () => undefined,
};
