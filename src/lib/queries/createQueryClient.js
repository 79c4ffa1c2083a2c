import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { listServerQueries } from './invalidation';
import { removeMissingData } from './withdrawals';
import { showErrorToast } from '../ui/toast';

const STALE_TIME_MS = 15_000;

export function createQueryClient() {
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
