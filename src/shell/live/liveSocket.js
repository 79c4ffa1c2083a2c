import { ApiError } from '@/lib/api/ApiError';
import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';

export const CLOSE_NOT_AUTHENTICATED = 4401;
export const CLOSE_MEMBERSHIPS_CHANGED = 4403;
// The server sends a heartbeat every 30 seconds, so a longer silence is a dead connection.
export const SILENCE_TIMEOUT_MS = 70_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getRetryDelay(failureCount) {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/** Opens one socket and calls `onClose(code)` once. Returns the function that closes it. */
function openConnection({ services, accessToken, onFrame, onClose }) {
  const url = `${services.apiUrl.replace(/^http/, 'ws')}/live`;
  const socket = services.socketConnector.openSocket(url);
  let silenceTimeoutId = setTimeout(closeConnection, SILENCE_TIMEOUT_MS);

  function closeConnection(code) {
    if (!socket.onclose) return;
    clearTimeout(silenceTimeoutId);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    onClose(code);
  }

  // The token goes in the first frame, which keeps it out of URLs and access logs.
  socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
  socket.onclose = ({ code }) => closeConnection(code);
  socket.onmessage = ({ data }) => {
    clearTimeout(silenceTimeoutId);
    silenceTimeoutId = setTimeout(closeConnection, SILENCE_TIMEOUT_MS);
    onFrame(JSON.parse(data));
  };
  return closeConnection;
}

/**
 * Keeps a socket open until the returned function is called. `onReady(isReconnection)` is called
 * for each accepted connection.
 */
export function startLiveSocket({ services, session, onFrame, onReady }) {
  let isStopped = false;
  let hasGap = false;
  let failureCount = 0;
  let closeConnection;
  let retryTimeoutId;

  function handleFrame(frame) {
    if (frame.event !== 'ready') {
      onFrame(frame);
      return;
    }
    failureCount = 0;
    onReady(hasGap);
  }

  /** Settles when the socket closes. A 401 makes `runAuthorized` refresh the token and retry. */
  function runConnection({ Authorization }) {
    if (isStopped) return undefined;
    return new Promise((resolve, reject) => {
      function onClose(code) {
        hasGap = true;
        if (code === CLOSE_MEMBERSHIPS_CHANGED) session.syncWithServer();
        if (code !== CLOSE_NOT_AUTHENTICATED) resolve();
        else reject(new ApiError('not_authenticated', { status: 401 }));
      }
      const accessToken = Authorization.replace('Bearer ', '');
      closeConnection = openConnection({ services, accessToken, onFrame: handleFrame, onClose });
    });
  }

  async function connectWithRetry() {
    try {
      await session.accountApi.runAuthorized(runConnection);
    } catch (error) {
      recordUnexpectedError(services.crashReporter, error);
    }
    if (isStopped) return;
    retryTimeoutId = setTimeout(connectWithRetry, getRetryDelay(failureCount));
    failureCount += 1;
  }

  connectWithRetry();
  return () => {
    isStopped = true;
    clearTimeout(retryTimeoutId);
    closeConnection?.();
  };
}
