import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { ApiError } from '@/lib/api/ApiError';
import { AGENDA_KEY } from '@/lib/queries/queryKeys';
import { showErrorToast } from '@/lib/ui/toast';

/**
 * Returns the task that the route's `taskId` names, and a function that sets or clears `taskId`.
 * A row, a notification and Home all open a task through this parameter.
 */
export function useSelectedTask(query) {
  const navigation = useNavigation();
  const { taskId } = useLocalSearchParams();
  const selectTask = useCallback((id) => navigation.setParams({ taskId: id }), [navigation]);
  const isSelected = (entry) => entry.type === 'task' && entry.id === taskId;
  // The editor takes the confirmed task, because a failed save must not reset its form.
  const confirmedAgenda = useQueryClient().getQueryData(AGENDA_KEY);
  const selectedTask = confirmedAgenda?.entries.find(isSelected)?.detail;

  // A newly assigned task can be missing from the cache, so only a refetch proves it is gone.
  const resolveMissingTask = useEffectEvent(async () => {
    const { data, error } = await query.refetch();
    if (data?.entries.some(isSelected)) return;
    showErrorToast(error ?? new ApiError('not_found'));
    selectTask(undefined);
  });
  const missingTaskId = selectedTask ? undefined : taskId;
  useEffect(() => {
    if (missingTaskId) resolveMissingTask();
  }, [missingTaskId]);

  return [selectedTask, selectTask];
}
