import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { getDetailKey, getDetailsKey, getListKey } from '@/lib/queries/queryKeys';
import { useApi, useSession } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['VisitResponse']} Visit */

export const NAME_MAX_LENGTH = 100;

/** @param {'upcoming' | 'past'} period */
export function useVisitsQuery(period) {
  return useListQuery(getListKey('visit', period), '/visits', { query: { period } });
}

export function useVisitQuery(id) {
  return useDetailQuery('visit', '/visits/{id}', id, { startsFromList: true });
}

/** @param {(variables: {id: string}) => Promise<Visit | undefined>} mutationFn */
function useVisitMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    onSuccess(visit, { id }) {
      if (visit) queryClient.setQueryData(getDetailKey('visit', visit.id), visit);
      invalidateTarget(queryClient, 'visit', id, { patchedKeys: [getDetailsKey('visit')] });
    },
    onError(error, { id }) {
      invalidateTarget(queryClient, 'visit', id);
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
  return useVisitMutation(({ id }) => api.delete('/visits/{id}', { params: { path: { id } } }));
}

export function useArrivalMutation() {
  const api = useApi();
  return useVisitMutation(({ id }) =>
    api.post('/visits/{id}/arrival', { params: { path: { id } } }),
  );
}

export function useDepartureMutation() {
  const api = useApi();
  return useVisitMutation(({ id }) =>
    api.post('/visits/{id}/departure', { params: { path: { id } } }),
  );
}

export function useStartKioskMutation() {
  const api = useApi();
  const { enterKiosk } = useSession().kioskMode;
  return useApiMutation({
    async mutationFn({ name }) {
      // A retry after a lost response needs the session. enterKiosk revokes it.
      const body = { name, shouldKeepSession: true };
      await enterKiosk(await api.post('/kiosk-devices', { body }));
    },
  });
}
