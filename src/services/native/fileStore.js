export function createFileStore() {
  return { deleteDirectory: async () => {} };
}
