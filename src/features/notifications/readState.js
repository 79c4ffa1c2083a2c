import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useGlobalSearchParams } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { commitPatches } from '@/lib/queries/patches';
import { getDetailKey, HOME_KEY } from '@/lib/queries/queryKeys';
import { useIsOffline, useMembership, useSession } from '@/lib/session/hooks';

import { buildReadPatch, useMarkReadMutation } from './api';

// The ids that the server has not been told about. The query cache keeps them across a restart.
const UNSENT_IDS_KEY = ['unsentNotificationReads'];
const HOME_COUNT_PATCH = {
  queryKey: HOME_KEY,
  updateData: (home) => ({
    ...home,
    unreadNotificationCount: Math.max(home.unreadNotificationCount - 1, 0),
  }),
};

function removeUnreadEntry(membership, id) {
  if (!membership.unreadEntries?.some((entry) => entry.id === id)) return membership;
  const unreadEntries = membership.unreadEntries.filter((entry) => entry.id !== id);
  return { ...membership, unreadEntries, unreadCount: membership.unreadCount - 1 };
}

/** Returns the function that shows an unread entry as read and queues it for `useReadSync`. */
export function useMarkEntryRead() {
  const session = useSession();
  const queryClient = useQueryClient();
  return useCallback(
    (id) => {
      const unsentIds = queryClient.getQueryData(UNSENT_IDS_KEY) ?? [];
      if (unsentIds.includes(id)) return;
      queryClient.setQueryData(UNSENT_IDS_KEY, [...unsentIds, id]);
      commitPatches(queryClient, [buildReadPatch(id), HOME_COUNT_PATCH]);
      const { account } = session.store.getState();
      const memberships = account.memberships.map((item) => removeUnreadEntry(item, id));
      session.setAccount({ ...account, memberships });
    },
    [queryClient, session],
  );
}

/** Sends the queued reads one by one while the phone is online. */
export function useReadSync() {
  const { connection } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const nextId = useQuery({ queryKey: UNSENT_IDS_KEY, queryFn: skipToken }).data?.[0];
  const { mutate: sendRead } = useMarkReadMutation({
    // The member asked for nothing, so a refusal only leaves the entry unread.
    meta: { hasOwnErrorDisplay: true },
    onSettled(response, error, { id }) {
      if (error && connection.isOffline()) return;
      queryClient.setQueryData(UNSENT_IDS_KEY, (ids) => ids.filter((other) => other !== id));
    },
  });

  useEffect(() => {
    if (nextId && !isOffline) sendRead({ id: nextId });
  }, [nextId, isOffline, sendRead]);
}

/** Marks the entries about the route's item read, once that item has loaded. */
export function useMarkOpenedTargetRead() {
  const session = useSession();
  const queryClient = useQueryClient();
  const { membershipId } = useMembership();
  const markEntryRead = useMarkEntryRead();
  const { id, taskId } = useGlobalSearchParams();
  const openedId = id ?? taskId;

  useEffect(() => {
    const membership = session.listMemberships().find((item) => item.id === membershipId);
    const entries = membership?.unreadEntries?.filter(({ targetId }) => targetId === openedId);
    if (!entries?.length) return undefined;

    function markReadIfLoaded() {
      // An item that opens from its list, as a task does, has no query of its own.
      const state = queryClient.getQueryState(getDetailKey(entries[0].targetType, openedId));
      if (state && state.data === undefined) return;
      unsubscribe();
      for (const entry of entries) markEntryRead(entry.id);
    }

    const unsubscribe = queryClient.getQueryCache().subscribe(markReadIfLoaded);
    markReadIfLoaded();
    return unsubscribe;
  }, [markEntryRead, membershipId, openedId, queryClient, session]);
}
