import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyRsvpSummary } from '@/lib/events/rsvp';
import { buildTypePatches, commitPatches } from '@/lib/queries/patches';
import { useSession } from '@/lib/session/hooks';

/** Returns the function that stops. */
function startSummaryPatching(rsvpSummaries, queryClient) {
  const summariesByEventId = new Map();
  const patches = buildTypePatches('event', (event) =>
    applyRsvpSummary(event, summariesByEventId.get(event.id)),
  );

  const unsubscribeFromSummaries = rsvpSummaries.subscribe(({ id, summary }) => {
    if (summariesByEventId.get(id)?.rsvpVersion >= summary.rsvpVersion) return;
    summariesByEventId.set(id, summary);
    commitPatches(queryClient, patches);
  });
  // A response can arrive after a frame that is newer than it.
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' && summariesByEventId.size > 0) commitPatches(queryClient, patches);
  });
  return () => {
    unsubscribeFromSummaries();
    unsubscribeFromCache();
  };
}

/** Writes other members' replies to the cached events' counts and actions, with no request. */
export function RsvpSummaryRuntime() {
  const { rsvpSummaries } = useSession();
  const queryClient = useQueryClient();
  useEffect(() => startSummaryPatching(rsvpSummaries, queryClient), [rsvpSummaries, queryClient]);
  return null;
}
