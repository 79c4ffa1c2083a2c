import { useEffect } from 'react';

import { permissionStore, useNotificationPermission } from '@/lib/device/notificationPermission';
import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { useLanguageChangeEffect } from '@/lib/locale/useLanguage';
import { FULL_UPDATE_TYPE } from '@/lib/queries/updates';
import { UPDATE_BATCH_MS, useReminderSync } from '@/lib/reminders/useReminderSync';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { listActiveMemberships } from '@/lib/session/selectors';
import { useServices } from '@/services/ServicesContext';

const PERSONAL_PLAN_TYPES = ['meeting', 'booking', 'task'];

/**
 * Everyone hears of every event, so only one that concerns the member is a reason to fetch.
 *
 * @param {import('@/lib/queries/updates').Update} update
 */
function canChangeReminders({ type, id, isPersonal }, pendingReminders) {
  if (pendingReminders.some(({ data }) => data.targetId === id)) return true;
  if (type === 'event') return isPersonal;
  if (type === 'site') return pendingReminders.length > 0;
  return type === FULL_UPDATE_TYPE || PERSONAL_PLAN_TYPES.includes(type);
}

/** Changes when an organisation is joined, left or renamed, or its modules or the family change. */
function selectTenantsKey({ account }) {
  return JSON.stringify(
    listActiveMemberships(account).map(({ id, tenant, dependants }) => [
      id,
      tenant.name,
      tenant.enabledModules,
      dependants,
    ]),
  );
}

/** Reconciles the phone's reminders whenever they may have become stale. */
export function ReminderRuntime() {
  const session = useSession();
  const { reminderScheduler } = useServices();
  const { syncReminders, updatePlans, restoreAlarms } = useReminderSync();
  const isPermissionKnown = useNotificationPermission().status !== null;
  const tenantsKey = useSessionState(selectTenantsKey);
  const isOffline = useIsOffline();
  const isRestored = useSessionState((state) => state.isRestored);

  useEffect(() => {
    restoreAlarms();
  }, [restoreAlarms]);
  useForegroundEffect(restoreAlarms);

  useForegroundEffect(syncReminders);
  // Scheduling the same plans again rewrites their text, also offline.
  useLanguageChangeEffect(() => updatePlans((plans) => plans));

  useEffect(() => {
    if (isRestored && isPermissionKnown && !isOffline) syncReminders();
  }, [syncReminders, tenantsKey, isRestored, isPermissionKnown, isOffline]);

  useEffect(() => {
    function handlePermissionChange({ status }, { status: previousStatus }) {
      if (status && previousStatus && status !== previousStatus) updatePlans((plans) => plans);
    }
    return permissionStore.subscribe(handlePermissionChange);
  }, [updatePlans]);

  useEffect(() => {
    async function handleUpdates(updates) {
      const pendingReminders = await reminderScheduler.listReminders();
      const isAffected = updates.some((update) => canChangeReminders(update, pendingReminders));
      if (isAffected) await syncReminders();
    }
    return session.updates.subscribeToBatches(handleUpdates, UPDATE_BATCH_MS);
  }, [session, reminderScheduler, syncReminders]);

  return null;
}
