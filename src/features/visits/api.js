import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findPagedItem, usePagedQuery } from '@/lib/api/pagination';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getDetailKey, invalidateQueryKeys, queryKeys } from '@/lib/queryKeys';
import { useApi, useSession } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['VisitResponse']} Visit */

export const NAME_MAX_LENGTH = 100;
const LIST_KEY = [...queryKeys.visits, 'list'];

/** @param {'upcoming' | 'past'} period */
export function useVisitsQuery(period) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LIST_KEY, period],
    fetchPage: (cursor) => api.get('/visits', { params: { query: { period, cursor } } }),
  });
}

export function useVisitQuery(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(queryKeys.visits, id),
    queryFn: () => api.get('/visits/{id}', { params: { path: { id } } }),
    initialData: () => findPagedItem(queryClient, LIST_KEY, id),
    initialDataUpdatedAt: 0,
  });
}

function useVisitMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    /** @param {Visit | undefined} visit */
    onSuccess(visit) {
      if (visit) queryClient.setQueryData(getDetailKey(queryKeys.visits, visit.id), visit);
      invalidateQueryKeys(queryClient, [LIST_KEY, queryKeys.home]);
    },
    onError() {
      invalidateQueryKeys(queryClient, [queryKeys.visits]);
    },
  });
}

export function useCreateVisitMutation() {
  const api = useApi();
  return useVisitMutation((body) => api.post('/visits', { body }));
}

export function useUpdateVisitMutation() {
  const api = useApi();
  return useVisitMutation(({ id, ...body }) =>
    api.patch('/visits/{id}', { params: { path: { id } }, body }),
  );
}

export function useCancelVisitMutation() {
  const api = useApi();
  return useVisitMutation((id) => api.delete('/visits/{id}', { params: { path: { id } } }));
}

export function useDepartureMutation() {
  const api = useApi();
  return useVisitMutation((id) => api.post('/visits/{id}/departure', { params: { path: { id } } }));
}

export function useStartKioskMutation() {
  const api = useApi();
  const { enterKiosk } = useSession().kioskMode;
  return useApiMutation({
    mutationFn: async (body) => enterKiosk(await api.post('/kiosk-devices', { body })),
  });
}
