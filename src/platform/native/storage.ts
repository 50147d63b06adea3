import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../storage';

const KEYCHAIN_SERVICE = 'app.punnet.session';

export const storage: KeyValueStorage = createAsyncStorage('punnet');

export const secureStorage: SecureStorage = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(secret) {
    // Siri can resume the app while the phone is locked, and an unreadable session would look like a sign-out.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', secret, { service: KEYCHAIN_SERVICE, accessible });
  },

  async deleteSecret() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
