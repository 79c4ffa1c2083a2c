import { useMembership } from '@/lib/session/hooks';

/** Returns the dependants whose data the member can download and delete. */
export function useManagedDependants() {
  return useMembership()?.dependants.filter(({ hasSignIn }) => !hasSignIn) ?? [];
}
