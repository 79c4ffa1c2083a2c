import { useEffect, useState } from 'react';

import { listChannels } from '@/features/notifications/kinds';
import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';
import { permissionStore, useNotificationPermission } from '@/lib/device/notificationPermission';
import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { useLanguageChangeEffect } from '@/lib/locale/useLanguage';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

/**
 * A null `deviceToken` deletes the one that the server has.
 *
 * @param {import('@/lib/session/hooks').Session} session
 */
async function reportToken({ crashReporter }, { accountApi, deviceReports }, deviceToken) {
  const sendRequest = () =>
    deviceToken
      ? accountApi.put('/me/push-token', { body: deviceToken })
      : accountApi.delete('/me/push-token');
  try {
    await deviceReports.sendReport({
      name: 'pushToken',
      value: deviceToken,
      isEmpty: !deviceToken,
      sendRequest,
    });
  } catch (error) {
    recordUnexpectedError(crashReporter, error);
  }
}

/** Reports the device token now and on each rotation. Returns the function that stops. */
function startTokenSync(services, session) {
  let isStopped = false;
  let currentToken = null;

  function handleToken(deviceToken) {
    // Fetching the token also reports it as a change.
    if (isStopped || !deviceToken || deviceToken.token === currentToken) return;
    currentToken = deviceToken.token;
    reportToken(services, session, deviceToken);
  }

  const unsubscribe = services.pushGateway.onTokenChange(handleToken);
  services.pushGateway.register().then(handleToken);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/**
 * Keeps the device's token on the server while notifications are permitted, and off it when they
 * are denied, so that urgent ones go by e-mail. Each return to the foreground or to the network
 * retries a failure.
 */
export function usePushRegistration() {
  const services = useServices();
  const { pushGateway } = services;
  const session = useSession();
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
    if (status === 'granted') return startTokenSync(services, session);
    // Android can report a revoked permission as 'undetermined'.
    if (status !== null) reportToken(services, session, null);
    return undefined;
  }, [services, session, userId, isOffline, status, foregroundCount]);
}
