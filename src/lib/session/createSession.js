import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { createCredentials } from './createCredentials';
import { createDeviceReports } from './createDeviceReports';
import { createKioskMode } from './createKioskMode';
import { createLanguagePreference } from './createLanguagePreference';
import { createMembershipStorage, eraseMembershipData } from './membershipData';
import { createRetainedDrafts } from './retainedDrafts';
import { listActiveMemberships } from './selectors';
import { createApiClient } from '../api/createApiClient';
import { createConnection } from '../api/createConnection';
import { createEmitter } from '../data/createEmitter';
import { createJsonStorage } from '../data/jsonStorage';
import { createQueryCaches } from '../queries/createQueryCaches';
import { createUpdateStream } from '../queries/updates';

const SESSION_KEY = 'session';
const SIGNED_OUT_STATE = { isSignedIn: false, account: null, activeTenantId: null };

/** The signed-in account, its active tenant and its API clients. Usable outside React. */
export function createSession(services) {
  const store = createStore(() => ({
    isRestored: false,
    hasExpired: false,
    isAccountDeleted: false,
    kiosk: null,
    memberLanguage: null,
    visitorLanguage: null,
    ...SIGNED_OUT_STATE,
  }));
  const storage = createJsonStorage(services.cacheStorage);
  const connection = createConnection(services);
  const publicApi = createApiClient(services.apiUrl, connection);
  const credentials = createCredentials({
    secureStorage: services.secureStorage,
    publicApi,
    onExpire: expireSession,
  });
  const accountApi = createApiClient(services.apiUrl, connection, credentials.runAuthorized);
  const kioskMode = createKioskMode({ services, store, connection, publicApi, signIn, signOut });
  const languagePreference = createLanguagePreference(store, storage);
  const deviceReports = createDeviceReports(services);
  const retainedDrafts = createRetainedDrafts(services);
  const queryCaches = createQueryCaches(services, getMembershipStorage);
  let restoration;

  function saveState(changes) {
    store.setState(changes);
    const { account, activeTenantId } = store.getState();
    return storage.writeValue(SESSION_KEY, account && { account, activeTenantId });
  }

  function listMemberships() {
    return listActiveMemberships(store.getState().account);
  }

  function hasMembership(membershipId) {
    return listMemberships().some(({ id }) => id === membershipId);
  }

  function getMembershipStorage(membershipId) {
    const isActive = () => hasMembership(membershipId);
    return createMembershipStorage(services.cacheStorage, membershipId, isActive);
  }

  /** Applies `changes`, then erases the data of each membership that they ended. */
  async function changeAccount(changes, eraseOptions) {
    const previousMemberships = listMemberships();
    const saving = saveState(changes);
    const endedMemberships = previousMemberships.filter(({ id }) => !hasMembership(id));
    for (const { id } of endedMemberships) queryCaches.closeCache(id);
    await Promise.all([
      saving,
      ...endedMemberships.map((membership) =>
        eraseMembershipData(services, membership, eraseOptions),
      ),
    ]);
  }

  async function setAccount(account) {
    const state = store.getState();
    const tenantIds = listActiveMemberships(account).map(({ tenantId }) => tenantId);
    const defaultTenantId = !state.account && tenantIds.length === 1 ? tenantIds[0] : null;
    const changes = {
      account: replaceEqualDeep(state.account, account),
      activeTenantId: tenantIds.includes(state.activeTenantId)
        ? state.activeTenantId
        : defaultTenantId,
    };
    // Storage operations run in order, so the erasure precedes the new account's first read.
    await Promise.all([retainedDrafts.eraseForeignDrafts(account), changeAccount(changes)]);
  }

  async function refreshAccount() {
    await setAccount(await accountApi.get('/me'));
  }

  /** Sends queued revocations and reloads the account. Never rejects: the next call retries. */
  function syncWithServer() {
    return Promise.allSettled([
      credentials.flushRevocations(),
      store.getState().account && refreshAccount(),
    ]);
  }

  async function loadStoredState() {
    const isSignedIn = await credentials.restoreTokens();
    await retainedDrafts.restoreOwner();
    await languagePreference.restoreMemberLanguage();
    const storedState = isSignedIn ? await storage.readValue(SESSION_KEY) : null;
    store.setState({ ...storedState, isSignedIn });
    await kioskMode.restoreKiosk();
    store.setState({ isRestored: true });
  }

  async function signIn(tokens) {
    await Promise.all([saveState(SIGNED_OUT_STATE), deviceReports.clearReports()]);
    await credentials.saveTokens(tokens);
    store.setState({ isSignedIn: true, hasExpired: false, isAccountDeleted: false });
  }

  async function endSession(eraseOptions) {
    await Promise.all([
      credentials.discardTokens(),
      changeAccount(SIGNED_OUT_STATE, eraseOptions),
      deviceReports.clearReports(),
    ]);
    await credentials.flushRevocations();
  }

  function signOut() {
    return endSession({ keepsDrafts: false });
  }

  /** The member did not ask to sign out, so their drafts wait for their next sign-in. */
  async function expireSession(error) {
    const { account } = store.getState();
    const isAccountDeleted = error.code === 'account_deleted';
    const keepsDrafts = account !== null && !isAccountDeleted;
    store.setState({ hasExpired: true, isAccountDeleted });
    await Promise.all([
      keepsDrafts && retainedDrafts.saveOwner(account),
      endSession({ keepsDrafts }),
    ]);
  }

  function removeMembership(removedTenantId) {
    const { account } = store.getState();
    if (!account) return undefined;
    const memberships = account.memberships.filter(({ tenantId }) => tenantId !== removedTenantId);
    return setAccount({ ...account, memberships });
  }

  function createTenantApi(tenantId) {
    return createApiClient(services.apiUrl, connection, async (send) => {
      try {
        return await credentials.runAuthorized((headers) =>
          send({ ...headers, 'X-Tenant-Id': tenantId }),
        );
      } catch (error) {
        if (error.code === 'membership_removed') await removeMembership(tenantId);
        if (error.code === 'module_disabled') syncWithServer();
        throw error;
      }
    });
  }

  return {
    store,
    connection,
    updates: createUpdateStream(services),
    /** Emits `{id, summary}` when anyone's reply changes the counts of event `id`. */
    rsvpSummaries: createEmitter(),
    publicApi,
    accountApi,
    createTenantApi,
    listMemberships,
    getMembershipStorage,
    queryCaches,
    deviceReports,
    restoreSession: () => (restoration ??= loadStoredState()),
    selectTenant: (tenantId) => saveState({ activeTenantId: tenantId }),
    setAccount,
    refreshAccount,
    syncWithServer,
    kioskMode,
    languagePreference,
    /** On a kiosk, only an administrator's tokens are accepted, and they end kiosk mode. */
    signIn: (tokens) => (store.getState().kiosk ? kioskMode.exitKiosk(tokens) : signIn(tokens)),
    signOut,
  };
}
