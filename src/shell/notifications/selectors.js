import { listActiveMemberships, selectSessionPhase } from '@/lib/session/selectors';

export function selectTotalUnreadCount({ account }) {
  return listActiveMemberships(account).reduce((total, { unreadCount }) => total + unreadCount, 0);
}

/** True once sign-in has come far enough for a notification to choose the organisation. */
export function selectCanOpenNotifications(state) {
  return ['needsTenant', 'ready'].includes(selectSessionPhase(state));
}

export function findMembership({ account }, membershipId) {
  return listActiveMemberships(account).find(({ id }) => id === membershipId);
}
