import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createMediaPicker } from './mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Paths: { cache: { uri: 'file:///cache/' } },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const uri = 'file:///cache/1.jpg';
const deleteFile = jest.fn();
const picker = createMediaPicker();

beforeEach(() => {
  jest.resetAllMocks();
  File.mockImplementation(() => ({ name: '1.jpg', type: '', size: 300, delete: deleteFile }));
});

it('measures a photo on disk instead of trusting fileSize', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const asset = { uri, fileName: null, mimeType: 'image/jpeg', fileSize: 9000 };
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const expected = { uri, name: '1.jpg', mimeType: 'image/jpeg', sizeBytes: 300 };
  expect(await picker.takePhoto()).toEqual(expected);
});

it('rejects with camera_denied when the permission is not granted', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(picker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

it('resolves with null when the library is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.choosePhoto()).toBeNull();
});

it('fills in the size and MIME type that a document lacks', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Notes' }] });

  const expected = { uri, name: 'Notes', mimeType: 'application/octet-stream', sizeBytes: 300 };
  expect(await picker.chooseDocument()).toEqual(expected);
});

it.each([
  [null, undefined],
  [{ code: 'ERR_FAILED', message: 'Failed to read the file' }, undefined],
  [{ canceled: false, assets: [{ uri }] }, uri],
])('recovers the pending result %j as uri=%p', async (result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect((await picker.recoverPhoto())?.uri).toBe(expectedUri);
});

it.each([
  [uri, 1],
  ['file:///photos/original.jpg', 0],
])('releases %p with %p deletions', async (releasedUri, expectedCount) => {
  await picker.releaseFile(releasedUri);

  expect(deleteFile).toHaveBeenCalledTimes(expectedCount);
});
