import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { findListItem, mapPages } from '@/lib/queries/pagination';
import { buildItemPatches, buildTypePatches } from '@/lib/queries/patches';
import { getDetailsKey, getListKey, HOME_KEY } from '@/lib/queries/queryKeys';
import { useApi, useIsOffline } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['PostResponse']} Post */

export function usePostsQuery() {
  return useListQuery(getListKey('post'), '/posts');
}

export function usePostQuery(id) {
  return useDetailQuery('post', '/posts/{id}', id);
}

function markRead(post) {
  return { ...post, isRead: true };
}

/** Returns the patches that map the unread count of the list and of Home. */
function buildCountPatches(updateCount) {
  const updatePage = (page) => ({ ...page, unreadCount: updateCount(page.unreadCount) });
  const updateHome = (home) => ({
    ...home,
    badgeCounts: { ...home.badgeCounts, news: updateCount(home.badgeCounts.news) },
  });
  return [
    { queryKey: getListKey('post'), updateData: (list) => mapPages(list, updatePage) },
    { queryKey: HOME_KEY, updateData: updateHome },
  ];
}

export function useMarkAllReadMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => api.post('/posts/read-all'),
    listPatches: () => [...buildTypePatches('post', markRead), ...buildCountPatches(() => 0)],
    onSettled() {
      invalidateTarget(queryClient, 'post', null);
    },
  });
}

/**
 * Marks the post read, once, when `post` is shown and it or its row in the list is unread.
 *
 * @param {Post | undefined} post
 */
export function useMarkPostRead(id, post) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const markedId = useRef(null);
  const { mutate } = useApiMutation({
    mutationFn: (postId) => api.post('/posts/{id}/read', { params: { path: { id: postId } } }),
    // The member asked for nothing, so a failure only leaves the post unread.
    meta: { hasOwnErrorDisplay: true },
    listPatches: (postId) => [
      ...buildItemPatches('post', postId, markRead),
      ...buildCountPatches((unreadCount) => Math.max(unreadCount - 1, 0)),
    ],
    onSettled(response, error, postId) {
      invalidateTarget(queryClient, 'post', postId, { patchedKeys: [getDetailsKey('post')] });
    },
  });
  const isUnread = post !== undefined && !(findListItem(queryClient, 'post', id) ?? post).isRead;

  useEffect(() => {
    if (!isUnread || isOffline || markedId.current === id) return;
    markedId.current = id;
    mutate(id);
  }, [id, isUnread, isOffline, mutate]);
}
