import { partialMatchKey } from '@tanstack/react-query';

import { createJsonStorage } from '../data/jsonStorage';

export const STORED_QUERIES_KEY = 'queries';

async function removeFromStorage(membershipStorage, queryKey) {
  const storage = createJsonStorage(membershipStorage);
  const cache = await storage.readValue(STORED_QUERIES_KEY);
  if (!cache) return;
  cache.clientState.queries = cache.clientState.queries.filter(
    (query) => !partialMatchKey(query.queryKey, queryKey),
  );
  await storage.writeValue(STORED_QUERIES_KEY, cache);
}

/**
 * Removes the queries under `queryKey` from the offline cache of every membership. The active
 * membership's query client stores again whatever it still holds.
 */
export function removeStoredQueries(session, queryKey) {
  const storages = session.listMemberships().map(({ id }) => session.getMembershipStorage(id));
  return Promise.all(storages.map((storage) => removeFromStorage(storage, queryKey)));
}
