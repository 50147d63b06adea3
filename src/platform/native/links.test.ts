import notifee, { EventType } from '@notifee/react-native';
import { Linking } from 'react-native';
import { createLinks } from './links';
import { localNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('./permissions', () => ({ notificationPermission: {} }));

const NOTIFICATION = { id: 'pending', title: 'Title', body: 'Body', url: 'punnet://lists/1' };

/** Displays `NOTIFICATION`, and passes what notifee received to the handler that `register` was given. */
async function emitNotificationEvent(register, type) {
  await localNotifications.display(NOTIFICATION);
  await register.mock.lastCall[0]({ type, detail: { notification: notifee.displayNotification.mock.lastCall[0] } });
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

it.each(['onForegroundEvent', 'onBackgroundEvent'])('opens the link of a press reported to %s', async method => {
  const handler = jest.fn();
  createLinks().onUrl(handler);

  await emitNotificationEvent(notifee[method], EventType.PRESS);

  expect(handler.mock.calls).toEqual([['punnet://lists/1']]);
});

it('opens nothing for a dismissed notification', async () => {
  const handler = jest.fn();
  createLinks().onUrl(handler);

  await emitNotificationEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});

it('returns a press from before the first subscription as the initial link', async () => {
  const links = createLinks();

  await emitNotificationEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(await links.getInitialUrl()).toBe('punnet://lists/1');
});

it('does not return a delivered press as the initial link of a later activity', async () => {
  const links = createLinks();
  links.onUrl(jest.fn());
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: { url: 'punnet://lists/1' } } });

  await emitNotificationEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(await links.getInitialUrl()).toBeNull();
});

it('returns the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('https://punnet.test/invite/abc');

  expect(await createLinks().getInitialUrl()).toBe('https://punnet.test/invite/abc');
});

it('schedules a notification with its link', async () => {
  await localNotifications.schedule(NOTIFICATION, new Date(1_800_000_000_000));

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'pending', data: { url: 'punnet://lists/1' } },
    { timestamp: 1_800_000_000_000 },
  ]);
});
