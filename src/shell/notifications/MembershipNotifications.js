import { PermissionSheet } from '@/features/notifications/components/PermissionSheet';

import { usePendingLinkNavigation } from './pendingLink';

/** The part of notifications that needs the active membership's screens and sheets. */
export function MembershipNotifications() {
  usePendingLinkNavigation();
  return <PermissionSheet />;
}
