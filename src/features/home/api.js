import { cacheEntryDetails, isKnownEntry } from '@/lib/queries/agenda';
import { useScreenQuery } from '@/lib/queries/hooks';
import { HOME_KEY } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';

export function useHomeQuery() {
  const api = useApi();
  return useScreenQuery({
    queryKey: HOME_KEY,
    async queryFn({ client }) {
      const requestedAt = Date.now();
      const home = await api.get('/home');
      const entries = home.entries.filter(isKnownEntry);
      cacheEntryDetails(client, entries, requestedAt);
      return { ...home, entries };
    },
  });
}
