import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { i18n } from '@/i18n';
import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { refreshLocaleSettings } from '@/lib/locale/locale';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { listActiveMemberships } from '@/lib/session/selectors';
import { hideToast, showToast } from '@/lib/ui/toast';

const PROBE_INTERVAL_MS = 5000;

function handleTenantChange({ account, activeTenantId }, previousState) {
  // A toast can name an item of the previous tenant, or offer an action on it.
  if (previousState.activeTenantId && previousState.activeTenantId !== activeTenantId) hideToast();
  if (!account) return;
  const membershipIds = listActiveMemberships(account).map(({ id }) => id);
  const endedMembership = listActiveMemberships(previousState.account).find(
    ({ id }) => !membershipIds.includes(id),
  );
  if (endedMembership) {
    showToast(i18n.t('profile.organisations.removed', { name: endedMembership.tenant.name }));
  }
}

/** Restores the session, and keeps it and the query clients in step with network and focus. */
export function useSessionLifecycle() {
  const session = useSession();
  const isOffline = useIsOffline();
  const isRestored = useSessionState((state) => state.isRestored);
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    session.restoreSession().catch(setRestoreError);
    return session.store.subscribe(handleTenantChange);
  }, [session]);

  useEffect(() => {
    if (isRestored && !isOffline) session.syncWithServer();
  }, [session, isRestored, isOffline]);

  useEffect(() => {
    onlineManager.setOnline(!isOffline);
    if (!isOffline) return undefined;
    const intervalId = setInterval(session.connection.probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [session, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      refreshLocaleSettings();
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  useForegroundEffect(session.syncWithServer);

  // The error boundary offers a restart; otherwise the splash screen would never hide.
  if (restoreError) throw restoreError;
}
