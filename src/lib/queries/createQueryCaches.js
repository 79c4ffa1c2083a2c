import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { createQueryClient } from './createQueryClient';
import { createPersistOptions } from './persistence';

/**
 * @typedef {object} MembershipCache
 * @property {import('@tanstack/react-query').QueryClient} queryClient
 * @property {Promise<void>} restoration Resolves once the stored queries are in `queryClient`.
 */

/** One persisted query client per membership, which outlives a switch of organisation. */
export function createQueryCaches({ crashReporter }, getMembershipStorage) {
  const caches = new Map();

  function openCache(membershipId) {
    const queryClient = createQueryClient();
    const options = createPersistOptions(getMembershipStorage(membershipId));
    const [stopPersisting, restoration] = persistQueryClient({ queryClient, ...options });
    return {
      queryClient,
      restoration: restoration.catch(crashReporter.recordError),
      stopPersisting,
    };
  }

  return {
    /** @returns {MembershipCache} */
    getCache(membershipId) {
      if (!caches.has(membershipId)) caches.set(membershipId, openCache(membershipId));
      return caches.get(membershipId);
    },
    closeCache(membershipId) {
      caches.get(membershipId)?.stopPersisting();
      caches.delete(membershipId);
    },
  };
}
