import type { KeyValueStorage } from '../platform/storage';

export interface AccountStorage extends KeyValueStorage {
  /** Deletes the account's data. Later writes are ignored, so that a pending one cannot bring data back. */
  destroy(): Promise<void>;
}

/** Returns a view of `storage` that holds only the keys of the account `userId`. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `account/${userId}/`;
  let isDestroyed = false;

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  }

  return {
    getAllKeys,
    getItem: key => storage.getItem(prefix + key),
    removeItem: key => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!isDestroyed) await storage.setItem(prefix + key, value);
    },
    async destroy() {
      isDestroyed = true;
      await Promise.all((await getAllKeys()).map(key => storage.removeItem(prefix + key)));
    },
  };
}
