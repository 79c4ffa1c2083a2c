import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { SheetProvider } from '@/components/ui';
import { createQueryClient } from '@/lib/queries/createQueryClient';

/** Queries and sheets for screens outside a membership. Nothing is persisted. */
export function TransientProviders({ children }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SheetProvider>{children}</SheetProvider>
    </QueryClientProvider>
  );
}
