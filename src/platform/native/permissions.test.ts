import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { speechPermission } from './permissions';
import { storage } from './storage';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('./storage', () => ({ storage: require('../../../test/inMemoryStorage').createInMemoryStorage() }));

async function refuseOnAndroid() {
  Platform.OS = 'android';
  requestMultiple.mockResolvedValue({ microphone: 'denied' });
  await speechPermission.request();
}

function getStateWith(statuses) {
  checkMultiple.mockResolvedValue(statuses);
  return speechPermission.getState();
}

beforeEach(async () => Promise.all((await storage.getAllKeys()).map(key => storage.removeItem(key))));

it.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'undetermined'],
  ['granted', 'blocked', 'denied'],
  ['unavailable', 'granted', 'denied'],
])('combines the statuses %s and %s into %s', async (microphone, speech, expected) => {
  expect(await getStateWith({ microphone, speech })).toBe(expected);
});

it('remembers a refusal, which Android reports as requestable', async () => {
  await refuseOnAndroid();

  expect(await getStateWith({ microphone: 'denied' })).toBe('denied');
});

it('forgets a refusal once the permission has been granted', async () => {
  await refuseOnAndroid();

  await getStateWith({ microphone: 'granted' });

  expect(await getStateWith({ microphone: 'denied' })).toBe('undetermined');
});
