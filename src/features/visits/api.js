import { useQueryClient } from '@tanstack/react-query';

import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getDetailKey, invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { useApi, useSession } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['VisitResponse']} Visit */

export const NAME_MAX_LENGTH = 100;
const LIST_KEY = [...queryKeys.visits, 'list'];

/** @param {'upcoming' | 'past'} period */
export function useVisitsQuery(period) {
  return useListQuery([...LIST_KEY, period], '/visits', { query: { period } });
}

export function useVisitQuery(id) {
  return useDetailQuery(queryKeys.visits, '/visits/{id}', id, { listKey: LIST_KEY });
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
