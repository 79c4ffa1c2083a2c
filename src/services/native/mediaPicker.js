import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const PHOTO_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.8,
  // Asks iOS for JPEG instead of HEIC.
  preferredAssetRepresentationMode: 'compatible',
};

function convertPickerResult(result) {
  const asset = result?.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    name: asset.name ?? asset.fileName ?? file.name,
    mimeType: asset.mimeType || file.type || 'application/octet-stream',
    // The pickers' own size is optional, and on Android it predates compression.
    sizeBytes: file.size,
  };
}

/** Each picker resolves with `{uri, name, mimeType, sizeBytes}`, or null when it is cancelled. */
export function createMediaPicker() {
  return {
    /** Rejects with the code 'camera_denied' when the permission is not granted. */
    async takePhoto() {
      const { granted, status } = await requestCameraPermissionsAsync();
      if (!granted) {
        const error = new Error(`Camera permission is not granted: status=${status}`);
        throw Object.assign(error, { code: 'camera_denied' });
      }
      return convertPickerResult(await launchCameraAsync(PHOTO_OPTIONS));
    },
    choosePhoto: async () => convertPickerResult(await launchImageLibraryAsync(PHOTO_OPTIONS)),
    chooseDocument: async (mimeType = '*/*') =>
      convertPickerResult(await getDocumentAsync({ type: mimeType, copyToCacheDirectory: true })),
    /** Returns the photo that was picked while Android had destroyed the app's activity. */
    recoverPhoto: async () => convertPickerResult(await getPendingResultAsync()),
    /** Deletes the picker's temporary copy, and never a file outside the app's cache. */
    async releaseFile(uri) {
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    },
  };
}
