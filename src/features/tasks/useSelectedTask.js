import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { ApiError } from '@/lib/api/ApiError';
import { AGENDA_KEY } from '@/lib/queries/queryKeys';
import { showErrorToast } from '@/lib/ui/toast';

function findConfirmedTask(queryClient, taskId) {
  const entries = queryClient.getQueryData(AGENDA_KEY)?.entries;
  return entries?.find(({ type, id }) => type === 'task' && id === taskId)?.detail;
}

/**
 * Returns the task that the route's `taskId` names, and a function that sets or clears `taskId`.
 * A row, a notification and Home all open a task through this parameter.
 */
export function useSelectedTask(query) {
  const navigation = useNavigation();
  const { taskId } = useLocalSearchParams();
  const selectTask = useCallback((id) => navigation.setParams({ taskId: id }), [navigation]);
  const queryClient = useQueryClient();
  // The editor takes the confirmed task, because a failed save must not reset its form.
  const selectedTask = findConfirmedTask(queryClient, taskId);

  // A newly assigned task can be missing from the cache, so only a refetch proves it is gone.
  const resolveMissingTask = useEffectEvent(async () => {
    const { error } = await query.refetch();
    if (findConfirmedTask(queryClient, taskId)) return;
    showErrorToast(error ?? new ApiError('not_found'));
    selectTask(undefined);
  });
  const missingTaskId = selectedTask ? undefined : taskId;
  useEffect(() => {
    if (missingTaskId) resolveMissingTask();
  }, [missingTaskId]);

  return [selectedTask, selectTask];
}
