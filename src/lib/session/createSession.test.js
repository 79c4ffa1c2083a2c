import { createSession } from './createSession';
import { buildAccount, buildMembership, TOKENS } from '../../../dev/fixtures/account';
import { buildEventPage } from '../../../dev/fixtures/events';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHENTICATED = buildErrorReply(401, 'not_authenticated');
const [club, choir] = [buildMembership(), buildMembership()];

function failNetwork() {
  throw new Error('fetch failed');
}

function requireNewToken({ headers }) {
  return headers.Authorization === 'Bearer access-2' ? buildEventPage() : UNAUTHENTICATED;
}

async function restoreSession(options) {
  const services = createTestServices({
    account: buildAccount({ memberships: [club, choir] }),
    ...options,
  });
  const session = createSession(services);
  await session.restoreSession();
  return { services, session, api: session.createTenantApi(club.tenantId) };
}

it('shares one refresh between parallel requests', async () => {
  const { services, api } = await restoreSession({
    replies: { 'GET /events': requireNewToken, 'POST /auth/refresh': NEW_TOKENS },
  });

  await Promise.all([api.get('/events'), api.get('/events'), api.get('/events')]);

  expect(services.backend.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['lost', failNetwork, true],
  ['401', UNAUTHENTICATED, false],
])(
  'after a %s refresh response keeps the session only if it may be valid',
  async (_, reply, expectedIsSignedIn) => {
    const { session, api } = await restoreSession({
      replies: { 'GET /events': requireNewToken, 'POST /auth/refresh': reply },
    });

    await expect(api.get('/events')).rejects.toThrow('API request failed');

    expect(session.store.getState().isSignedIn).toBe(expectedIsSignedIn);
  },
);

describe('after a membership_removed response', () => {
  let session;

  beforeEach(async () => {
    const context = await restoreSession({
      replies: { 'GET /events': buildErrorReply(403, 'membership_removed') },
    });
    session = context.session;
    await session.getMembershipStorage(club.id).setItem('draft', 'club data');
    await session.getMembershipStorage(choir.id).setItem('draft', 'choir data');
    await expect(context.api.get('/events')).rejects.toThrow('membership_removed');
  });

  it('keeps only the other membership', () => {
    expect(session.listMemberships()).toEqual([choir]);
  });

  it('erases only the storage of the removed membership', async () => {
    expect(await session.getMembershipStorage(club.id).getItem('draft')).toBeNull();
    expect(await session.getMembershipStorage(choir.id).getItem('draft')).toBe('choir data');
  });

  it('ignores a delayed write for the removed membership', async () => {
    await session.getMembershipStorage(club.id).setItem('draft', 'delayed');

    expect(await session.getMembershipStorage(club.id).getItem('draft')).toBeNull();
  });
});

it('revokes tokens on reconnect after an offline sign-out', async () => {
  const { services, session } = await restoreSession();
  services.networkMonitor.setConnected(false);
  await session.signOut();

  services.networkMonitor.setConnected(true);
  await session.syncWithServer();

  expect(services.backend.listRequests('POST /auth/sign-out')).toMatchObject([
    { body: { refreshToken: TOKENS.refreshToken } },
  ]);
});

it('discards an account response that arrives after sign-out', async () => {
  const { services, session } = await restoreSession();
  services.backend.setReply('GET /me', async () => {
    await session.signOut();
    return buildAccount();
  });

  await session.syncWithServer();

  expect(session.store.getState().account).toBeNull();
});
