import { ApiError, parseApiError } from '../api/ApiError';

export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

/**
 * Uploads `attachment` with the credentials of `api` and resolves with its URL. Rejects with an
 * ApiError: 'offline' when the network drops, 'timeout' when progress stops.
 *
 * @param {(fraction: number) => void} [onProgress]
 */
export async function uploadAttachment({ services, connection, api }, attachment, onProgress) {
  const { apiUrl, fileStore, fileUploader } = services;
  const { path, name, mimeType } = attachment;
  const hasLocalFile = Boolean(path) && (await fileStore.getSize(path)) !== null;
  if (!hasLocalFile) throw new ApiError('attachment_missing');
  const file = { uri: await fileStore.getUri(path), name, mimeType };

  async function transferFile(headers) {
    const controller = new AbortController();
    let errorCode = 'unreachable';
    let timeoutId;

    function abortTransfer(code) {
      errorCode = code;
      controller.abort();
    }

    function handleProgress(fraction) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => abortTransfer('timeout'), UPLOAD_IDLE_TIMEOUT_MS);
      onProgress?.(fraction);
    }

    // An iOS background transfer waits for the network instead of failing.
    const unsubscribe = connection.store.subscribe(({ isConnected }) => {
      if (!isConnected) abortTransfer('offline');
    });
    handleProgress(0);
    try {
      const options = { headers, signal: controller.signal, onProgress: handleProgress };
      return await fileUploader.uploadFile(`${apiUrl}/uploads`, file, options);
    } catch {
      throw new ApiError(errorCode);
    } finally {
      clearTimeout(timeoutId);
      unsubscribe();
    }
  }

  return api.runAuthorized(async (headers) => {
    if (!connection.store.getState().isConnected) throw new ApiError('offline');
    const { status, body } = await transferFile(headers);
    if (status !== 201) throw parseApiError(status, body);
    return JSON.parse(body).url;
  });
}
