import { partialMatchKey } from '@tanstack/react-query';

import { createJsonStorage } from '../data/jsonStorage';

export const STORED_QUERIES_KEY = 'queries';

export async function listStoredQueries(membershipStorage) {
  const cache = await createJsonStorage(membershipStorage).readValue(STORED_QUERIES_KEY);
  return cache?.clientState.queries ?? [];
}

/** Replaces a membership's offline cache with `updateQueries(queries)`. */
export async function updateStoredQueries(membershipStorage, updateQueries) {
  const storage = createJsonStorage(membershipStorage);
  const cache = await storage.readValue(STORED_QUERIES_KEY);
  if (!cache) return;
  cache.clientState.queries = updateQueries(cache.clientState.queries);
  await storage.writeValue(STORED_QUERIES_KEY, cache);
}

/**
 * Removes the queries under `queryKey` from the offline cache of every membership. The active
 * membership's query client stores again whatever it still holds.
 */
export function removeStoredQueries(session, queryKey) {
  const omitMatches = (queries) =>
    queries.filter((query) => !partialMatchKey(query.queryKey, queryKey));
  const storages = session.listMemberships().map(({ id }) => session.getMembershipStorage(id));
  return Promise.all(storages.map((storage) => updateStoredQueries(storage, omitMatches)));
}
