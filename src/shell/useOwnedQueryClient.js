import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { listServerQueries } from '@/lib/queries/invalidation';
import { removeMissingData } from '@/lib/queries/withdrawals';
import { showErrorToast } from '@/lib/ui/toast';

const STALE_TIME_MS = 15_000;

function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (error.status === 404) removeMissingData(query, listServerQueries(queryClient));
      },
    }),
    mutationCache: new MutationCache({
      onError(error, variables, context, mutation) {
        // useSessionLifecycle has already said this, with the organisation's name.
        if (error.code === 'membership_removed') return;
        if (!mutation.meta?.hasOwnErrorDisplay) showErrorToast(error);
      },
    }),
    defaultOptions: {
      // networkMode 'always' fails at once offline, so a screen shows its error instead of waiting.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}

/** Returns a query client that lives as long as the calling component. */
export function useOwnedQueryClient() {
  const [queryClient] = useState(createQueryClient);
  return queryClient;
}
