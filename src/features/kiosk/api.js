import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useSession, useSessionState } from '@/lib/session/hooks';

export const STATUS_INTERVAL_MS = 30_000;

/** Keeps an idle kiosk's state current. `kioskMode.api` records a refusal. */
export function useKioskStatusPolling() {
  const { api, updateKiosk } = useSession().kioskMode;
  const isRevoked = useSessionState((state) => state.kiosk?.isRevoked);
  useQuery({
    queryKey: ['kioskStatus'],
    async queryFn() {
      const status = await api.get('/kiosk/status');
      await updateKiosk({ tenant: status.tenant, isModuleDisabled: false });
      return status;
    },
    enabled: !isRevoked,
    refetchInterval: STATUS_INTERVAL_MS,
  });
}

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
  const { api } = useSession().kioskMode;
  return useApiMutation({
    mutationFn: (body) => api.post('/kiosk/arrivals', { body }),
    meta: { hasOwnErrorDisplay: true },
  });
}

export function useDepartureMutation({ onAmbiguousName }) {
  const { api } = useSession().kioskMode;
  return useApiMutation({
    mutationFn: (body) => api.post('/kiosk/departures', { body }),
    onError(error) {
      if (error.code === 'visitor_ambiguous') onAmbiguousName();
    },
    meta: { hasOwnErrorDisplay: true },
  });
}
