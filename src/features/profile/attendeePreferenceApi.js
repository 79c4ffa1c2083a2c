import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useScreenQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { useApi } from '@/lib/session/hooks';

const PREFERENCE_KEY = ['attendeePreference'];

export function useAttendeePreferenceQuery() {
  const api = useApi();
  return useScreenQuery({
    queryKey: PREFERENCE_KEY,
    queryFn: () => api.get('/events/attendee-preference'),
  });
}

function applyChange(preference, { membershipId, isNameHidden }) {
  if (!membershipId) return { ...preference, isNameHidden };
  const dependants = preference.dependants.map((dependant) =>
    dependant.membershipId === membershipId ? { ...dependant, isNameHidden } : dependant,
  );
  return { ...preference, dependants };
}

/** `mutate` takes `{isNameHidden}`, with `membershipId` for a dependant. */
export function useAttendeePreferenceMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    scope: { id: 'attendeePreference' },
    mutationFn: (body) => api.put('/events/attendee-preference', { body }),
    listPatches: (change) => [
      { queryKey: PREFERENCE_KEY, updateData: (preference) => applyChange(preference, change) },
    ],
    onSuccess() {
      invalidateTarget(queryClient, 'event', null);
    },
  });
}
