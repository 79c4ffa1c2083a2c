import { useEffect } from 'react';

import { useNotificationPermission } from '@/lib/device/notificationPermission';
import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { FULL_UPDATE_TYPE } from '@/lib/queries/updates';
import { useReminderSync } from '@/lib/reminders/useReminderSync';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { listActiveMemberships } from '@/lib/session/selectors';
import { useServices } from '@/services/ServicesContext';

export const UPDATE_BATCH_MS = 2000;

/** @param {import('@/lib/queries/updates').Update} update */
function canChangeReminders({ type, id, isPersonal }, pendingReminders) {
  if (type === 'event') {
    return isPersonal || pendingReminders.some(({ data }) => data.targetId === id);
  }
  if (type === 'site') return pendingReminders.length > 0;
  return type === FULL_UPDATE_TYPE;
}

/** Changes when an organisation with events is joined, left or renamed. */
function selectTenantsKey({ account }) {
  return listActiveMemberships(account)
    .filter(({ tenant }) => isModuleEnabled(tenant, 'events'))
    .map(({ id, tenant }) => id + tenant.name)
    .join();
}

/** Reconciles the phone's reminders whenever they may have become stale. */
export function ReminderRuntime() {
  const session = useSession();
  const { reminderScheduler } = useServices();
  const { syncReminders, restoreAlarms } = useReminderSync();
  const { status: permissionStatus } = useNotificationPermission();
  const tenantsKey = useSessionState(selectTenantsKey);
  const isOffline = useIsOffline();

  useEffect(() => {
    restoreAlarms();
  }, [restoreAlarms]);
  useForegroundEffect(restoreAlarms);

  useForegroundEffect(syncReminders);

  useEffect(() => {
    if (!isOffline) syncReminders();
  }, [syncReminders, tenantsKey, permissionStatus, isOffline]);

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
