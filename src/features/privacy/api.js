import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { downloadAuthorizedFile } from '@/lib/files/downloads';
import { useScreenQuery } from '@/lib/queries/hooks';
import { useMembership, useSession } from '@/lib/session/hooks';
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

/** Downloads the member's data archive and opens the share sheet with it. */
export function useExportMutation() {
  const services = useServices();
  const { accountApi } = useSession();
  const path = `${useMembership().membershipId}/my-data.zip`;
  return useApiMutation({
    async mutationFn() {
      await downloadAuthorizedFile(services, accountApi, { apiPath: '/me/export', path });
      await services.fileStore.shareFile(path, { mimeType: 'application/zip' });
    },
  });
}
