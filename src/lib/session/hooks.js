import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { selectIsOffline } from '../api/createConnection';

export const SessionContext = createContext(null);
/** `{user, tenant, membershipId, role, api, storage}` of the active membership. */
export const MembershipContext = createContext(null);

export function useSession() {
  return use(SessionContext);
}

export function useSessionState(selector) {
  return useStore(useSession().store, selector);
}

export function useIsOffline() {
  return useStore(useSession().connection.store, selectIsOffline);
}

export function useMembership() {
  return use(MembershipContext);
}

export function useTenant() {
  return useMembership().tenant;
}

/** Returns the API client of the active tenant. */
export function useApi() {
  return useMembership().api;
}
