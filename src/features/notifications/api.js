import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { usePagedQuery, useScreenQuery } from '@/lib/queries/hooks';
import { mapPages, mergePages } from '@/lib/queries/pagination';
import { getListKey, HOME_KEY } from '@/lib/queries/queryKeys';
import { BELL_UPDATE_TYPE } from '@/lib/queries/updates';
import { useApi, useMembership, useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

/** @typedef {import('@/lib/api/schema').components['schemas']['NotificationResponse']} Notification */

const LIST_KEY = getListKey(BELL_UPDATE_TYPE);
const UNREAD_LIST_KEY = getListKey(BELL_UPDATE_TYPE, 'unread');
const PREFERENCES_KEY = ['notificationPreferences'];

function holdsAllUnread(list) {
  if (!list) return false;
  const { results, unreadCount } = mergePages(list);
  return results.filter(({ read }) => !read).length >= unreadCount;
}

/** With `isUnreadOnly` the results can still include read entries, which the caller omits. */
export function useNotificationsQuery(isUnreadOnly) {
  const { api, membershipId } = useMembership();
  const session = useSession();
  const queryClient = useQueryClient();
  // The whole list usually holds every unread entry, so the filter needs no request or network.
  const unread = isUnreadOnly && !holdsAllUnread(queryClient.getQueryData(LIST_KEY));

  async function fetchPage(cursor) {
    const page = await api.get('/notifications', { params: { query: { cursor, unread } } });
    const membership = session.listMemberships().find(({ id }) => id === membershipId);
    // A different count means that a live update was missed, so Home and the badge are stale.
    if (page.unreadCount !== membership?.unreadCount) {
      session.syncWithServer();
      queryClient.invalidateQueries({ queryKey: HOME_KEY });
    }
    return page;
  }

  return usePagedQuery(unread ? UNREAD_LIST_KEY : LIST_KEY, fetchPage);
}

/** Marks record `id` as read, or every record when `id` is undefined. */
function markListRead(list, id) {
  const { results, unreadCount } = mergePages(list);
  if (results.find((item) => item.id === id)?.read) return list;
  return mapPages(list, (page) => ({
    ...page,
    unreadCount: id ? Math.max(unreadCount - 1, 0) : 0,
    results: page.results.map((item) => (!id || item.id === id ? { ...item, read: true } : item)),
  }));
}

export function buildReadPatch(id) {
  return { queryKey: LIST_KEY, updateData: (list) => markListRead(list, id) };
}

/** `mutate` takes `{id}` for one record, or `{sentUntil}` for all records up to that time. */
export function useMarkReadMutation({ onSettled, ...options } = {}) {
  const { api, membershipId, tenant } = useMembership();
  const { pushGateway } = useServices();
  const session = useSession();
  return useApiMutation({
    ...options,
    mutationFn: ({ id, sentUntil }) =>
      id
        ? api.post('/notifications/{id}/read', { params: { path: { id } } })
        : api.post('/notifications/read-all', { body: { sentUntil } }),
    listPatches: ({ id }) => [buildReadPatch(id)],
    onMutate({ id }) {
      pushGateway.dismissNotifications(
        (item) => item.membershipId === membershipId && (!id || item.id === id),
      );
    },
    // An update also reaches the account's counts, and shares a batch with the server's own frame.
    onSettled(...results) {
      session.updates.emit({ tenantId: tenant.id, type: BELL_UPDATE_TYPE, id: null });
      onSettled?.(...results);
    },
  });
}

export function usePreferencesQuery() {
  const api = useApi();
  return useScreenQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: () => api.get('/notifications/preferences'),
  });
}

/** `updatePage(page, body)` returns the preferences as they are after `PUT apiPath`. */
function useSettingMutation(apiPath, updatePage) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    // The scope sends quick toggles in order.
    scope: { id: 'notificationPreferences' },
    mutationFn: (body) => api.put(apiPath, { body }),
    listPatches: (body) => [
      { queryKey: PREFERENCES_KEY, updateData: (page) => updatePage(page, body) },
    ],
    // A request that times out may still have been applied.
    onError() {
      queryClient.invalidateQueries({ queryKey: PREFERENCES_KEY });
    },
  });
}

function updatePreferences(page, isMatch, changes) {
  const results = page.results.map((item) => (isMatch(item) ? { ...item, ...changes } : item));
  return { ...page, results };
}

/** `mutate` takes `{kind, isEnabled}`, and `isEmailOnly` to change only the kind's e-mail. */
export function usePreferenceMutation() {
  return useSettingMutation('/notifications/preferences', (page, body) => {
    const changes = { [body.isEmailOnly ? 'isEmailEnabled' : 'isEnabled']: body.isEnabled };
    return updatePreferences(page, ({ kind }) => kind === body.kind, changes);
  });
}

/** `mutate` takes `{group, isEnabled}`. */
export function useGroupPreferenceMutation() {
  return useSettingMutation('/notifications/preferences/group', (page, { group, isEnabled }) =>
    updatePreferences(page, (item) => item.group === group, { isEnabled }),
  );
}

/** `mutate` takes `{isEnabled, startTime, endTime}`. */
export function useQuietHoursMutation() {
  return useSettingMutation('/me/quiet-hours', (page, quietHours) => ({ ...page, quietHours }));
}
