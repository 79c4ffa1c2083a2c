import { useApiMutation } from '@/lib/api/useApiMutation';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { AGENDA_KEY } from '@/lib/queries/queryKeys';
import { useReminderMutation } from '@/lib/reminders/api';
import { useReminderSync } from '@/lib/reminders/useReminderSync';
import { useMembership, useSession } from '@/lib/session/hooks';

import { applyTaskChange, isTimedTask } from './taskChanges';

/** @import { TaskChange } from './taskChanges' */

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

/** `mutate` takes a {@link TaskChange}. */
export function useTaskMutation() {
  const session = useSession();
  const { membershipId, tenant } = useMembership();
  const { syncReminders } = useReminderSync();
  const reminderMutation = useReminderMutation();
  const getQueryClient = ({ membership }) =>
    session.queryCaches.getCache(membership?.id ?? membershipId).queryClient;

  return useApiMutation({
    // Mutations of one scope run in order, so that Undo cannot overtake its deletion.
    scope: { id: 'tasks' },
    mutationFn: (change) =>
      sendTaskChange(session.createTenantApi(change.membership?.tenantId ?? tenant.id), change),
    listPatches(change, savedTask) {
      const savedChange = { ...change, task: savedTask ?? change.task };
      const updateData = (agenda) => ({
        ...agenda,
        entries: applyTaskChange(agenda.entries, savedChange),
      });
      return [{ queryClient: getQueryClient(change), queryKey: AGENDA_KEY, updateData }];
    },
    onSuccess(savedTask, { task, wasTimed, reminderChoice }) {
      if (wasTimed || isTimedTask(task)) syncReminders();
      if (reminderChoice && isTimedTask(task)) {
        reminderMutation.mutate({ targetType: 'task', targetId: task.id, ...reminderChoice });
      }
    },
    onSettled(savedTask, error, change) {
      invalidateTarget(getQueryClient(change), 'task', change.task.id);
    },
  });
}
