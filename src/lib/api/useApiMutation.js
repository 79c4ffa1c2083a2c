import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { ApiError } from './ApiError';
import { useDeduplicatedMutation } from './useDeduplicatedMutation';
import { commitPatches } from '../queries/patches';
import { useSession } from '../session/hooks';
import { showErrorToast } from '../ui/toast';

/** @import { UseMutationOptions } from '@tanstack/react-query' */
/** @import { DeduplicatedMutation } from './useDeduplicatedMutation' */
/** @import { Patch } from '../queries/patches' */

/**
 * `useDeduplicatedMutation` for a change on the server. Offline, `mutate` only explains.
 * A failure shows a toast, unless `meta.hasOwnErrorDisplay` is true.
 *
 * `listPatches(variables)` gives the changes that screens show while the request is pending.
 * After a success it is called again with the `response`, and those changes go into the cache.
 *
 * @template Data, Variables
 * @param {UseMutationOptions<Data, ApiError, Variables>
 *   & {listPatches?: (variables: Variables, response?: Data) => Patch[]}} options
 * @returns {DeduplicatedMutation<Data, Variables>}
 */
export function useApiMutation({ listPatches = () => [], onMutate, onSuccess, ...options }) {
  const { connection } = useSession();
  const queryClient = useQueryClient();
  const mutation = useDeduplicatedMutation({
    ...options,
    onMutate(variables) {
      onMutate?.(variables);
      return { patches: listPatches(variables) };
    },
    onSuccess(response, variables) {
      const patches = listPatches(variables, response);
      commitPatches(queryClient, patches);
      // A request in flight may predate the change, and its response would revert it.
      for (const { queryKey, queryClient: patchedClient = queryClient } of patches) {
        patchedClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
      }
      return onSuccess?.(response, variables);
    },
  });
  const { mutate: startMutation } = mutation;
  const mutate = useCallback(
    (...args) => {
      if (connection.isOffline()) showErrorToast(new ApiError('offline'));
      else startMutation(...args);
    },
    [connection, startMutation],
  );
  return { ...mutation, mutate };
}
