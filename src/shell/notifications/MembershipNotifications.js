import { PermissionSheet } from '@/features/notifications/components/PermissionSheet';
import { useMarkOpenedTargetRead, useReadSync } from '@/features/notifications/readState';

import { useEmailLinkCapture, usePendingLinkNavigation } from './pendingLink';

/** The part of notifications that needs the active membership's screens and sheets. */
export function MembershipNotifications() {
  useEmailLinkCapture();
  usePendingLinkNavigation();
  useMarkOpenedTargetRead();
  useReadSync();
  return <PermissionSheet />;
}
