import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { useApi } from '@/lib/session/hooks';

export function useHomeQuery() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.home, queryFn: () => api.get('/home') });
}
