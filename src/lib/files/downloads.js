import { ApiError } from '../api/ApiError';

export const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

// A native download exposes the status of an error response, and not its body.
const ERROR_CODES_BY_STATUS = {
  0: 'unreachable',
  401: 'not_authenticated',
  403: 'not_found',
  404: 'not_found',
  429: 'too_many_requests',
  502: 'unreachable',
  503: 'service_unavailable',
  504: 'unreachable',
};

function convertDownloadError({ status = 0, isStorageFull }) {
  if (isStorageFull) return new ApiError('device_storage_full');
  return new ApiError(ERROR_CODES_BY_STATUS[status] ?? 'unknown', { status });
}

/**
 * Downloads `apiPath`, such as '/files/…/content', to the file store's `path` with the credentials
 * of `api`. Rejects with an ApiError, and then leaves no file at `path`.
 *
 * @param {(fraction: number) => void} [options.onProgress]
 * @param {AbortSignal} [options.signal] Aborting it rejects with the code 'cancelled'.
 */
export async function downloadAuthorizedFile(services, api, { apiPath, path, onProgress, signal }) {
  const { apiUrl, fileStore } = services;
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let timeoutId;

  function restartIdleTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortDownload, DOWNLOAD_IDLE_TIMEOUT_MS);
  }

  async function sendRequest(headers) {
    if (signal?.aborted) throw new ApiError('cancelled');
    restartIdleTimeout();
    try {
      await fileStore.downloadFile(apiUrl + apiPath, path, {
        headers,
        signal: controller.signal,
        onProgress(fraction) {
          restartIdleTimeout();
          onProgress?.(fraction);
        },
      });
    } catch (error) {
      if (controller.signal.aborted) throw new ApiError(signal?.aborted ? 'cancelled' : 'timeout');
      throw convertDownloadError(error);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  signal?.addEventListener('abort', abortDownload);
  try {
    await api.runAuthorized(sendRequest);
  } catch (error) {
    // A download that completes after sign-out is rejected, and its file must not remain.
    await fileStore.deleteFile(path);
    throw error;
  } finally {
    signal?.removeEventListener('abort', abortDownload);
  }
}
