import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, useState } from 'react';

import { SheetProvider } from '@/components/ui';
import { FileCacheProvider } from '@/features/files/cache/useFileCache';
import { createJsonStorage } from '@/lib/data/jsonStorage';
import { MembershipContext, useSession } from '@/lib/session/hooks';

import { createPersistOptions } from './queryPersistence';
import { useOwnedQueryClient } from './useOwnedQueryClient';

/** Owns one membership's API client, storage and caches. Key it by `membership.id`. */
export function MembershipProvider({ user, membership, children }) {
  const { id: membershipId, role, tenant } = membership;
  const session = useSession();
  const queryClient = useOwnedQueryClient();
  const [{ api, storage, persistOptions }] = useState(() => {
    const membershipStorage = session.getMembershipStorage(membershipId);
    return {
      api: session.createTenantApi(tenant.id),
      storage: createJsonStorage(membershipStorage),
      persistOptions: createPersistOptions(membershipStorage),
    };
  });
  const value = useMemo(
    () => ({ user, tenant, membershipId, role, api, storage }),
    [user, tenant, membershipId, role, api, storage],
  );
  return (
    <MembershipContext value={value}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <FileCacheProvider>
          {/* A sheet renders at its provider, so the provider sits inside these contexts. */}
          <SheetProvider>{children}</SheetProvider>
        </FileCacheProvider>
      </PersistQueryClientProvider>
    </MembershipContext>
  );
}
