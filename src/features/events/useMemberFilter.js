import { useLocalSearchParams } from 'expo-router';

import { useMembership } from '@/lib/session/hooks';

/**
 * Returns the family `members` who can take part in events, and the one that `?member=` selects.
 * `selectedId` is undefined for everyone.
 */
export function useMemberFilter() {
  const { membershipId, isGuardianOnly, dependants } = useMembership();
  const requestedId = useLocalSearchParams().member;
  const members = isGuardianOnly ? dependants : [{ id: membershipId, isSelf: true }, ...dependants];
  const hasChoice = members.length > 1;
  const selectedId = hasChoice ? members.find(({ id }) => id === requestedId)?.id : undefined;
  return { members, hasChoice, selectedId };
}

/** Returns `events` with only the family line of `memberId`, if one is given. */
export function selectMemberLines(events, memberId) {
  if (!memberId) return events;
  return events.map((event) => ({
    ...event,
    family: event.family.filter(({ membershipId }) => membershipId === memberId),
  }));
}
