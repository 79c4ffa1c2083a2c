import { useEffect } from 'react';

import { useNotificationPermission } from '@/lib/device/notificationPermission';
import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { FULL_UPDATE_TYPE, subscribeToUpdateBatches } from '@/lib/queries/updates';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { listActiveMemberships } from '@/lib/session/selectors';

import { useReminderSync } from './reminderSync';

const RELEVANT_UPDATE_TYPES = ['event', 'site', FULL_UPDATE_TYPE];
// Every member's RSVP is a live update, so a burst of them is batched into one request.
export const UPDATE_BATCH_MS = 2000;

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
  const { syncReminders } = useReminderSync();
  const { status: permissionStatus } = useNotificationPermission();
  const tenantsKey = useSessionState(selectTenantsKey);
  const isOffline = useIsOffline();

  useForegroundEffect(syncReminders);

  useEffect(() => {
    if (!isOffline) syncReminders();
  }, [syncReminders, tenantsKey, permissionStatus, isOffline]);

  useEffect(() => {
    const handleUpdates = (updates) =>
      updates.some(({ type }) => RELEVANT_UPDATE_TYPES.includes(type)) && syncReminders();
    return subscribeToUpdateBatches(session, handleUpdates, UPDATE_BATCH_MS);
  }, [session, syncReminders]);

  return null;
}
