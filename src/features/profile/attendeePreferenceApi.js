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

/** `mutate` takes `{isNameHidden}`. */
export function useAttendeePreferenceMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    scope: { id: 'attendeePreference' },
    mutationFn: (body) => api.put('/events/attendee-preference', { body }),
    listPatches: (changes) => [
      { queryKey: PREFERENCE_KEY, updateData: (preference) => ({ ...preference, ...changes }) },
    ],
    onSuccess() {
      invalidateTarget(queryClient, 'event', null);
    },
  });
}
