import { createJsonStorage } from '@/lib/data/jsonStorage';
import { createSession } from '@/lib/session/createSession';

import { listExcessEntries, MAX_CACHE_BYTES, MAX_CACHE_ENTRY_COUNT } from './cacheEntries';
import { createFileCache } from './createFileCache';
import { buildFileItem } from '../../../../dev/fixtures/files';
import { buildPage } from '../../../../dev/fixtures/pages';
import { createTestServices } from '../../../../dev/testing/createTestServices';

const file = buildFileItem();
const replacedFile = { ...file, version: 2 };
let services;
let fileStore;
let session;
let fileCache;

async function startFileCache() {
  session = createSession(services);
  await session.restoreSession();
  const [membership] = session.listMemberships();
  fileCache = createFileCache({
    services,
    connection: session.connection,
    api: session.createTenantApi(membership.tenantId),
    storage: createJsonStorage(session.getMembershipStorage(membership.id)),
    membershipId: membership.id,
  });
}

function listCachedFiles() {
  return fileCache.store.getState().entries.map((entry) => entry.file);
}

function syncWithSharedFiles(sharedFiles) {
  services.backend.setReply('POST /files/lookup', buildPage(sharedFiles));
  return fileCache.syncFiles();
}

beforeEach(() => {
  services = createTestServices();
  fileStore = services.fileStore;
  return startFileCache();
});

it('shares one download between simultaneous opens', async () => {
  await Promise.all([fileCache.openFile(file), fileCache.openFile(file)]);

  expect(fileStore.downloads).toHaveLength(1);
});

it.each([
  ['interrupted', () => Promise.reject(new Error('Connection reset')), 'unreachable'],
  ['truncated', () => file.sizeBytes - 1, 'download_incomplete'],
])('caches nothing when the download is %s', async (description, handleDownload, code) => {
  fileStore.setDownloadHandler(handleDownload);

  await expect(fileCache.openFile(file)).rejects.toMatchObject({ code });

  expect(listCachedFiles()).toEqual([]);
  expect(fileStore.fileSizes.size).toBe(0);
});

it('evicts the least recently opened file above MAX_CACHE_BYTES', async () => {
  const sizeBytes = MAX_CACHE_BYTES / 2;
  const [first, second, third] = [1, 2, 3].map(() => buildFileItem({ sizeBytes }));
  fileStore.setDownloadHandler(() => sizeBytes);

  for (const openedFile of [first, second, first, third]) await fileCache.openFile(openedFile);

  expect(listCachedFiles()).toEqual([third, first]);
  expect(fileStore.fileSizes.size).toBe(2);
});

it('treats entries above MAX_CACHE_ENTRY_COUNT as excess', () => {
  expect(listExcessEntries(Array(MAX_CACHE_ENTRY_COUNT + 2).fill({ file }))).toHaveLength(2);
});

it('keeps no file when the member signs out during a download', async () => {
  fileStore.setDownloadHandler(() => session.signOut().then(() => file.sizeBytes));

  await expect(fileCache.openFile(file)).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(fileStore.fileSizes.size).toBe(0);
});

it('downloads a newer version after the running download fails', async () => {
  fileStore.setDownloadHandler(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('Connection reset'))
      .mockResolvedValue(file.sizeBytes),
  );

  await Promise.allSettled([fileCache.openFile(file), fileCache.openFile(replacedFile)]);

  expect(listCachedFiles()).toEqual([replacedFile]);
});

it('does not start a queued download after a cancellation', async () => {
  fileStore.setDownloadHandler(async () => {
    await new Promise(setImmediate);
    fileCache.cancelDownloads();
    throw new Error('The download was aborted.');
  });

  await Promise.allSettled([fileCache.openFile(file), fileCache.openFile(replacedFile)]);

  expect(fileStore.downloads).toHaveLength(1);
});

describe('with a cached file', () => {
  beforeEach(() => fileCache.openFile(file));

  it('opens it without a download after a restart', async () => {
    await startFileCache();

    await fileCache.openFile(file);

    expect(fileStore.downloads).toHaveLength(1);
  });

  it('downloads it again when it is missing from the disk', async () => {
    fileStore.fileSizes.clear();

    await fileCache.openFile(file);

    expect(fileStore.downloads).toHaveLength(2);
  });

  it('replaces it when a newer version is opened', async () => {
    const { path } = await fileCache.openFile(replacedFile);

    expect(listCachedFiles()).toEqual([replacedFile]);
    expect([...fileStore.fileSizes.keys()]).toEqual([path]);
  });

  it('opens it in place of a newer version while offline', async () => {
    services.networkMonitor.setConnected(false);

    expect((await fileCache.openFile(replacedFile)).file).toEqual(file);
  });

  it('fetches its replacement on sync', async () => {
    await syncWithSharedFiles([replacedFile]);

    expect(listCachedFiles()).toEqual([replacedFile]);
  });

  it('downloads nothing on sync when it is unchanged', async () => {
    await syncWithSharedFiles([file]);

    expect(fileStore.downloads).toHaveLength(1);
  });

  it('deletes it on sync when it is no longer shared', async () => {
    await syncWithSharedFiles([]);

    expect(listCachedFiles()).toEqual([]);
    expect(fileStore.fileSizes.size).toBe(0);
  });

  it('keeps it when the sync request fails', async () => {
    services.networkMonitor.setConnected(false);

    await expect(fileCache.syncFiles()).rejects.toMatchObject({ code: 'offline' });

    expect(listCachedFiles()).toEqual([file]);
  });
});
