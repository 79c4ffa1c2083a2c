import { formatParticipants } from '@/lib/agenda/participants';
import { useMembership } from '@/lib/session/hooks';

/** 'For Maja', or '' for the member's own asset. */
export function useHolderLabel(dependantId) {
  return formatParticipants(useMembership().dependants.filter(({ id }) => id === dependantId));
}
