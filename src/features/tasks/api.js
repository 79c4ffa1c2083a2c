import { useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { cacheEntryDetails } from '@/lib/queries/agenda';
import { invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';

import { applyTaskChange } from './taskChanges';

const TASK_MUTATION_NAME = 'changeTask';

export function useAgendaQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.agenda,
    async queryFn({ client }) {
      const requestedAt = Date.now();
      const { results, distantTasks, waitlistedEventCount } = await api.get('/agenda');
      cacheEntryDetails(client, results, requestedAt);
      return { entries: [...results, ...distantTasks], waitlistedEventCount };
    },
  });
}

/**
 * Returns `storedEntries` with every unconfirmed task change applied. The cache holds only
 * confirmed data, so a refetch cannot revert a pending change and a failure needs no rollback.
 */
export function useOptimisticEntries(storedEntries) {
  const pendingChanges = useMutationState({
    filters: { mutationKey: [TASK_MUTATION_NAME], status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return useMemo(
    () => pendingChanges.reduce(applyTaskChange, storedEntries ?? []),
    [pendingChanges, storedEntries],
  );
}

function sendTaskChange(api, { operation, task, body }) {
  const params = { path: { id: task.id } };
  if (operation === 'create') return api.post('/tasks', { body });
  if (operation === 'update') return api.patch('/tasks/{id}', { params, body });
  if (operation === 'restore') return api.post('/tasks/{id}/restore', { params });
  return api.delete('/tasks/{id}', { params });
}

/** `mutate` takes a {@link import('./taskChanges').TaskChange}. */
export function useTaskMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationKey: [TASK_MUTATION_NAME],
    // Mutations of one scope run in order, so that Undo cannot overtake its deletion.
    scope: { id: TASK_MUTATION_NAME },
    mutationFn: (change) => sendTaskChange(api, change),
    onSuccess(savedTask, { operation, task }) {
      const change = { operation, task: savedTask ?? task };
      queryClient.setQueryData(
        queryKeys.agenda,
        (agenda) => agenda && { ...agenda, entries: applyTaskChange(agenda.entries, change) },
      );
    },
    onSettled() {
      invalidateQueryKeys(queryClient, [queryKeys.agenda, queryKeys.meetings, queryKeys.home]);
    },
  });
}
