import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { cacheEntryDetails, isKnownEntry } from '@/lib/queries/agenda';
import { useScreenQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { AGENDA_KEY } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';

import { applyTaskChange } from './taskChanges';

/** @import { TaskChange } from './taskChanges' */

export function useAgendaQuery() {
  const api = useApi();
  return useScreenQuery({
    queryKey: AGENDA_KEY,
    async queryFn({ client }) {
      const requestedAt = Date.now();
      const { results, distantTasks, waitlistedEventCount } = await api.get('/agenda');
      const knownResults = results.filter(isKnownEntry);
      cacheEntryDetails(client, knownResults, requestedAt);
      return { entries: [...knownResults, ...distantTasks], waitlistedEventCount };
    },
  });
}

/**
 * @param {import('@/lib/api/createApiClient').ApiClient} api
 * @param {TaskChange} change
 */
function sendTaskChange(api, { operation, task, body }) {
  const params = { path: { id: task.id } };
  if (operation === 'create') return api.post('/tasks', { body });
  if (operation === 'update') return api.patch('/tasks/{id}', { params, body });
  if (operation === 'restore') return api.post('/tasks/{id}/restore', { params });
  return api.delete('/tasks/{id}', { params });
}

/** @param {TaskChange} change */
function listTaskPatches({ operation, task }, savedTask) {
  const change = { operation, task: savedTask ?? task };
  const updateData = (agenda) => ({ ...agenda, entries: applyTaskChange(agenda.entries, change) });
  return [{ queryKey: AGENDA_KEY, updateData }];
}

/** `mutate` takes a {@link TaskChange}. */
export function useTaskMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    // Mutations of one scope run in order, so that Undo cannot overtake its deletion.
    scope: { id: 'tasks' },
    mutationFn: (change) => sendTaskChange(api, change),
    listPatches: listTaskPatches,
    onSettled(savedTask, error, { task }) {
      invalidateTarget(queryClient, 'task', task.id);
    },
  });
}
