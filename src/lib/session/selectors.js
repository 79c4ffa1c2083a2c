/** @typedef {import('../api/schema').components['schemas']['AccountResponse']} Account */

/** @param {Account | null} account */
export function listActiveMemberships(account) {
  return account?.memberships.filter((membership) => membership.status === 'active') ?? [];
}

/** @param {Account | null} account */
export function listInvitations(account) {
  return account?.memberships.filter((membership) => membership.status === 'invited') ?? [];
}

export function selectActiveMembership({ account, activeTenantId }) {
  return listActiveMemberships(account).find(({ tenantId }) => tenantId === activeTenantId);
}

/** Returns the tenant whose branding the app shows, if any. */
export function selectBrandTenant(state) {
  return (state.kiosk ?? selectActiveMembership(state))?.tenant;
}

/** Returns the step of sign-in that the device is at. The layouts map it to routes. */
export function selectSessionPhase(state) {
  if (!state.isRestored) return 'restoring';
  if (state.kiosk) return 'kiosk';
  if (!state.isSignedIn) return 'signedOut';
  if (!state.account) return 'loadingAccount';
  if (!state.account.user.displayName && state.account.tenant) return 'needsName';
  return selectActiveMembership(state) ? 'ready' : 'needsTenant';
}

/** Returns a string that changes when a membership starts or ends; '' when there is none. */
export function selectMembershipsKey({ account }) {
  return listActiveMemberships(account)
    .map(({ id }) => id)
    .join();
}
