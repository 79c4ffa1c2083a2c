/**
 * @typedef {import('@/lib/api/schema').components['schemas']['FileItemResponse']} FileItem
 * @typedef {{file: FileItem, path: string}} CacheEntry A complete local copy of `file`.
 */

export const MAX_CACHE_BYTES = 200 * 1024 * 1024;
export const MAX_CACHE_ENTRY_COUNT = 200;

/** The path ends in the file's name, which other apps see when it is shared. */
export function buildEntryPath(directory, { id, version, name }) {
  return `${directory}/${id}/${version}/${name}`;
}

export function findEntry(entries, fileId) {
  return entries.find(({ file }) => file.id === fileId);
}

export function sumEntrySizes(entries) {
  return entries.reduce((byteCount, { file }) => byteCount + file.sizeBytes, 0);
}

/** Returns the entries beyond the limits. `entries` has the most recently used first. */
export function listExcessEntries(entries) {
  let byteCount = 0;
  return entries.filter(({ file }, index) => {
    byteCount += file.sizeBytes;
    return index > 0 && (byteCount > MAX_CACHE_BYTES || index >= MAX_CACHE_ENTRY_COUNT);
  });
}
