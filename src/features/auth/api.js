import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/lib/session/hooks';

import { parseIdentifier } from './identifier';

export function useStartSignInMutation() {
  const { publicApi } = useSession();
  return useMutation({
    mutationFn: (identifier) =>
      publicApi.post('/auth/start', { body: parseIdentifier(identifier) }),
    meta: { hasOwnErrorDisplay: true },
  });
}

export function useVerifyCodeMutation() {
  const { publicApi, signIn } = useSession();
  return useMutation({
    mutationFn: async (body) => signIn(await publicApi.post('/auth/verify', { body })),
    meta: { hasOwnErrorDisplay: true },
  });
}

export function useLoadAccountMutation() {
  const { refreshAccount } = useSession();
  return useMutation({ mutationFn: refreshAccount, meta: { hasOwnErrorDisplay: true } });
}

/** True when the same request may succeed if repeated: no response, or a server fault. */
export function isRetryableError(error) {
  return error !== null && !(error.status >= 400 && error.status < 500);
}
