import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '@/lib/api/pagination';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { useApi, useMembership, useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

/** @typedef {import('@/lib/api/schema').components['schemas']['NotificationResponse']} Notification */

const LIST_KEY = [...queryKeys.notifications, 'list'];
const PREFERENCES_KEY = [...queryKeys.notifications, 'preferences'];

/** The queries that show the unread count. The account holds it too. */
export const BELL_QUERY_KEYS = [LIST_KEY, queryKeys.home];

export function useNotificationsQuery() {
  const { api, membershipId } = useMembership();
  const session = useSession();
  const queryClient = useQueryClient();

  async function fetchPage(cursor) {
    const page = await api.get('/notifications', { params: { query: { cursor } } });
    const membership = session.listMemberships().find(({ id }) => id === membershipId);
    // A different count means that a live update was missed, so Home and the badge are stale.
    if (page.unreadCount !== membership?.unreadCount) {
      session.syncWithServer();
      invalidateQueryKeys(queryClient, [queryKeys.home]);
    }
    return page;
  }

  return usePagedQuery({ queryKey: LIST_KEY, fetchPage });
}

function markPagesRead({ pages, pageParams }, isAffected, unreadCount) {
  const markRead = (item) => (isAffected(item) && !item.read ? { ...item, read: true } : item);
  return {
    pageParams,
    pages: pages.map((page) => ({ ...page, unreadCount, results: page.results.map(markRead) })),
  };
}

/** `mutate` takes `{id}` for one record, or `{sentUntil}` for all records up to that time. */
export function useMarkReadMutation(options) {
  const { api, membershipId } = useMembership();
  const { pushGateway } = useServices();
  const session = useSession();
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    mutationFn: ({ id, sentUntil }) =>
      id
        ? api.post('/notifications/{id}/read', { params: { path: { id } } })
        : api.post('/notifications/read-all', { body: { sentUntil } }),
    async onMutate({ id }) {
      const isAffected = (item) => !id || item.id === id;
      pushGateway.dismissNotifications(
        (item) => item.membershipId === membershipId && isAffected(item),
      );
      const previousData = queryClient.getQueryData(LIST_KEY);
      if (!previousData) return undefined;
      await queryClient.cancelQueries({ queryKey: LIST_KEY });
      const unreadCount = id ? Math.max(previousData.pages[0].unreadCount - 1, 0) : 0;
      queryClient.setQueryData(LIST_KEY, markPagesRead(previousData, isAffected, unreadCount));
      return previousData;
    },
    onError: (error, variables, previousData) => queryClient.setQueryData(LIST_KEY, previousData),
    onSettled() {
      invalidateQueryKeys(queryClient, BELL_QUERY_KEYS);
      session.syncWithServer();
    },
  });
}

export function usePreferencesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => api.get('/notifications/preferences'),
  });
}

/** `mutate` takes `{kind, isEnabled}`. */
export function usePreferenceMutation() {
  const api = useApi();
  const queryClient = useQueryClient();

  function setCachedPreference(kind, isEnabled) {
    queryClient.setQueryData(PREFERENCES_KEY, (page) => ({
      ...page,
      results: page.results.map((item) => (item.kind === kind ? { ...item, isEnabled } : item)),
    }));
  }

  return useApiMutation({
    // The scope sends quick toggles in order.
    scope: { id: 'notificationPreferences' },
    mutationFn: (body) => api.put('/notifications/preferences', { body }),
    async onMutate({ kind, isEnabled }) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      setCachedPreference(kind, isEnabled);
    },
    onError(error, { kind, isEnabled }) {
      setCachedPreference(kind, !isEnabled);
      invalidateQueryKeys(queryClient, [PREFERENCES_KEY]);
    },
  });
}
