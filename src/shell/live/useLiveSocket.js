import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { BELL_UPDATE_TYPE, FULL_UPDATE_TYPE } from '@/lib/queries/updates';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { selectMembershipsKey } from '@/lib/session/selectors';
import { useServices } from '@/services/ServicesContext';

import { startLiveSocket } from './liveSocket';

function useIsInBackground() {
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'background';
}

/** Feeds `session.updates` from a socket that is open while the app is online and in front. */
export function useLiveSocket(onNotification) {
  const services = useServices();
  const session = useSession();
  const isOffline = useIsOffline();
  const isInBackground = useIsInBackground();
  // The server subscribes a socket to the memberships that are active when it connects.
  const membershipsKey = useSessionState(selectMembershipsKey);

  const handleFrame = useEffectEvent(({ event, tenantId, type, id, notification }) => {
    if (event === 'update') session.updates.emit({ tenantId, type, id });
    if (event === 'bell') session.updates.emit({ tenantId, type: BELL_UPDATE_TYPE, id: null });
    if (event === 'tenant') session.updates.emit({ tenantId, type: FULL_UPDATE_TYPE, id: null });
    if (event === 'notification') onNotification(notification);
  });

  useEffect(() => {
    if (!membershipsKey || isOffline || isInBackground) return undefined;
    return startLiveSocket({
      services,
      session,
      onFrame: (frame) => handleFrame(frame),
      onReconnect() {
        for (const { tenantId } of session.listMemberships()) {
          session.updates.emit({ tenantId, type: FULL_UPDATE_TYPE, id: null });
        }
      },
    });
  }, [services, session, membershipsKey, isOffline, isInBackground]);
}
