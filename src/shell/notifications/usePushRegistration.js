import { useEffect, useState } from 'react';

import { listChannels } from '@/features/notifications/kinds';
import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';
import { permissionStore, useNotificationPermission } from '@/lib/device/notificationPermission';
import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { useLanguageChangeEffect } from '@/lib/locale/useLanguage';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

/**
 * Sends the device token now and on each rotation. Returns the function that stops.
 *
 * @param {import('@/lib/api/createApiClient').ApiClient} accountApi
 */
function startTokenSync({ pushGateway, crashReporter }, accountApi) {
  let isStopped = false;
  let sentToken = null;

  async function sendToken(deviceToken) {
    // Fetching the token also reports it as a change.
    if (isStopped || !deviceToken || deviceToken.token === sentToken) return;
    sentToken = deviceToken.token;
    try {
      await accountApi.put('/me/push-token', { body: deviceToken });
    } catch (error) {
      recordUnexpectedError(crashReporter, error);
    }
  }

  const unsubscribe = pushGateway.onTokenChange(sendToken);
  pushGateway.register().then(sendToken);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** @param {import('@/lib/api/createApiClient').ApiClient} accountApi */
async function deleteToken({ crashReporter }, accountApi) {
  try {
    await accountApi.delete('/me/push-token');
  } catch (error) {
    recordUnexpectedError(crashReporter, error);
  }
}

/**
 * Keeps the device's token on the server while notifications are permitted, and off it when they
 * are denied, so that urgent ones go by e-mail. Each return to the foreground or to the network
 * repeats the call, which retries a failure and reports a changed language or time zone.
 */
export function usePushRegistration() {
  const services = useServices();
  const { pushGateway } = services;
  const { accountApi } = useSession();
  const { status, refreshStatus } = useNotificationPermission();
  const userId = useSessionState((state) => state.account?.user.id);
  const isOffline = useIsOffline();
  const [foregroundCount, setForegroundCount] = useState(0);
  useForegroundEffect(() => setForegroundCount((count) => count + 1));

  useEffect(() => {
    pushGateway.configureChannels(listChannels());
    return () => permissionStore.setState({ status: null });
  }, [pushGateway]);
  useLanguageChangeEffect(() => pushGateway.configureChannels(listChannels()));

  useEffect(() => {
    refreshStatus();
  }, [refreshStatus, foregroundCount]);

  useEffect(() => {
    if (!userId || isOffline) return undefined;
    if (status === 'granted') return startTokenSync(services, accountApi);
    // Android can report a revoked permission as 'undetermined'.
    if (status !== null) deleteToken(services, accountApi);
    return undefined;
  }, [services, accountApi, userId, isOffline, status, foregroundCount]);
}
