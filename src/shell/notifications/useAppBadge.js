import { useEffect } from 'react';

import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { BELL_UPDATE_TYPE, FULL_UPDATE_TYPE } from '@/lib/queries/updates';
import { useSession, useSessionState } from '@/lib/session/hooks';
import { selectMembershipsKey } from '@/lib/session/selectors';
import { useServices } from '@/services/ServicesContext';

import { findMembership, selectTotalUnreadCount } from './selectors';

function canChangeUnreadCount({ type }) {
  return type === BELL_UPDATE_TYPE || type === FULL_UPDATE_TYPE;
}

/**
 * Keeps the account's unread counts current and shows their total on the app's icon. Android
 * derives its badge from displayed notifications, so those of an ended membership are dismissed.
 */
export function useAppBadge() {
  const { pushGateway } = useServices();
  const session = useSession();
  const unreadCount = useSessionState(selectTotalUnreadCount);
  const membershipsKey = useSessionState(selectMembershipsKey);

  useEffect(
    () =>
      session.updates.subscribeToBatches(async (updates) => {
        if (updates.some(canChangeUnreadCount)) await session.syncWithServer();
      }),
    [session],
  );

  useEffect(() => {
    pushGateway.setBadgeCount(unreadCount);
  }, [pushGateway, unreadCount]);
  // A push may have set the badge while the app was in the background.
  useForegroundEffect(() => pushGateway.setBadgeCount(unreadCount));

  useEffect(() => {
    pushGateway.dismissNotifications(
      ({ membershipId }) => !findMembership(session.store.getState(), membershipId),
    );
  }, [pushGateway, session, membershipsKey]);
}
