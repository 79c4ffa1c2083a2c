import { QueryClientProvider } from '@tanstack/react-query';

import { SheetProvider } from '@/components/ui';

import { useOwnedQueryClient } from './useOwnedQueryClient';

/** Queries and sheets for screens outside a membership. Nothing is persisted. */
export function TransientProviders({ children }) {
  return (
    <QueryClientProvider client={useOwnedQueryClient()}>
      <SheetProvider>{children}</SheetProvider>
    </QueryClientProvider>
  );
}
