import { createStore } from 'zustand/vanilla';
import type { PlatformServices } from '../platform/types';
import { createAccountStorage, type AccountStorage } from './accountStorage';
import type { AccountDto } from './generated';

export interface Credentials {
  token: string;
  /** The account at sign-in. `useAccount` has the current one. */
  account: AccountDto;
}

export interface Session extends Credentials {
  storage: AccountStorage;
}

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The server refused the last session's token. */
  hasExpired: boolean;
  restoreSession(): Promise<void>;
  startSession(credentials: Credentials): Promise<void>;
  /** Returns to sign-in and keeps the account's data, so that its outbox is sent after the next sign-in. */
  expireSession(): Promise<void>;
  /** Returns to sign-in and deletes the account's data from this phone. */
  endSession(): Promise<void>;
}

export function createSessionStore({ secureStorage, storage }: Pick<PlatformServices, 'secureStorage' | 'storage'>) {
  function createSession(credentials: Credentials): Session {
    return { ...credentials, storage: createAccountStorage(storage, credentials.account.id) };
  }

  return createStore<SessionState>()((set, get) => ({
    isRestored: false,
    session: null,
    hasExpired: false,

    async restoreSession() {
      // An unreadable keychain entry, as after a restore from another phone's backup, means signing in again.
      const secret = await secureStorage.readSecret().catch(() => null);
      set({ isRestored: true, session: secret ? createSession(JSON.parse(secret)) : null });
    },

    async startSession(credentials) {
      await secureStorage.writeSecret(JSON.stringify(credentials));
      set({ session: createSession(credentials), hasExpired: false });
    },

    async expireSession() {
      if (!get().session) return;
      set({ session: null, hasExpired: true });
      await secureStorage.deleteSecret();
    },

    async endSession() {
      const { session } = get();
      set({ session: null, hasExpired: false });
      await Promise.all([secureStorage.deleteSecret(), session?.storage.destroy()]);
    },
  }));
}
