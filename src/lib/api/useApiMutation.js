import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { ApiError } from './ApiError';
import { useSession } from '../session/hooks';
import { showErrorToast } from '../ui/toast';

/**
 * `useMutation` for a change on the server. Offline, `mutate` explains and does nothing.
 * A failure shows a toast, unless `meta.hasOwnErrorDisplay` is true.
 */
export function useApiMutation(options) {
  const { connection } = useSession();
  const { mutate: startMutation, isPending, variables, error, reset } = useMutation(options);
  const mutate = useCallback(
    (...args) => {
      if (connection.isOffline()) showErrorToast(new ApiError('offline'));
      else startMutation(...args);
    },
    [connection, startMutation],
  );
  return { mutate, isPending, variables, error, reset };
}
