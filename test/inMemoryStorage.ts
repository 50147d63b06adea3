export function createInMemoryStorage(valueByKey = new Map()) {
  return {
    getItem: async key => valueByKey.get(key) ?? null,
    setItem: async (key, value) => void valueByKey.set(key, value),
    removeItem: async key => void valueByKey.delete(key),
    getAllKeys: async () => [...valueByKey.keys()],
  };
}

export function createInMemorySecureStorage(secret = null) {
  return {
    readSecret: async () => secret,
    writeSecret: async nextSecret => void (secret = nextSecret),
    deleteSecret: async () => void (secret = null),
  };
}
