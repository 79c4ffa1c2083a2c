import { File, UploadType } from 'expo-file-system';

export function createFileUploader() {
  return {
    /**
     * Streams the file from disk as the multipart part `file`. Resolves with `{status, body}` for
     * any HTTP response. `onProgress` receives the completed fraction.
     */
    uploadFile: async (url, { uri, name, mimeType }, { headers, signal, onProgress }) =>
      new File(uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        // Without fieldName, both platforms name the part after the file.
        fieldName: 'file',
        parameters: { name },
        mimeType,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
  };
}
