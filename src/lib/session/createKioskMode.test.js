import { createSession } from './createSession';
import { selectSessionPhase } from './selectors';
import { TOKENS } from '../../../dev/fixtures/account';
import { buildKiosk } from '../../../dev/fixtures/visits';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';

const kiosk = buildKiosk();
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

let services;
let session;

async function restartSession() {
  session = createSession(services);
  await session.restoreSession();
}

function getPhase() {
  return selectSessionPhase(session.store.getState());
}

beforeEach(() => {
  services = createTestServices();
  return restartSession();
});

it('stores no token of the administrator after enterKiosk', async () => {
  await session.kioskMode.enterKiosk(kiosk);

  expect(JSON.stringify(services.secureStorage.entries)).not.toContain(TOKENS.refreshToken);
});

it('erases the data and reminders of the administrator on enterKiosk', async () => {
  const [{ id, tenantId }] = session.listMemberships();
  const cancelReminders = jest.spyOn(services.reminderScheduler, 'cancelTenantReminders');
  await session.getMembershipStorage(id).setItem('queries', 'private');

  await session.kioskMode.enterKiosk(kiosk);

  expect(services.cacheStorage.entries).toEqual({});
  expect(cancelReminders).toHaveBeenCalledWith(tenantId);
});

it('completes an interrupted enterKiosk on restart', async () => {
  services.secureStorage.entries.kiosk = JSON.stringify(kiosk);

  await restartSession();

  expect(getPhase()).toBe('kiosk');
  expect(services.secureStorage.entries.tokens).toBeUndefined();
});

it('ends kiosk mode when an administrator signs in', async () => {
  services.backend.setReply('POST /me/kiosk-exit', null);
  await session.kioskMode.enterKiosk(kiosk);

  await session.signIn(NEW_TOKENS);
  await restartSession();

  expect(getPhase()).toBe('loadingAccount');
});

it('does not revoke the new tokens when the exit can be retried', async () => {
  services.backend.setReply('POST /me/kiosk-exit', buildErrorReply(503, 'service_unavailable'));
  await session.kioskMode.enterKiosk(kiosk);

  await expect(session.signIn(NEW_TOKENS)).rejects.toMatchObject({ status: 503 });

  const revocations = services.backend.listRequests('POST /auth/sign-out');
  expect(revocations.map(({ body }) => body.refreshToken)).toEqual([TOKENS.refreshToken]);
});

describe('when a member who is no administrator signs in', () => {
  beforeEach(async () => {
    const code = 'kiosk_admin_required';
    services.backend.setReply('POST /me/kiosk-exit', buildErrorReply(403, code));
    await session.kioskMode.enterKiosk(kiosk);
    await expect(session.signIn(NEW_TOKENS)).rejects.toMatchObject({ code });
  });

  it('stays in kiosk mode', () => {
    expect(getPhase()).toBe('kiosk');
  });

  it('revokes the new tokens', () => {
    expect(services.backend.listRequests('POST /auth/sign-out').at(-1).body).toEqual({
      refreshToken: NEW_TOKENS.refreshToken,
    });
  });
});
