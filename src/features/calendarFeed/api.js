import { useApiMutation } from '@/lib/api/useApiMutation';
import { useScreenQuery } from '@/lib/queries/hooks';
import { useSession } from '@/lib/session/hooks';

const DISABLED_FEED = { url: null, lastFetchedAt: null };

function getFeedKey(tenantId) {
  return ['calendarFeed', tenantId];
}

export function useCalendarFeedQuery(tenantId) {
  const session = useSession();
  return useScreenQuery({
    queryKey: getFeedKey(tenantId),
    queryFn: () => session.createTenantApi(tenantId).get('/calendar-feed'),
    // No update announces a calendar's fetch, so returning from the calendar app reloads.
    staleTime: 0,
  });
}

/** `onSuccess` receives the feed. */
export function useEnableFeedMutation(tenantId, { onSuccess }) {
  const session = useSession();
  return useApiMutation({
    // A scope sends a quick Turn off and Subscribe in order.
    scope: { id: tenantId },
    mutationFn: () => session.createTenantApi(tenantId).put('/calendar-feed'),
    listPatches: (variables, savedFeed) => [
      { queryKey: getFeedKey(tenantId), updateData: (feed) => savedFeed ?? feed },
    ],
    onSuccess,
  });
}

export function useDisableFeedMutation(tenantId) {
  const session = useSession();
  return useApiMutation({
    scope: { id: tenantId },
    mutationFn: () => session.createTenantApi(tenantId).delete('/calendar-feed'),
    listPatches: () => [{ queryKey: getFeedKey(tenantId), updateData: () => DISABLED_FEED }],
  });
}
