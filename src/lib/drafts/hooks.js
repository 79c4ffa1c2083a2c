import { useStore } from 'zustand';

import { createDraftStore } from './createDraftStore';
import { useSession } from '../session/hooks';

const draftStoresBySession = new WeakMap();

function getDraftStore(session) {
  if (!draftStoresBySession.has(session)) {
    draftStoresBySession.set(session, createDraftStore(session));
  }
  return draftStoresBySession.get(session);
}

export function useDraftStore() {
  return getDraftStore(useSession());
}

export function useDraftState(selector) {
  return useStore(useDraftStore().store, selector);
}

/** Counts the drafts that signing out would delete, in every organisation. */
export function useUnsentDraftCount() {
  return useDraftState((state) => state.drafts.length);
}
