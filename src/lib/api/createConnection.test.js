import { createConnection, REQUEST_TIMEOUT_MS } from './createConnection';
import { createNetworkMonitor } from '../../../dev/services/networkMonitor';

const API_URL = 'http://127.0.0.1';

beforeEach(() => jest.useFakeTimers());

/** Sends GET /events to a server that answers only `answeredPaths`. */
function sendUnansweredRequest(answeredPaths) {
  const fetch = (url, { signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      if (answeredPaths.includes(new URL(url).pathname)) resolve({ status: 204, text: () => '' });
    });
  const connection = createConnection({
    apiUrl: API_URL,
    fetch,
    networkMonitor: createNetworkMonitor(),
  });
  const errorCode = connection.sendRequest(`${API_URL}/events`, {}).catch((error) => error.code);
  return { connection, errorCode };
}

it('rejects with code timeout after REQUEST_TIMEOUT_MS', async () => {
  const { errorCode } = sendUnansweredRequest([]);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await errorCode).toBe('timeout');
});

it('stays online after a timeout when the server answers the probe', async () => {
  const { connection } = sendUnansweredRequest(['/health']);

  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(connection.isOffline()).toBe(false);
});

it('goes offline when the probe times out too', async () => {
  const { connection } = sendUnansweredRequest([]);

  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(connection.isOffline()).toBe(true);
});

it('rejects with code timeout when the body never completes', async () => {
  const { sendRequest } = createConnection({
    apiUrl: API_URL,
    fetch: async () => ({ status: 200, headers: new Headers(), text: () => new Promise(() => {}) }),
    networkMonitor: createNetworkMonitor(),
  });
  const errorCode = sendRequest(`${API_URL}/events`, {}).catch((error) => error.code);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await errorCode).toBe('timeout');
});
