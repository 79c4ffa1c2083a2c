import { createSession } from '@/lib/session/createSession';

import {
  CLOSE_MEMBERSHIPS_CHANGED,
  CLOSE_NOT_AUTHENTICATED,
  SILENCE_TIMEOUT_MS,
  startLiveSocket,
} from './liveSocket';
import { buildAccount, TOKENS } from '../../../dev/fixtures/account';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';

jest.useFakeTimers();

async function startSocket(replies) {
  const services = createTestServices({ replies });
  const session = createSession(services);
  await session.restoreSession();
  const onReady = jest.fn();
  const stopSocket = startLiveSocket({ services, session, onFrame() {}, onReady });
  return { connector: services.socketConnector, session, onReady, stopSocket };
}

async function closeAndWait(connector, durationMs, code) {
  connector.emitClose(code);
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Closes the socket and returns the time until the next one opens. */
async function measureRetryDelay(connector) {
  const closedAt = Date.now();
  await closeAndWait(connector, 0);
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closedAt;
}

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('sends the access token in the first frame', async () => {
  const { connector } = await startSocket();

  connector.emitOpen();

  expect(connector.sockets).toMatchObject([
    { url: 'ws://127.0.0.1/live', sentFrames: [{ accessToken: TOKENS.accessToken }] },
  ]);
});

it('doubles the retry delay up to 30 seconds', async () => {
  const { connector } = await startSocket();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const delays = [];

  while (delays.length < 7) delays.push(await measureRetryDelay(connector));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the retry delay after a ready frame', async () => {
  const { connector } = await startSocket();
  await measureRetryDelay(connector);
  await measureRetryDelay(connector);

  connector.emitFrame({ event: 'ready' });

  expect(await measureRetryDelay(connector)).toBeLessThanOrEqual(1000);
});

it('reports a reconnection only for a ready frame that follows a close', async () => {
  const { connector, onReady } = await startSocket();
  connector.emitFrame({ event: 'ready' });
  await closeAndWait(connector, 1000);

  connector.emitFrame({ event: 'ready' });

  expect(onReady.mock.calls).toEqual([[false], [true]]);
});

it('reconnects with a refreshed token when the token expires', async () => {
  const { connector } = await startSocket({
    'POST /auth/refresh': { ...TOKENS, accessToken: 'access-2' },
  });

  await closeAndWait(connector, 0, CLOSE_NOT_AUTHENTICATED);
  connector.emitOpen();

  expect(connector.sockets[1].sentFrames).toEqual([{ accessToken: 'access-2' }]);
});

it('signs out when the session is revoked', async () => {
  const { connector, session } = await startSocket({
    'POST /auth/refresh': buildErrorReply(401, 'not_authenticated'),
  });

  await closeAndWait(connector, 0, CLOSE_NOT_AUTHENTICATED);

  expect(session.store.getState().isSignedIn).toBe(false);
});

it('reloads the account when a membership ends', async () => {
  const { connector, session } = await startSocket({
    'GET /me': buildAccount({ memberships: [] }),
  });

  await closeAndWait(connector, 0, CLOSE_MEMBERSHIPS_CHANGED);

  expect(session.listMemberships()).toEqual([]);
});

it('replaces a socket that stays silent', async () => {
  const { connector } = await startSocket();

  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS + 1000);

  expect(connector.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('keeps a socket that receives heartbeats', async () => {
  const { connector } = await startSocket();
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - 1);

  connector.emitFrame({ event: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS - 1);

  expect(connector.sockets.map(({ isClosed }) => isClosed)).toEqual([false]);
});

it('does not reconnect after it is stopped', async () => {
  const { connector, stopSocket } = await startSocket();

  stopSocket();
  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS);

  expect(connector.sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});
