import { keepPreviousData } from '@tanstack/react-query';

import { useScreenQuery } from '@/lib/queries/hooks';
import { useApi } from '@/lib/session/hooks';

/** Each `text` has its own query key, so a late response cannot replace a newer one. */
export function useSearchQuery(text, type) {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['search', text, type],
    // The previous results stay on screen while typing, so the data names its own request.
    queryFn: async () => ({
      text,
      type,
      ...(await api.get('/search', { params: { query: { q: text, type } } })),
    }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { isTransient: true },
  });
}
