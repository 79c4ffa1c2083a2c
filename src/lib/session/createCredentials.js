import { ApiError } from '../api/ApiError';
import { createJsonStorage } from '../data/jsonStorage';

const TOKENS_KEY = 'tokens';
const PENDING_REVOCATIONS_KEY = 'pendingRevocations';
// Keeps the stored value below expo-secure-store's limit of about 2,048 bytes.
const MAX_PENDING_REVOCATIONS = 5;

/**
 * Holds the device's tokens. Calls `onExpire(error)` when the server rejects the refresh token.
 *
 * @param {{publicApi: import('../api/createApiClient').ApiClient}} options
 */
export function createCredentials({ secureStorage, publicApi, onExpire }) {
  const storage = createJsonStorage(secureStorage);
  // One object per sign-in, so that a late response cannot affect the next sign-in.
  let activeGrant = null;

  async function refreshTokens(grant) {
    try {
      const { refreshToken } = grant.tokens;
      grant.tokens = await publicApi.post('/auth/refresh', { body: { refreshToken } });
      if (grant === activeGrant) await storage.writeValue(TOKENS_KEY, grant.tokens);
    } catch (error) {
      if (error.status === 401 && grant === activeGrant) await onExpire(error);
      throw error;
    } finally {
      grant.pendingRefresh = null;
    }
  }

  async function sendWithGrant(grant, send) {
    if (!grant || grant !== activeGrant) throw new ApiError('not_authenticated');
    const result = await send({ Authorization: `Bearer ${grant.tokens.accessToken}` });
    if (grant !== activeGrant) throw new ApiError('not_authenticated');
    return result;
  }

  /** Calls `send(headers)`. After a 401 it refreshes the tokens and calls it once more. */
  async function runAuthorized(send) {
    const grant = activeGrant;
    const usedTokens = grant?.tokens;
    try {
      return await sendWithGrant(grant, send);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (grant.tokens === usedTokens) await (grant.pendingRefresh ??= refreshTokens(grant));
      return sendWithGrant(grant, send);
    }
  }

  async function restoreTokens() {
    const tokens = await storage.readValue(TOKENS_KEY);
    activeGrant = tokens && { tokens };
    return tokens !== null;
  }

  async function saveTokens(tokens) {
    await storage.writeValue(TOKENS_KEY, tokens);
    activeGrant = { tokens };
  }

  async function listPendingRevocations() {
    return (await storage.readValue(PENDING_REVOCATIONS_KEY)) ?? [];
  }

  /** Forgets the tokens and queues their revocation, so that sign-out also works offline. */
  async function discardTokens() {
    if (!activeGrant) return;
    const { refreshToken } = activeGrant.tokens;
    activeGrant = null;
    const pendingTokens = [...(await listPendingRevocations()), refreshToken];
    await storage.writeValue(
      PENDING_REVOCATIONS_KEY,
      pendingTokens.slice(-MAX_PENDING_REVOCATIONS),
    );
    await storage.writeValue(TOKENS_KEY, null);
  }

  async function flushRevocations() {
    for (const refreshToken of await listPendingRevocations()) {
      try {
        await publicApi.post('/auth/sign-out', { body: { refreshToken } });
      } catch (error) {
        // A 401 means that the token has expired; any other failure is retried by the next flush.
        if (error.status !== 401) return;
      }
      const pendingTokens = await listPendingRevocations();
      await storage.writeValue(
        PENDING_REVOCATIONS_KEY,
        pendingTokens.filter((token) => token !== refreshToken),
      );
    }
  }

  return { runAuthorized, restoreTokens, saveTokens, discardTokens, flushRevocations };
}
