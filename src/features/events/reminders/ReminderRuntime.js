import { useEffect } from 'react';

import { isModuleEnabled } from '@/lib/modules';
import { useNotificationPermission } from '@/lib/notificationPermission';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { listActiveMemberships } from '@/lib/session/selectors';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { useReminderSync } from './reminderSync';

const RELEVANT_UPDATE_TYPES = ['event', 'site', 'all'];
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
  const { updates } = useSession();
  const { syncReminders } = useReminderSync();
  const { status: permissionStatus } = useNotificationPermission();
  const tenantsKey = useSessionState(selectTenantsKey);
  const isOffline = useIsOffline();

  useForegroundEffect(syncReminders);

  useEffect(() => {
    if (!isOffline) syncReminders();
  }, [syncReminders, tenantsKey, permissionStatus, isOffline]);

  useEffect(() => {
    let timeoutId = null;
    const unsubscribe = updates.subscribe(({ type }) => {
      if (!RELEVANT_UPDATE_TYPES.includes(type)) return;
      timeoutId ??= setTimeout(() => {
        timeoutId = null;
        syncReminders();
      }, UPDATE_BATCH_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [updates, syncReminders]);

  return null;
}
