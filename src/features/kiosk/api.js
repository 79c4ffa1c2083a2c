import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useSession } from '@/lib/session/hooks';

export function useHostsQuery(text) {
  const { api } = useSession().kioskMode;
  return useQuery({
    queryKey: ['hosts', text],
    queryFn: () => api.get('/kiosk/hosts', { params: { query: { q: text } } }),
    placeholderData: keepPreviousData,
    // A kiosk runs for weeks, so unused results must not accumulate.
    gcTime: 0,
  });
}

export function useArrivalMutation() {
  const { api, updateKiosk } = useSession().kioskMode;
  return useApiMutation({
    mutationFn: (body) => api.post('/kiosk/arrivals', { body }),
    onSuccess: ({ tenant }) => updateKiosk({ tenant }),
    meta: { hasOwnErrorDisplay: true },
  });
}
