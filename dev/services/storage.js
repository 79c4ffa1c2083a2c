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
    async removeByPrefix(prefix, { keptKeys = [] } = {}) {
      for (const key of Object.keys(entries)) {
        const isKept = keptKeys.includes(key.slice(keyPrefix.length));
        if (key.startsWith(keyPrefix + prefix) && !isKept) delete entries[key];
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
