import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import { storage } from './storage';

type PermissionState = 'granted' | 'denied' | 'undetermined';

/**
 * The library's `DENIED` means "can be requested", and Android also reports it after a refusal. A refusal is therefore
 * stored under `name` until the permission is granted.
 */
function createPermission(
  name: string,
  checkStatuses: () => Promise<PermissionStatus[]>,
  requestStatuses: () => Promise<PermissionStatus[]>,
) {
  const refusalKey = `refusedPermission/${name}`;

  async function getState(): Promise<PermissionState> {
    const statuses = await checkStatuses();
    if (statuses.every(status => status === RESULTS.GRANTED)) {
      await storage.removeItem(refusalKey);
      return 'granted';
    }
    if (statuses.includes(RESULTS.BLOCKED) || statuses.includes(RESULTS.UNAVAILABLE)) return 'denied';
    return Platform.OS === 'android' && (await storage.getItem(refusalKey)) ? 'denied' : 'undetermined';
  }

  async function request(): Promise<PermissionState> {
    if ((await requestStatuses()).every(status => status === RESULTS.GRANTED)) return 'granted';
    await storage.setItem(refusalKey, 'true');
    return 'denied';
  }

  return { getState, request };
}

const SPEECH_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];

export const speechPermission = createPermission(
  'speech',
  async () => Object.values(await checkMultiple(SPEECH_PERMISSIONS)),
  async () => Object.values(await requestMultiple(SPEECH_PERMISSIONS)),
);

export const notificationPermission = createPermission(
  'notifications',
  async () => [(await checkNotifications()).status],
  async () => [(await requestNotifications(['alert', 'sound'])).status],
);
