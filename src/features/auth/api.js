import { useDeduplicatedMutation } from '@/lib/api/useDeduplicatedMutation';
import { useSession } from '@/lib/session/hooks';

import { parseIdentifier } from './identifier';

export function useStartSignInMutation() {
  const { publicApi } = useSession();
  return useDeduplicatedMutation({
    mutationFn: (identifier) =>
      publicApi.post('/auth/start', { body: parseIdentifier(identifier) }),
    meta: { hasOwnErrorDisplay: true },
  });
}

export function useVerifyCodeMutation() {
  const { publicApi, signIn } = useSession();
  return useDeduplicatedMutation({
    mutationFn: async (body) => signIn(await publicApi.post('/auth/verify', { body })),
    meta: { hasOwnErrorDisplay: true },
  });
}

export function useLoadAccountMutation() {
  const { refreshAccount } = useSession();
  return useDeduplicatedMutation({
    mutationFn: refreshAccount,
    meta: { hasOwnErrorDisplay: true },
  });
}

/** True when the same request may succeed if repeated: no response, or a server fault. */
export function isRetryableError(error) {
  return error !== null && !(error.status >= 400 && error.status < 500);
}
