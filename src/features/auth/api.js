import { useState } from 'react';

import { useDeduplicatedMutation } from '@/lib/api/useDeduplicatedMutation';
import { useSession, useSessionState } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { parseIdentifier } from './identifier';

export function useStartSignInMutation() {
  const { publicApi } = useSession();
  return useDeduplicatedMutation({
    mutationFn: (identifier) =>
      publicApi.post('/auth/start', { body: parseIdentifier(identifier) }),
    meta: { hasOwnErrorDisplay: true },
  });
}

export function useVerifyCodeMutation(signInId) {
  const { publicApi, signIn } = useSession();
  // A kiosk refuses everyone but its administrators, and a refused sign-in must join nothing.
  const shouldAcceptInvitation = useSessionState((state) => !state.kiosk);
  // Lets this device, and no other, repeat a request whose response was lost.
  const [retryKey] = useState(useServices().generateUuid);
  return useDeduplicatedMutation({
    async mutationFn(code) {
      const body = { signInId, code, shouldAcceptInvitation, retryKey };
      await signIn(await publicApi.post('/auth/verify', { body }));
    },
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
