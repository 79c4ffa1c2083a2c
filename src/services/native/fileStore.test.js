import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createFileStore } from './fileStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'random' }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-file-system', () => {
  const sizesByUri = new Map();
  const directoryUris = new Set();

  class Directory {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return [...directoryUris].some((uri) => uri.startsWith(this.uri));
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    list() {
      const childUris = [...directoryUris].filter((uri) => uri.startsWith(`${this.uri}/`));
      return childUris.map((uri) => new Directory(uri));
    }
    create() {
      directoryUris.add(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
      for (const uri of sizesByUri.keys()) if (uri.startsWith(this.uri)) sizesByUri.delete(uri);
    }
  }

  class File extends Directory {
    static downloadFileAsync = jest.fn();
    get exists() {
      return sizesByUri.has(this.uri);
    }
    get contentUri() {
      return this.uri.replace('file:', 'content:');
    }
    get size() {
      return sizesByUri.get(this.uri) ?? 0;
    }
    get parentDirectory() {
      return new Directory(...this.uri.split('/').slice(0, -1));
    }
    async copy(destination) {
      if (!destination.parentDirectory.exists) throw new Error('The directory does not exist');
      sizesByUri.set(destination.uri, this.size);
    }
    async move(destination) {
      await this.copy(destination);
      this.delete();
    }
  }

  const Paths = { document: 'file:///documents', cache: 'file:///cache' };
  return { Directory, File, Paths, directoryUris, sizesByUri };
});

const { directoryUris, sizesByUri } = jest.requireMock('expo-file-system');
const DOWNLOAD_URL = 'http://127.0.0.1/files/1/content';
const PATH = 'membership/files/plan.pdf';
const URI = `file:///documents/${PATH}`;
const fileStore = createFileStore();

function mockDownload(errorMessage) {
  File.downloadFileAsync.mockImplementation(async (url, file, { onProgress }) => {
    sizesByUri.set(file.uri, 50);
    onProgress({ bytesWritten: 50, totalBytes: 200 });
    if (errorMessage) throw new Error(errorMessage);
    return file;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  sizesByUri.clear();
  directoryUris.clear();
});

it('moves a completed download to its path', async () => {
  mockDownload();

  await fileStore.downloadFile(DOWNLOAD_URL, PATH);

  expect([...sizesByUri.keys()]).toEqual([URI]);
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  mockDownload();

  await fileStore.downloadFile(DOWNLOAD_URL, PATH, { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('leaves no partial file after an interrupted download', async () => {
  mockDownload('unexpected end of stream');

  await expect(fileStore.downloadFile(DOWNLOAD_URL, PATH)).rejects.toMatchObject({ status: 0 });

  expect(sizesByUri.size).toBe(0);
});

it.each([
  ['Unable to download a file: response has status 401', { status: 401 }],
  ['Unable to download a file: response has status: 404', { status: 404 }],
  ['write failed: ENOSPC (No space left on device)', { isStorageFull: true }],
])('reads the cause from the message "%s"', async (message, expectedFields) => {
  mockDownload(message);

  await expect(fileStore.downloadFile(DOWNLOAD_URL, PATH)).rejects.toMatchObject(expectedFields);
});

it('creates the directory of a copied file', async () => {
  sizesByUri.set('file:///cache/photo.jpg', 70);

  await fileStore.copyFile('file:///cache/photo.jpg', PATH);

  expect(await fileStore.getSize(PATH)).toBe(70);
});

it("excludes a file's directory from backups on iOS only", async () => {
  await fileStore.copyFile('file:///cache/photo.jpg', PATH);

  const expectedCalls = Platform.OS === 'ios' ? [['/documents/membership/files']] : [];
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});

it('replaces the characters of a name that a file URI cannot hold', async () => {
  expect(await fileStore.getUri('membership/plan [50%].pdf')).toBe(
    'file:///documents/membership/plan _50__.pdf',
  );
});

it('returns a null size for a file in a deleted directory', async () => {
  await fileStore.copyFile('file:///cache/photo.jpg', PATH);

  await fileStore.deleteDirectory('membership');

  expect(await fileStore.getSize(PATH)).toBeNull();
});

it.each(['deleteFile', 'deleteDirectory'])('resolves %s for a missing path', async (method) => {
  await expect(fileStore[method](PATH)).resolves.toBeUndefined();
});

it('shares the file URI with its MIME type', async () => {
  await fileStore.shareFile(PATH, { mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: 'application/pdf' });
});

it('deletes all of a directory but keptName', async () => {
  await fileStore.copyFile('file:///cache/photo.jpg', PATH);
  await fileStore.copyFile('file:///cache/photo.jpg', 'membership/drafts/photo.jpg');

  await fileStore.deleteDirectory('membership', { keptName: 'drafts' });

  expect([...sizesByUri.keys()]).toEqual(['file:///documents/membership/drafts/photo.jpg']);
});

it('opens the content URI in a viewer on Android only', async () => {
  await fileStore.openFile(PATH, { mimeType: 'application/pdf' });

  const intent = { data: `content:///documents/${PATH}`, type: 'application/pdf', flags: 1 };
  const expectedCalls = Platform.OS === 'android' ? [['android.intent.action.VIEW', intent]] : [];
  expect(startActivityAsync.mock.calls).toEqual(expectedCalls);
});

it('shares a file that no viewer opens', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await fileStore.openFile(PATH, { mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: 'application/pdf' });
});
