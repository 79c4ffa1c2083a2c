import { useQuery } from '@tanstack/react-query';

import { cacheEntryDetails } from '@/lib/queries/agenda';
import { queryKeys } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';

export function useHomeQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.home,
    async queryFn({ client }) {
      const requestedAt = Date.now();
      const home = await api.get('/home');
      cacheEntryDetails(client, home.entries, requestedAt);
      return home;
    },
  });
}
