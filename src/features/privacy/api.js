import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { downloadAuthorizedFile } from '@/lib/files/downloads';
import { useScreenQuery } from '@/lib/queries/hooks';
import { useApi, useMembership, useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

const DELETION_REQUESTS_KEY = ['deletionRequests'];

export function useDeletionRequestsQuery() {
  const { accountApi } = useSession();
  return useScreenQuery({
    queryKey: DELETION_REQUESTS_KEY,
    queryFn: () => accountApi.get('/me/deletion-requests'),
  });
}

function useDeletionMutation(options) {
  const queryClient = useQueryClient();
  const { syncWithServer } = useSession();
  return useApiMutation({
    ...options,
    onSettled() {
      // Profile shows the account's `deletionDueAt`.
      syncWithServer();
      return queryClient.invalidateQueries({ queryKey: DELETION_REQUESTS_KEY });
    },
  });
}

/** `mutate` takes a tenant id, or null for the whole account. */
export function useRequestDeletionMutation() {
  const { accountApi } = useSession();
  return useDeletionMutation({
    mutationFn: (tenantId) => accountApi.post('/me/deletion-requests', { body: { tenantId } }),
  });
}

export function useCancelDeletionMutation(onSuccess) {
  const { accountApi } = useSession();
  return useDeletionMutation({
    mutationFn: (id) =>
      accountApi.delete('/me/deletion-requests/{id}', { params: { path: { id } } }),
    onSuccess,
  });
}

/** `mutate` takes whether the deletion is requested. The account holds the result. */
export function useDependantDeletionMutation(id, onSuccess) {
  const api = useApi();
  const { syncWithServer } = useSession();
  const options = { params: { path: { id } } };
  return useApiMutation({
    mutationFn: (isRequested) =>
      isRequested
        ? api.put('/dependants/{id}/deletion', options)
        : api.delete('/dependants/{id}/deletion', options),
    onSuccess,
    onSettled: () => syncWithServer(),
  });
}

/** Downloads a data archive and opens the share sheet with it. */
function useArchiveMutation(api, apiPath, relativePath) {
  const services = useServices();
  const path = `${useMembership().membershipId}/${relativePath}`;
  return useApiMutation({
    async mutationFn() {
      await downloadAuthorizedFile(services, api, { apiPath, path });
      await services.fileStore.shareFile(path, { mimeType: 'application/zip' });
    },
  });
}

export function useExportMutation() {
  return useArchiveMutation(useSession().accountApi, '/me/export', 'my-data.zip');
}

export function useDependantExportMutation(id) {
  return useArchiveMutation(useApi(), `/dependants/${id}/export`, `${id}/dependant-data.zip`);
}
