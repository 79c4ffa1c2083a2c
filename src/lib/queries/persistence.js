import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { getAvailableData } from '../api/getAvailableData';

const STORED_QUERIES_KEY = 'queries';
// Increment when a query's key or data changes incompatibly; older caches are refetched.
const CACHE_FORMAT_VERSION = '3';
// Android cannot read back an AsyncStorage entry above 2 MB. A character takes at most four
// bytes once encoded as UTF-8 and then Base64.
export const MAX_CACHE_LENGTH = 450_000;

/** Serialises the most recently updated queries that fit in MAX_CACHE_LENGTH. */
export function serializeBoundedCache(persistedClient) {
  const newestFirst = [...persistedClient.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    // Restored data is shown at once and refetched, whatever its last fetch did.
    const state = {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    };
    const storedQuery = { ...query, state };
    const { length } = JSON.stringify(storedQuery);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

/** Persists every query with data to `storage`, except those with `meta.isTransient` or `isLocal`. */
export function createPersistOptions(storage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORED_QUERIES_KEY,
      serialize: serializeBoundedCache,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        getAvailableData(state) !== undefined && !meta?.isTransient && !meta?.isLocal,
    },
  };
}
