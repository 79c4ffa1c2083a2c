import { skipToken, useQuery } from '@tanstack/react-query';

import { useReminderSync } from './useReminderSync';
import { useApiMutation } from '../api/useApiMutation';
import { useScreenQuery } from '../queries/hooks';
import { usePendingOverlay } from '../queries/patches';
import { REMINDER_PLANS_KEY } from '../queries/queryKeys';
import { useApi, useSession } from '../session/hooks';

/** @typedef {import('../api/schema').components['schemas']['ReminderResponse']} ReminderPlan */
/** @typedef {Pick<ReminderPlan, 'targetType' | 'targetId' | 'reminderOffsetMin'>} OffsetChange */

const PREFERENCE_KEY = ['reminderPreference'];

/**
 * @param {ReminderPlan[]} plans
 * @param {OffsetChange} change
 */
function applyOffsetChange(plans, change) {
  return plans.map((plan) => (plan.targetId === change.targetId ? { ...plan, ...change } : plan));
}

/**
 * Reads the plans that the reminder sync has cached, so it costs a screen no request.
 *
 * @returns {ReminderPlan | undefined}
 */
export function useReminderPlan(targetId) {
  const select = usePendingOverlay(REMINDER_PLANS_KEY);
  const { data: plans } = useQuery({ queryKey: REMINDER_PLANS_KEY, queryFn: skipToken, select });
  return plans?.find((plan) => plan.targetId === targetId);
}

/** `mutate` takes an {@link OffsetChange}. */
export function useReminderMutation() {
  const api = useApi();
  const reminderSync = useReminderSync();
  return useApiMutation({
    // A scope sends quick successive changes in order.
    scope: { id: 'reminder' },
    mutationFn: ({ targetId: id, ...body }) =>
      api.put('/reminders/{id}', { params: { path: { id } }, body }),
    listPatches: (change) => [
      { queryKey: REMINDER_PLANS_KEY, updateData: (plans) => applyOffsetChange(plans, change) },
    ],
    onSuccess(response, change) {
      reminderSync.updatePlans((plans) => applyOffsetChange(plans, change));
    },
    onError() {
      reminderSync.syncReminders();
    },
  });
}

export function useReminderPreferenceQuery() {
  const { accountApi } = useSession();
  return useScreenQuery({
    queryKey: PREFERENCE_KEY,
    queryFn: () => accountApi.get('/me/reminder-preference'),
  });
}

/** `mutate` takes `{defaultOffsetMin}`. */
export function useReminderPreferenceMutation() {
  const { accountApi } = useSession();
  return useApiMutation({
    scope: { id: 'reminderPreference' },
    mutationFn: (body) => accountApi.put('/me/reminder-preference', { body }),
    listPatches: (preference) => [{ queryKey: PREFERENCE_KEY, updateData: () => preference }],
  });
}
