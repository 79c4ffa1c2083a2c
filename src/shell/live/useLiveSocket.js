import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import {
  BELL_UPDATE_TYPE,
  BROADCAST_SPREAD_MS,
  CACHE_CHECK_SPREAD_MS,
  FULL_UPDATE_TYPE,
  RECONNECTION_SPREAD_MS,
  WITHDRAWAL_UPDATE_TYPE,
} from '@/lib/queries/updates';
import { useIsOffline, useSession, useSessionState } from '@/lib/session/hooks';
import { selectMembershipsKey } from '@/lib/session/selectors';
import { useServices } from '@/services/ServicesContext';

import { startLiveSocket } from './liveSocket';

/** @typedef {import('@/lib/api/schema').components['schemas']} Schemas */

function useIsInBackground() {
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState === 'background';
}

/**
 * @param {import('@/lib/session/hooks').Session} session
 * @param {Schemas['UpdateFrame' | 'RsvpSummaryFrame' | 'OwnRsvpFrame']} frame
 */
function routeUpdateFrame(session, frame) {
  const { tenantId, type, id } = frame;
  if ('rsvpSummary' in frame) {
    session.rsvpSummaries.emit({ id, summary: frame.rsvpSummary });
  } else if ('rsvpVersion' in frame) {
    session.updates.emit({ tenantId, type, id, isPersonal: true, version: frame.rsvpVersion });
  } else {
    session.updates.emitWithJitter({ tenantId, type, id });
  }
}

/** Replaces the frames that were sent while no socket was open. */
function emitMissedUpdates(session, isReconnection) {
  const { emitWithJitter } = session.updates;
  const checkSpreadMs = isReconnection ? CACHE_CHECK_SPREAD_MS : BROADCAST_SPREAD_MS;
  for (const { tenantId } of session.listMemberships()) {
    emitWithJitter({ tenantId, type: WITHDRAWAL_UPDATE_TYPE, id: null }, checkSpreadMs);
    // At a start, on foreground and when the network returns, screens refetch by themselves.
    if (isReconnection) {
      emitWithJitter({ tenantId, type: FULL_UPDATE_TYPE, id: null }, RECONNECTION_SPREAD_MS);
    }
  }
}

/** Feeds `session.updates` from a socket that is open while the app is online and in front. */
export function useLiveSocket(onNotification) {
  const services = useServices();
  const session = useSession();
  const isOffline = useIsOffline();
  const isInBackground = useIsInBackground();
  // The server subscribes a socket to the memberships that are active when it connects.
  const membershipsKey = useSessionState(selectMembershipsKey);

  // A frame with any other `event` comes from a newer server, and is skipped.
  const handleFrame = useEffectEvent((/** @type {Schemas['ServerFrame']} */ frame) => {
    const { event, tenantId } = frame;
    const { emitWithJitter } = session.updates;
    if (event === 'update') routeUpdateFrame(session, frame);
    if (event === 'bell') emitWithJitter({ tenantId, type: BELL_UPDATE_TYPE, id: null });
    if (event === 'tenant') emitWithJitter({ tenantId, type: FULL_UPDATE_TYPE, id: null });
    if (event === 'withdrawal') {
      emitWithJitter({ tenantId, type: WITHDRAWAL_UPDATE_TYPE, id: frame.id });
    }
    if (event === 'notification') onNotification(frame.notification);
  });

  useEffect(() => {
    if (!membershipsKey || isOffline || isInBackground) return undefined;
    return startLiveSocket({
      services,
      session,
      onFrame: (frame) => handleFrame(frame),
      onReady: (isReconnection) => emitMissedUpdates(session, isReconnection),
    });
  }, [services, session, membershipsKey, isOffline, isInBackground]);
}
