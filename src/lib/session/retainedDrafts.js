import { eraseMembershipData } from './membershipData';
import { listActiveMemberships } from './selectors';
import { createJsonStorage } from '../data/jsonStorage';

const OWNER_KEY = 'draftOwner';

/** Remembers whose drafts stayed on the device after a forced sign-out. */
export function createRetainedDrafts(services) {
  const storage = createJsonStorage(services.cacheStorage);
  let owner = null;

  async function restoreOwner() {
    owner = await storage.readValue(OWNER_KEY);
  }

  function saveOwner(account) {
    const memberships = listActiveMemberships(account).map(({ id, tenantId }) => ({
      id,
      tenantId,
    }));
    owner = { userId: account.user.id, memberships };
    return storage.writeValue(OWNER_KEY, owner);
  }

  /** Erases the retained drafts, except those of memberships that `account` still holds. */
  async function eraseForeignDrafts(account) {
    if (!owner) return;
    const ownMemberships = account.user.id === owner.userId ? listActiveMemberships(account) : [];
    const foreignMemberships = owner.memberships.filter(
      ({ id }) => !ownMemberships.some((membership) => membership.id === id),
    );
    owner = null;
    await Promise.all(
      foreignMemberships.map((membership) => eraseMembershipData(services, membership)),
    );
    await storage.writeValue(OWNER_KEY, owner);
  }

  return { restoreOwner, saveOwner, eraseForeignDrafts };
}
