// eslint-disable-next-line no-restricted-imports -- This hook is the wrapper that the rule names.
import { hashKey, useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { useServices } from '@/services/ServicesContext';

/** @import { UseMutationOptions, UseMutationResult } from '@tanstack/react-query' */
/** @import { ApiError } from './ApiError' */

/**
 * @template Data, Variables
 * @typedef {Pick<UseMutationResult<Data, ApiError, Variables>,
 *   'mutate' | 'isPending' | 'isError' | 'variables' | 'error' | 'reset'>
 *   & {getClientId: (content: unknown) => string}} DeduplicatedMutation
 */

/**
 * `useMutation` that does nothing twice.
 *
 * `mutate` ignores a repeat of the pending variables: a second tap or Return can arrive before the
 * render that sets `isPending`.
 *
 * `getClientId(content)` returns the id to create `content` under. The id stays the same until
 * `content` changes or a request succeeds, so the server drops a retry and stores anything else.
 *
 * @template Data, Variables
 * @param {UseMutationOptions<Data, ApiError, Variables>} options
 * @returns {DeduplicatedMutation<Data, Variables>}
 */
export function useDeduplicatedMutation({ onSettled, ...options }) {
  const { generateUuid } = useServices();
  const pendingHashRef = useRef(null);
  const clientIdRef = useRef(null);
  const mutation = useMutation({
    ...options,
    onSettled(data, error, variables) {
      if (pendingHashRef.current === hashKey([variables])) pendingHashRef.current = null;
      if (!error) clientIdRef.current = null;
      return onSettled?.(data, error, variables);
    },
  });
  const { mutate: startMutation, isPending, isError, variables, error, reset } = mutation;

  const mutate = useCallback(
    (nextVariables, callbacks) => {
      const hash = hashKey([nextVariables]);
      if (hash === pendingHashRef.current) return;
      pendingHashRef.current = hash;
      startMutation(nextVariables, callbacks);
    },
    [startMutation],
  );

  function getClientId(content) {
    const contentHash = hashKey([content]);
    if (clientIdRef.current?.contentHash !== contentHash) {
      clientIdRef.current = { contentHash, id: generateUuid() };
    }
    return clientIdRef.current.id;
  }

  return { mutate, getClientId, isPending, isError, variables, error, reset };
}
