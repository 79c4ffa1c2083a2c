import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useMembership } from '../session/hooks';

export const DraftStoreContext = createContext(null);

export function useDraftStore() {
  return use(DraftStoreContext);
}

export function useDraftState(selector) {
  return useStore(useDraftStore().store, selector);
}

/** Counts the drafts that signing out would delete, in every organisation. */
export function useUnsentDraftCount() {
  return useDraftState((state) => state.drafts.length);
}

/** True while the active membership's drafts hold changes that could not be stored. */
export function useHasDraftWriteError() {
  const { membershipId } = useMembership();
  return useDraftState((state) => Boolean(state.writeErrors[membershipId]));
}
