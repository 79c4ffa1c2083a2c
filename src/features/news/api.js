import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { findPagedItem } from '@/lib/api/pagination';
import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { invalidateQueryKeys, queryKeys } from '@/lib/queries/queryKeys';
import { useApi, useIsOffline } from '@/lib/session/hooks';

/** @typedef {import('@/lib/api/schema').components['schemas']['PostResponse']} Post */

const POST_LIST_KEY = [...queryKeys.news, 'list'];
const UNREAD_COUNT_KEYS = [POST_LIST_KEY, queryKeys.home];

export function usePostsQuery() {
  return useListQuery(POST_LIST_KEY, '/posts');
}

export function usePostQuery(id) {
  return useDetailQuery(queryKeys.news, '/posts/{id}', id);
}

/** Marks `postId`, or every post when it is undefined, as read in the list and on Home. */
function markCachedPostsRead(queryClient, postId) {
  const lowerCount = (unreadCount) => (postId ? Math.max(unreadCount - 1, 0) : 0);
  const updatePage = (page) => ({
    ...page,
    unreadCount: lowerCount(page.unreadCount),
    results: page.results.map((post) =>
      !postId || post.id === postId ? { ...post, isRead: true } : post,
    ),
  });
  queryClient.setQueryData(
    POST_LIST_KEY,
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
  queryClient.setQueryData(queryKeys.home, (home) => {
    if (!home?.badgeCounts.news) return undefined;
    return {
      ...home,
      badgeCounts: { ...home.badgeCounts, news: lowerCount(home.badgeCounts.news) },
    };
  });
}

function useOptimisticReadOptions() {
  const queryClient = useQueryClient();
  return {
    async onMutate(postId) {
      await Promise.all(
        UNREAD_COUNT_KEYS.map((queryKey) => queryClient.cancelQueries({ queryKey })),
      );
      const snapshots = UNREAD_COUNT_KEYS.map((key) => [key, queryClient.getQueryData(key)]);
      markCachedPostsRead(queryClient, postId);
      return snapshots;
    },
    onError(error, postId, snapshots) {
      for (const [queryKey, data] of snapshots) queryClient.setQueryData(queryKey, data);
    },
    onSettled: () => invalidateQueryKeys(queryClient, [queryKeys.news, queryKeys.home]),
  };
}

export function useMarkAllReadMutation() {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.post('/posts/read-all'),
    ...useOptimisticReadOptions(),
  });
}

/**
 * Marks the post read, once, as soon as the list or `post` shows that it is unread.
 *
 * @param {Post | undefined} post
 */
export function useMarkPostRead(id, post) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const markedId = useRef(null);
  const { mutate } = useMutation({
    mutationFn: (postId) => api.post('/posts/{id}/read', { params: { path: { id: postId } } }),
    // The member asked for nothing, so a failure only leaves the post unread.
    meta: { hasOwnErrorDisplay: true },
    ...useOptimisticReadOptions(),
  });
  const isUnread = (findPagedItem(queryClient, POST_LIST_KEY, id) ?? post)?.isRead === false;

  useEffect(() => {
    if (!isUnread || isOffline || markedId.current === id) return;
    markedId.current = id;
    mutate(id);
  }, [id, isUnread, isOffline, mutate]);
}
