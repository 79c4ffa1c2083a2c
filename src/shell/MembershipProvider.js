import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { SheetProvider } from '@/components/ui';
import { FileCacheProvider } from '@/features/files/cache/useFileCache';
import { createJsonStorage } from '@/lib/data/jsonStorage';
import { MembershipContext, useSession } from '@/lib/session/hooks';

/** Provides one membership's API client, storage and caches. Key it by `membership.id`. */
export function MembershipProvider({ user, membership, children }) {
  const { id: membershipId, role, tenant, isGuardianOnly = false, dependants } = membership;
  const session = useSession();
  const [{ api, storage, queryClient, restoration }] = useState(() => ({
    api: session.createTenantApi(tenant.id),
    storage: createJsonStorage(session.getMembershipStorage(membershipId)),
    ...session.queryCaches.getCache(membershipId),
  }));
  const [isRestoring, setIsRestoring] = useState(true);
  useEffect(() => {
    restoration.then(() => setIsRestoring(false));
  }, [restoration]);
  const value = useMemo(
    () => ({
      user,
      tenant,
      membershipId,
      role,
      isGuardianOnly,
      dependants: dependants ?? [],
      api,
      storage,
    }),
    [user, tenant, membershipId, role, isGuardianOnly, dependants, api, storage],
  );
  return (
    <MembershipContext value={value}>
      <QueryClientProvider client={queryClient}>
        <IsRestoringProvider value={isRestoring}>
          <FileCacheProvider>
            {/* A sheet renders at its provider, so the provider sits inside these contexts. */}
            <SheetProvider>{children}</SheetProvider>
          </FileCacheProvider>
        </IsRestoringProvider>
      </QueryClientProvider>
    </MembershipContext>
  );
}
