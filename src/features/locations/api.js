import { usePagedQuery } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/queryKeys';
import { useApi } from '@/lib/session/hooks';

export function useSitesQuery() {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.locations,
    fetchPage: (cursor) => api.get('/sites', { params: { query: { cursor } } }),
  });
}
