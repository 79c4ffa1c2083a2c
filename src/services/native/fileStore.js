import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

// expo-file-system reports the cause of a failed download only in the error's message.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space/i;
// Android's URI parser rejects brackets, and the PDF view decodes a path twice on iOS.
const URI_UNSAFE_PATTERN = /[%#?[\]{}^`|\\]/g;
// Android's Intent.FLAG_GRANT_READ_URI_PERMISSION.
const GRANT_READ_PERMISSION_FLAG = 1;

function getFile(path) {
  return new File(Paths.document, path.replace(URI_UNSAFE_PATTERN, '_'));
}

/** Android needs no call, because its manifest turns backups off. */
async function excludeFromBackups(directory) {
  if (Platform.OS !== 'ios') return;
  await BlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
}

/** Returns the file at `path`, after creating its directory. */
async function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await excludeFromBackups(file.parentDirectory);
  return file;
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/**
 * Writes `path` only when the whole response has arrived. `onProgress` receives the completed
 * fraction. A rejection has `status` (0 without an HTTP error) and `isStorageFull`.
 */
async function downloadFile(url, path, { headers, onProgress, signal } = {}) {
  // Android leaves a partial file after a failure. The system purges what a crash leaves here.
  const temporaryName = `${randomUUID()}.download`;
  try {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, temporaryName), {
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    await file.move(await prepareDestination(path), { overwrite: true });
  } catch (error) {
    deleteIfPresent(new File(Paths.cache, temporaryName));
    throw Object.assign(error, {
      status: Number(HTTP_STATUS_PATTERN.exec(error.message)?.[1] ?? 0),
      isStorageFull: STORAGE_FULL_PATTERN.test(error.message),
    });
  }
}

/** With `keptName`, that entry of the directory stays. */
async function deleteDirectory(path, { keptName } = {}) {
  const directory = new Directory(Paths.document, path);
  if (!directory.exists) return;
  const entries = keptName ? directory.list().filter(({ name }) => name !== keptName) : [directory];
  for (const entry of entries) entry.delete();
}

async function shareFile(path, { mimeType } = {}) {
  await shareAsync(getFile(path).uri, { mimeType });
}

/** Opens the file in another app. iOS's share sheet lists viewers; Android's does not. */
async function openFile(path, { mimeType }) {
  if (Platform.OS !== 'android') return shareFile(path, { mimeType });
  try {
    return await startActivityAsync('android.intent.action.VIEW', {
      data: getFile(path).contentUri,
      type: mimeType,
      flags: GRANT_READ_PERMISSION_FLAG,
    });
  } catch {
    // No installed app views `mimeType`.
    return shareFile(path, { mimeType });
  }
}

/**
 * Files that last across restarts. A path is relative to the document directory, whose location
 * changes when iOS updates the app, and starts with `<membershipId>/`.
 */
export function createFileStore() {
  return {
    downloadFile,
    getUri: async (path) => getFile(path).uri,
    async getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    readBase64: async (path) => getFile(path).base64(),
    copyFile: async (sourceUri, path) =>
      new File(sourceUri).copy(await prepareDestination(path), { overwrite: true }),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory,
    openFile,
    shareFile,
  };
}
