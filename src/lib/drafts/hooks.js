import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { countFeedbackDrafts } from './feedbackDrafts';
import { useMembership, useSession } from '../session/hooks';

export const DraftStoreContext = createContext(null);

export function useDraftStore() {
  return use(DraftStoreContext);
}

export function useDraftState(selector) {
  return useStore(useDraftStore().store, selector);
}

/** Counts the forms and feedback that signing out would delete, in every organisation. */
export function useUnsentDraftCount() {
  const session = useSession();
  const { data: feedbackCount = 0 } = useQuery({
    queryKey: ['feedbackDraftCount'],
    queryFn: () => countFeedbackDrafts(session),
    // Feedback is edited on another screen, so it is counted each time this one is shown.
    enabled: useIsFocused(),
    staleTime: 0,
    meta: { isLocal: true },
  });
  return useDraftState((state) => state.drafts.length) + feedbackCount;
}

/** True while the active membership's drafts hold changes that could not be stored. */
export function useHasDraftWriteError() {
  const { membershipId } = useMembership();
  return useDraftState((state) => Boolean(state.writeErrors[membershipId]));
}
