import { createDraftStore } from './createDraftStore';
import { buildAccount } from '../../../dev/fixtures/account';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createSession } from '../session/createSession';

const account = buildAccount();
const membershipId = account.memberships[0].id;
const storageKey = `membership.${membershipId}.drafts`;
const draft = { id: 'draft-1', membershipId };

async function loadDraftStore(storedValue) {
  const services = createTestServices({ account, crashReporter: { recordError() {} } });
  services.cacheStorage.entries[storageKey] = JSON.stringify(storedValue);
  const session = createSession(services);
  await session.restoreSession();
  const draftStore = createDraftStore(session, services);
  await new Promise(setImmediate);
  return { session, draftStore, cacheStorage: services.cacheStorage };
}

it('stores the last of several rapid changes in one write', async () => {
  const { draftStore, cacheStorage } = await loadDraftStore({ version: 1, drafts: [draft] });
  const setItem = jest.spyOn(cacheStorage, 'setItem');

  await Promise.all(['H', 'He', 'Her'].map((text) => draftStore.updateDraft(draft, { text })));

  expect(setItem.mock.calls).toEqual([[storageKey, expect.stringContaining('"Her"')]]);
});

it('does not overwrite drafts in a format that it cannot read', async () => {
  const storedValue = { version: 2, entries: [draft] };
  const { draftStore, cacheStorage } = await loadDraftStore(storedValue);

  await draftStore.addDraft(draft);

  expect(JSON.parse(cacheStorage.entries[storageKey])).toEqual(storedValue);
});

it('drops the drafts at sign-out', async () => {
  const { session, draftStore } = await loadDraftStore({ version: 1, drafts: [draft] });
  expect(draftStore.listDrafts()).toEqual([draft]);

  await session.signOut();

  expect(draftStore.listDrafts()).toEqual([]);
});
