import { NotificationBanner } from '@/features/notifications/components/NotificationBanner';
import { setPendingLink } from '@/lib/navigation/pendingLinkStore';
import { useSessionState } from '@/lib/session/hooks';

import { usePendingLinkCapture } from './pendingLink';
import { findMembership } from './selectors';
import { useAppBadge } from './useAppBadge';
import { useIncomingNotifications } from './useIncomingNotifications';
import { usePushRegistration } from './usePushRegistration';

/** Notifications for all of the account's organisations: the token, badge, taps and banner. */
export function NotificationRuntime() {
  usePushRegistration();
  useAppBadge();
  usePendingLinkCapture();
  const { notification, dismissNotification } = useIncomingNotifications();
  const membership = useSessionState((state) => findMembership(state, notification?.membershipId));
  if (!membership) return null;

  function openNotification() {
    dismissNotification();
    setPendingLink(notification);
  }

  return (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      tenant={membership.tenant}
      onPress={openNotification}
      onDismiss={dismissNotification}
    />
  );
}
