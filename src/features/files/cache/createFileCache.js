import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/lib/api/ApiError';
import { downloadAuthorizedFile } from '@/lib/files/downloads';

import { buildEntryPath, findEntry, listExcessEntries } from './cacheEntries';

const INDEX_KEY = 'fileIndex';
const INDEX_FORMAT_VERSION = 1;

/**
 * One membership's offline files. `store` holds `entries`, the most recently used first, and
 * `progressById`, the completed fraction of each running download.
 *
 * @param {{api: import('@/lib/api/createApiClient').ApiClient}} options
 */
export function createFileCache({ services, connection, api, storage, membershipId }) {
  const { fileStore } = services;
  const directory = `${membershipId}/files`;
  const store = createStore(() => ({ isRestored: false, entries: [], progressById: {} }));
  const downloadsById = new Map();
  const listEntries = () => store.getState().entries;
  const listOtherEntries = (fileId) => listEntries().filter(({ file }) => file.id !== fileId);
  const restoration = restoreIndex();

  async function restoreIndex() {
    const index = await storage.readValue(INDEX_KEY).catch(() => null);
    const isReadable = index?.version === INDEX_FORMAT_VERSION;
    // Without an index, stored files could never be opened or evicted.
    if (!isReadable) await fileStore.deleteDirectory(directory);
    store.setState({ isRestored: true, entries: isReadable ? index.entries : [] });
  }

  function saveEntries(entries) {
    store.setState({ entries });
    return storage.writeValue(INDEX_KEY, { version: INDEX_FORMAT_VERSION, entries });
  }

  function setProgress(fileId, progress) {
    store.setState(({ progressById }) => ({
      progressById: { ...progressById, [fileId]: progress },
    }));
  }

  async function isComplete({ file, path }) {
    return (await fileStore.getSize(path)) === file.sizeBytes;
  }

  async function removeFile(fileId) {
    await fileStore.deleteDirectory(`${directory}/${fileId}`);
    await saveEntries(listOtherEntries(fileId));
  }

  async function addEntry(entry) {
    const previousPath = findEntry(listEntries(), entry.file.id)?.path;
    await saveEntries([entry, ...listOtherEntries(entry.file.id)]);
    if (previousPath && previousPath !== entry.path) await fileStore.deleteFile(previousPath);
    for (const { file } of listExcessEntries(listEntries())) await removeFile(file.id);
    return entry;
  }

  async function runDownload(file, signal) {
    if (!connection.store.getState().isConnected) throw new ApiError('offline');
    const entry = { file, path: buildEntryPath(directory, file) };
    setProgress(file.id, 0);
    await downloadAuthorizedFile(services, api, {
      apiPath: `/files/${file.id}/content`,
      path: entry.path,
      signal,
      onProgress: (progress) => setProgress(file.id, progress),
    });
    if (await isComplete(entry)) return addEntry(entry);
    await fileStore.deleteFile(entry.path);
    throw new ApiError('download_incomplete');
  }

  async function downloadAfter(olderDownload, file) {
    try {
      await olderDownload.result;
    } catch (error) {
      // A cancellation applies to queued downloads too. Other errors concern the older version.
      if (error.code === 'cancelled') throw error;
    }
    return downloadFile(file);
  }

  /** Runs one download per file at a time. Callers that ask for the same version share it. */
  function downloadFile(file) {
    const running = downloadsById.get(file.id);
    if (running?.version >= file.version) return running.result;
    if (running) return downloadAfter(running, file);

    const controller = new AbortController();
    const result = runDownload(file, controller.signal).finally(() => {
      downloadsById.delete(file.id);
      setProgress(file.id, undefined);
    });
    downloadsById.set(file.id, { version: file.version, controller, result });
    return result;
  }

  function cancelDownloads() {
    const downloads = [...downloadsById.values()];
    for (const { controller } of downloads) controller.abort();
    return Promise.allSettled(downloads.map(({ result }) => result));
  }

  /** Resolves with the entry of `file`. Offline, an older version serves in its place. */
  async function openFile(file) {
    const entry = findEntry(listEntries(), file.id);
    if (!entry) return downloadFile(file);
    if (!(await isComplete(entry))) {
      await removeFile(file.id);
      return downloadFile(file);
    }
    const isUsable = entry.file.version >= file.version || connection.isOffline();
    return isUsable ? addEntry(entry) : downloadFile(file);
  }

  /** Resolves with the current details of the files that remain. */
  async function removeUnsharedFiles() {
    const ids = listEntries().map(({ file }) => file.id);
    if (ids.length === 0) return [];
    const { results: sharedFiles } = await api.post('/files/lookup', { body: { ids } });
    const sharedIds = new Set(sharedFiles.map(({ id }) => id));
    for (const id of ids) if (!sharedIds.has(id)) await removeFile(id);
    return sharedFiles;
  }

  /** Removes files that are no longer shared, and fetches replaced or renamed ones again. */
  async function syncFiles() {
    const changedFiles = (await removeUnsharedFiles()).filter((file) => {
      const entry = findEntry(listEntries(), file.id);
      return entry && entry.path !== buildEntryPath(directory, file);
    });
    await Promise.all(changedFiles.map(downloadFile));
  }

  async function clearFiles() {
    await cancelDownloads();
    await fileStore.deleteDirectory(directory);
    await saveEntries([]);
  }

  return {
    store,
    cancelDownloads,
    openFile: (file) => restoration.then(() => openFile(file)),
    removeFile: (fileId) => restoration.then(() => removeFile(fileId)),
    removeUnsharedFiles: () => restoration.then(removeUnsharedFiles),
    syncFiles: () => restoration.then(syncFiles),
    clearFiles: () => restoration.then(clearFiles),
  };
}
