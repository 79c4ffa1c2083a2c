export const DEFAULT_SIZE_BYTES = 1000;
export const FILE_BASE64 = 'RklMRQ==';

/**
 * An in-memory file store. `fileSizes` maps each stored path to its size, and `sourceSizes` sets
 * the size that `copyFile` finds at a URI.
 *
 * `setDownloadHandler(handler)` answers downloads: `handler({url, headers, onProgress, signal})`
 * returns the file's size, or throws an error that may have an HTTP `status`.
 */
export function createFakeFileStore() {
  const fileSizes = new Map();
  const sourceSizes = new Map();
  const downloads = [];
  const openedFiles = [];
  const sharedFiles = [];
  let handleDownload = () => DEFAULT_SIZE_BYTES;

  return {
    fileSizes,
    sourceSizes,
    downloads,
    openedFiles,
    sharedFiles,
    setDownloadHandler(handler) {
      handleDownload = handler;
    },
    getUri: async (path) => `file:///documents/${path}`,
    getSize: async (path) => fileSizes.get(path) ?? null,
    readBase64: async () => FILE_BASE64,
    async copyFile(sourceUri, path) {
      fileSizes.set(path, sourceSizes.get(sourceUri) ?? DEFAULT_SIZE_BYTES);
    },
    async downloadFile(url, path, options = {}) {
      downloads.push({ url, path, headers: options.headers });
      fileSizes.set(path, await handleDownload({ url, ...options }));
    },
    async deleteFile(path) {
      fileSizes.delete(path);
    },
    async deleteDirectory(directoryPath, { keptName } = {}) {
      const prefix = directoryPath.replace(/\/?$/, '/');
      for (const path of [...fileSizes.keys()]) {
        const isKept = keptName && path.startsWith(`${prefix}${keptName}/`);
        if (path.startsWith(prefix) && !isKept) fileSizes.delete(path);
      }
    },
    async openFile(path, { mimeType }) {
      openedFiles.push({ path, mimeType });
    },
    async shareFile(path, { mimeType } = {}) {
      sharedFiles.push({ path, mimeType });
    },
  };
}
