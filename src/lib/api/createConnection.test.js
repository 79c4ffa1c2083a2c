import { createConnection, DEFAULT_RETRY_AFTER_MS, REQUEST_TIMEOUT_MS } from './createConnection';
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

describe('after a 429', () => {
  /** Resolves with the number of requests sent, when a second one starts after `delayMs`. */
  async function countSentRequests({ code = 'too_many_requests', retryAfter, delayMs }) {
    const fetch = jest.fn(async () => ({
      status: 429,
      headers: new Headers(retryAfter && { 'Retry-After': retryAfter }),
      text: () => JSON.stringify({ code }),
    }));
    const networkMonitor = createNetworkMonitor();
    const { sendRequest } = createConnection({ apiUrl: API_URL, fetch, networkMonitor });

    await expect(sendRequest(`${API_URL}/events`, {})).rejects.toMatchObject({ code });
    await jest.advanceTimersByTimeAsync(delayMs);
    await expect(sendRequest(`${API_URL}/home`, {})).rejects.toMatchObject({ code });
    return fetch.mock.calls.length;
  }

  it('sends nothing before Retry-After', async () => {
    expect(await countSentRequests({ retryAfter: '30', delayMs: 29_999 })).toBe(1);
  });

  it('sends again at Retry-After', async () => {
    expect(await countSentRequests({ retryAfter: '30', delayMs: 30_000 })).toBe(2);
  });

  it('waits DEFAULT_RETRY_AFTER_MS without the header', async () => {
    expect(await countSentRequests({ delayMs: DEFAULT_RETRY_AFTER_MS - 1 })).toBe(1);
  });

  it('keeps sending when the limit concerns one operation', async () => {
    expect(await countSentRequests({ code: 'too_many_codes', delayMs: 0 })).toBe(2);
  });
});
