import { useApiMutation } from '@/lib/api/useApiMutation';
import { useScreenQuery } from '@/lib/queries/hooks';
import { useSession } from '@/lib/session/hooks';

const PREFERENCE_KEY = ['reminderPreference'];

export function useReminderPreferenceQuery() {
  const { accountApi } = useSession();
  return useScreenQuery({
    queryKey: PREFERENCE_KEY,
    queryFn: () => accountApi.get('/me/reminder-preference'),
  });
}

/** `mutate` takes `{defaultOffsetMin}`. */
export function useReminderPreferenceMutation() {
  const { accountApi } = useSession();
  return useApiMutation({
    scope: { id: 'reminderPreference' },
    mutationFn: (body) => accountApi.put('/me/reminder-preference', { body }),
    listPatches: (preference) => [{ queryKey: PREFERENCE_KEY, updateData: () => preference }],
  });
}
