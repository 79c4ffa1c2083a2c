import { createApiClient } from '../api/createApiClient';
import { isRetryableError } from '../api/errorMessages';
import { createJsonStorage } from '../data/jsonStorage';

const KIOSK_KEY = 'kiosk';

/**
 * Owns the session's `kiosk` state: null, or
 * `{deviceId, kioskToken, tenant, isRevoked?, isModuleDisabled?}`.
 *
 * @param {{publicApi: import('../api/createApiClient').ApiClient}} options
 */
export function createKioskMode({ services, store, connection, publicApi, signIn, signOut }) {
  const storage = createJsonStorage(services.secureStorage);

  async function saveKiosk(kiosk) {
    await storage.writeValue(KIOSK_KEY, kiosk);
    store.setState({ kiosk });
  }

  async function updateKiosk(changes) {
    const { kiosk } = store.getState();
    if (kiosk) await saveKiosk({ ...kiosk, ...changes });
  }

  async function restoreKiosk() {
    const kiosk = await storage.readValue(KIOSK_KEY);
    store.setState({ kiosk });
    // Completes an enterKiosk that the app's termination interrupted.
    if (kiosk && store.getState().isSignedIn) await signOut();
  }

  async function enterKiosk(kiosk) {
    await saveKiosk(kiosk);
    await signOut();
  }

  /** Signs in with `tokens` if they are an administrator's. Revokes them if the server refuses. */
  async function exitKiosk(tokens) {
    const { deviceId, tenant } = store.getState().kiosk;
    try {
      await publicApi.post('/me/kiosk-exit', {
        headers: { Authorization: `Bearer ${tokens.accessToken}` },
        body: { deviceId, tenantId: tenant.id },
      });
    } catch (error) {
      // A retry of the code returns this session, so it must stay valid.
      if (isRetryableError(error)) throw error;
      await publicApi.post('/auth/sign-out', { body: { refreshToken: tokens.refreshToken } });
      throw error;
    }
    await signIn(tokens);
    await saveKiosk(null);
  }

  async function sendWithKioskToken(send) {
    try {
      return await send({ Authorization: `Bearer ${store.getState().kiosk?.kioskToken}` });
    } catch (error) {
      if (error.code === 'not_authenticated') await updateKiosk({ isRevoked: true });
      if (error.code === 'module_disabled') await updateKiosk({ isModuleDisabled: true });
      throw error;
    }
  }

  return {
    api: createApiClient(services.apiUrl, connection, sendWithKioskToken),
    restoreKiosk,
    enterKiosk,
    exitKiosk,
    updateKiosk,
    discardKiosk: () => saveKiosk(null),
  };
}
