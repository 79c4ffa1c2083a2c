import { useCallback, useEffect, useState } from 'react';

import { isKnownKind } from '@/features/notifications/kinds';
import { BELL_UPDATE_TYPE } from '@/lib/queries/updates';
import { useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { findMembership, selectCanOpenNotifications } from './selectors';
import { useLiveSocket } from '../live/useLiveSocket';

/** Receives pushes from the socket and the gateway. Returns the latest until it is dismissed. */
export function useIncomingNotifications() {
  const { pushGateway } = useServices();
  const session = useSession();
  const [receivedIds] = useState(() => new Set());
  const [latestNotification, setLatestNotification] = useState(null);

  const receiveNotification = useCallback(
    (notification) => {
      if (notification.isTest) return;
      const { id, kind, membershipId, tenantId, targetType, targetId } = notification;
      const state = session.store.getState();
      // Delivery is at least once, and a push can still arrive for an account that signed out.
      if (receivedIds.has(id) || !findMembership(state, membershipId)) return;
      receivedIds.add(id);
      session.updates.emitWithJitter({
        tenantId,
        type: targetType,
        id: targetId,
        isPersonal: true,
      });
      session.updates.emitWithJitter({ tenantId, type: BELL_UPDATE_TYPE, id: null });
      if (isKnownKind(kind) && selectCanOpenNotifications(state))
        setLatestNotification(notification);
    },
    [session, receivedIds],
  );

  useLiveSocket(receiveNotification);
  useEffect(() => pushGateway.onReceive(receiveNotification), [pushGateway, receiveNotification]);

  const dismissNotification = useCallback(() => setLatestNotification(null), []);
  return { notification: latestNotification, dismissNotification };
}
