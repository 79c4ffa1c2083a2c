function createStorage(entries, keyPrefix) {
  return {
    entries,
    getItem: async (key) => entries[keyPrefix + key] ?? null,
    async setItem(key, value) {
      entries[keyPrefix + key] = value;
    },
    async removeItem(key) {
      delete entries[keyPrefix + key];
    },
    async removeByPrefix(prefix) {
      for (const key of Object.keys(entries)) {
        if (key.startsWith(keyPrefix + prefix)) delete entries[key];
      }
    },
  };
}

export function createBrowserStorage(keyPrefix) {
  return createStorage(window.localStorage, keyPrefix);
}

export function createMemoryStorage() {
  return createStorage({}, '');
}
