import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDeduplicatedMutation } from '@/lib/api/useDeduplicatedMutation';
import { useScreenQuery } from '@/lib/queries/hooks';
import { useSession } from '@/lib/session/hooks';

export function useRenameMutation() {
  const { accountApi, setAccount } = useSession();
  return useApiMutation({
    mutationFn: (body) => accountApi.put('/me', { body }),
    onSuccess: setAccount,
  });
}

/** After a failure the account is reloaded, because the invitation may have been withdrawn. */
function useInvitationMutation(mutationFn) {
  const { setAccount, syncWithServer } = useSession();
  return useApiMutation({ mutationFn, onSuccess: setAccount, onError: syncWithServer });
}

export function useAcceptInvitationMutation() {
  const { accountApi } = useSession();
  return useInvitationMutation((id) =>
    accountApi.post('/me/memberships/{id}/accept', { params: { path: { id } } }),
  );
}

export function useDeclineInvitationMutation() {
  const { accountApi } = useSession();
  return useInvitationMutation((id) =>
    accountApi.post('/me/memberships/{id}/decline', { params: { path: { id } } }),
  );
}

export function useInviteCodeQuery(inviteCode) {
  const { accountApi } = useSession();
  return useScreenQuery({
    queryKey: ['inviteCode', inviteCode],
    queryFn: () => accountApi.post('/me/invite-code-lookup', { body: { inviteCode } }),
  });
}

export function useStartEmailChangeMutation() {
  const { accountApi } = useSession();
  return useApiMutation({
    mutationFn: (email) => accountApi.post('/me/email/start', { body: { email } }),
    meta: { hasOwnErrorDisplay: true },
  });
}

export function useConfirmEmailChangeMutation(changeId, onAddressRefused) {
  const { accountApi, setAccount, syncWithServer } = useSession();
  return useDeduplicatedMutation({
    mutationFn: (code) => accountApi.post('/me/email/confirm', { body: { changeId, code } }),
    onSuccess: setAccount,
    onError(error) {
      if (error.code === 'email_in_use') onAddressRefused(error);
      // A request whose response was lost may have changed the address and used up the code.
      else if (error.code !== 'code_incorrect') syncWithServer();
    },
    meta: { hasOwnErrorDisplay: true },
  });
}

export function useRefreshAccountMutation() {
  return useApiMutation({ mutationFn: useSession().refreshAccount });
}
