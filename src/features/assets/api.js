import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findPagedItem, usePagedQuery } from '@/lib/api/pagination';
import { getDetailKey, queryKeys } from '@/lib/queryKeys';
import { useApi } from '@/lib/session/hooks';

const LIST_KEY = [...queryKeys.assets, 'list'];

export function useAssetsQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor) => api.get('/assets', { params: { query: { cursor } } }),
  });
}

export function useAssetQuery(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(queryKeys.assets, id),
    queryFn: () => api.get('/assets/{id}', { params: { path: { id } } }),
    initialData: () => findPagedItem(queryClient, LIST_KEY, id),
    initialDataUpdatedAt: 0,
  });
}
