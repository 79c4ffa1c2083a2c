import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';

import { useOwnedQueryClient } from './useOwnedQueryClient';

/** Queries and sheets for screens outside a membership. Nothing is persisted. */
export function TransientProviders({ children }) {
  return (
    <QueryClientProvider client={useOwnedQueryClient()}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </QueryClientProvider>
  );
}
