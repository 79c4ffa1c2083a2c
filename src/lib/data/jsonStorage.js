/** Wraps a string storage. A missing key reads as null, and writing null removes the key. */
export function createJsonStorage(storage) {
  return {
    readValue: async (key) => JSON.parse(await storage.getItem(key)),
    writeValue: (key, value) =>
      value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)),
  };
}
