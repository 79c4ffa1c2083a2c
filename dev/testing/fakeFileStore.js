export function createFakeFileStore() {
  return { deleteDirectory: async () => {} };
}
