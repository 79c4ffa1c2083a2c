import { useApiMutation } from '@/lib/api/useApiMutation';
import { useSession } from '@/lib/session/hooks';

export function useRenameMutation() {
  const { accountApi, setAccount } = useSession();
  return useApiMutation({
    mutationFn: (body) => accountApi.put('/me', { body }),
    onSuccess: setAccount,
  });
}

export function useAcceptInvitationMutation() {
  const { accountApi, setAccount } = useSession();
  return useApiMutation({
    mutationFn: (id) =>
      accountApi.post('/me/memberships/{id}/accept', { params: { path: { id } } }),
    onSuccess: setAccount,
  });
}

export function useRefreshAccountMutation() {
  return useApiMutation({ mutationFn: useSession().refreshAccount });
}
