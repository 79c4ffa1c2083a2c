import { createStore } from 'zustand/vanilla';

import { ApiError, parseApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
/** The server's longest Retry-After, for responses whose header cannot be read. */
export const DEFAULT_RETRY_AFTER_MS = 60_000;

export function selectIsOffline(state) {
  return !state.isConnected || !state.isServerReachable;
}

/** On Android, expo/fetch never settles the read of a body whose connection was lost. */
function readBody(response, signal) {
  const abortRejection = new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  return Promise.race([response.text(), abortRejection]);
}

/** Sends HTTP requests, and tracks whether the network and the server are available. */
export function createConnection({ apiUrl, fetch, networkMonitor }) {
  const store = createStore(() => ({ isConnected: true, isServerReachable: true }));
  let isProbing = false;
  let rateLimitError = null;
  networkMonitor.subscribe((isConnected) =>
    store.setState({ isConnected, isServerReachable: true }),
  );

  async function fetchText(url, init) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      const { status, headers } = response;
      return { status, headers, text: await readBody(response, controller.signal) };
    } catch {
      // expo/fetch rejects an abort and a network failure with the same error.
      if (controller.signal.aborted) throw new ApiError('timeout');
      store.setState({ isServerReachable: false });
      throw new ApiError('unreachable');
    } finally {
      clearTimeout(timeoutId);
    }
  }

  /** Makes `sendRequest` reject with `error`, and send nothing, for the Retry-After seconds. */
  function suspendRequests(error, headers) {
    error.retryAfterMs = Number(headers.get('Retry-After')) * 1000 || DEFAULT_RETRY_AFTER_MS;
    rateLimitError = error;
    setTimeout(() => {
      rateLimitError = null;
    }, error.retryAfterMs);
  }

  async function fetchResponse(url, init) {
    if (!store.getState().isConnected) throw new ApiError('offline');
    const { status, headers, text } = await fetchText(url, init);
    const error = status >= 400 ? parseApiError(status, text) : null;
    store.setState({ isServerReachable: error?.code !== 'unreachable' });
    if (error?.code === 'too_many_requests') suspendRequests(error, headers);
    if (error) throw error;
    return new Response(text || null, { status });
  }

  /** Updates `isServerReachable`; never rejects. */
  async function probeServer() {
    if (isProbing) return;
    isProbing = true;
    try {
      await fetchResponse(`${apiUrl}/health`, { method: 'GET' });
    } catch (error) {
      if (error.code === 'timeout') store.setState({ isServerReachable: false });
    } finally {
      isProbing = false;
    }
  }

  /** Resolves with a successful Response; rejects with an ApiError otherwise. */
  async function sendRequest(url, init) {
    if (rateLimitError) throw rateLimitError;
    try {
      return await fetchResponse(url, init);
    } catch (error) {
      // The probe distinguishes one slow request from a network that drops every packet.
      if (error.code === 'timeout') probeServer();
      throw error;
    }
  }

  return { store, sendRequest, probeServer, isOffline: () => selectIsOffline(store.getState()) };
}
