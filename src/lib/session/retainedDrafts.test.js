import { createSession } from './createSession';
import { buildAccount, TOKENS } from '../../../dev/fixtures/account';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';

const account = buildAccount();
const [membership] = account.memberships;
const DRAFT_DATA = ['drafts', 'feedbackDrafts', 'drafts/photo.jpg'];

let services;

async function startSession() {
  const session = createSession(services);
  await session.restoreSession();
  return session;
}

async function expireSession(code = 'not_authenticated') {
  services.backend.setReply('GET /me', buildErrorReply(401, 'not_authenticated'));
  services.backend.setReply('POST /auth/refresh', buildErrorReply(401, code));
  await (await startSession()).syncWithServer();
}

async function restartAndSignIn(nextAccount) {
  const session = await startSession();
  await session.signIn(TOKENS);
  await session.setAccount(nextAccount);
}

/** Returns the membership's storage keys and file paths, without their prefixes. */
function listStoredData() {
  return [...Object.keys(services.cacheStorage.entries), ...services.fileStore.fileSizes.keys()]
    .filter((name) => name.includes(membership.id))
    .map((name) => name.split(membership.id)[1].slice(1));
}

beforeEach(() => {
  services = createTestServices({ account });
  for (const key of ['drafts', 'feedbackDrafts', 'queries']) {
    services.cacheStorage.entries[`membership.${membership.id}.${key}`] = '{}';
  }
  for (const path of ['drafts/photo.jpg', 'files/plan.pdf']) {
    services.fileStore.fileSizes.set(`${membership.id}/${path}`, 1);
  }
});

it('keeps only the drafts at a forced sign-out', async () => {
  await expireSession();

  expect(listStoredData()).toEqual(DRAFT_DATA);
});

it('keeps them when the same account signs in again', async () => {
  await expireSession();

  await restartAndSignIn(account);

  expect(listStoredData()).toEqual(DRAFT_DATA);
});

it.each([
  ['another account', buildAccount()],
  ['another account that now holds the membership', buildAccount({ memberships: [membership] })],
  ['the same account without the membership', { ...account, tenant: null, memberships: [] }],
])('erases them when %s signs in', async (_, nextAccount) => {
  await expireSession();

  await restartAndSignIn(nextAccount);

  expect(listStoredData()).toEqual([]);
});

it('keeps nothing of a deleted account', async () => {
  await expireSession('account_deleted');

  expect(listStoredData()).toEqual([]);
});

it('keeps nothing at a manual sign-out', async () => {
  await (await startSession()).signOut();

  expect(listStoredData()).toEqual([]);
});
