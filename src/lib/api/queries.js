import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findPagedItem, usePagedQuery } from './pagination';
import { getDetailKey } from '../queries/queryKeys';
import { useApi } from '../session/hooks';

/** Pages through the active tenant's `apiPath`. `params` holds its `path` and `query` values. */
export function useListQuery(queryKey, apiPath, params = {}) {
  const api = useApi();
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor) =>
      api.get(apiPath, { params: { ...params, query: { ...params.query, cursor } } }),
  });
}

/**
 * Loads item `id` from `apiPath`, such as '/events/{id}'. With `listKey`, the item's row in a
 * cached list is the data until the response arrives. Other options go to `useQuery`.
 */
export function useDetailQuery(rootKey, apiPath, id, { listKey, ...options } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(rootKey, id),
    queryFn: () => api.get(apiPath, { params: { path: { id } } }),
    initialData: () => listKey && findPagedItem(queryClient, listKey, id),
    initialDataUpdatedAt: 0,
    ...options,
  });
}
