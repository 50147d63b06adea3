import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Linking } from 'react-native';
import type { Links } from '../system';

function getNotificationUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Merges the system's links with notification presses. Call it once, while the bundle loads, as notifee requires. */
export function createLinks(): Links {
  const handlers = new Set<(url: string) => void>();
  /** A press that launches the app arrives before the first subscription. */
  let undeliveredUrl: string | null = null;

  async function handleNotificationEvent({ type, detail }: Event) {
    const url = type === EventType.PRESS && getNotificationUrl(detail.notification);
    if (!url) return;
    if (handlers.size === 0) undeliveredUrl = url;
    handlers.forEach(handler => handler(url));
    // Android stores each press as the initial notification until it is read, and the next activity would reopen it.
    await notifee.getInitialNotification();
  }

  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);

  return {
    async getInitialUrl() {
      const pressedUrl = undeliveredUrl;
      undeliveredUrl = null;
      const [linkUrl, initial] = await Promise.all([Linking.getInitialURL(), notifee.getInitialNotification()]);
      return pressedUrl ?? getNotificationUrl(initial?.notification) ?? linkUrl ?? null;
    },

    onUrl(handler) {
      handlers.add(handler);
      const subscription = Linking.addEventListener('url', ({ url }) => handler(url));
      return () => {
        handlers.delete(handler);
        subscription.remove();
      };
    },

    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
