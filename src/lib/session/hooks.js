import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { selectIsOffline } from '../api/createConnection';

/** @typedef {import('../api/schema').components['schemas']} Schemas */
/** @typedef {ReturnType<typeof import('./createSession').createSession>} Session */

/**
 * @typedef {object} ActiveMembership
 * @property {Schemas['UserResponse']} user
 * @property {Schemas['TenantResponse']} tenant
 * @property {string} membershipId
 * @property {Schemas['MembershipResponse']['role']} role
 * @property {boolean} isGuardianOnly
 * @property {Schemas['DependantResponse'][]} dependants
 * @property {import('../api/createApiClient').ApiClient} api
 * @property {ReturnType<typeof import('../data/jsonStorage').createJsonStorage>} storage
 */

/** @type {import('react').Context<Session>} */
export const SessionContext = createContext(null);
/** @type {import('react').Context<ActiveMembership>} */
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
