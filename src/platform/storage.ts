export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Holds one secret, the serialized session, in the keychain or keystore. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
