import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it.each([
  [{ password: 'secret' }, 'secret'],
  [false, null],
])('reads the keychain result %j as %j', async (credentials, expected) => {
  getGenericPassword.mockResolvedValue(credentials);

  expect(await secureStorage.readSecret()).toBe(expected);
});

it('stores the secret for this device only, readable while it is locked', async () => {
  await secureStorage.writeSecret('secret');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('afterFirstUnlockThisDeviceOnly');
});
