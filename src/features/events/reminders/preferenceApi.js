import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { queryKeys } from '@/lib/queries/queryKeys';
import { useSession } from '@/lib/session/hooks';

const PREFERENCE_KEY = [...queryKeys.events, 'reminderPreference'];

export function useReminderPreferenceQuery() {
  const { accountApi } = useSession();
  return useQuery({
    queryKey: PREFERENCE_KEY,
    queryFn: () => accountApi.get('/me/reminder-preference'),
  });
}

/** `mutate` takes `{defaultOffsetMin}`. */
export function useReminderPreferenceMutation() {
  const { accountApi } = useSession();
  const queryClient = useQueryClient();
  return useApiMutation({
    scope: { id: 'reminderPreference' },
    mutationFn: (body) => accountApi.put('/me/reminder-preference', { body }),
    onSuccess: (preference) => queryClient.setQueryData(PREFERENCE_KEY, preference),
  });
}
