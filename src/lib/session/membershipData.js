import { DRAFT_KEYS, DRAFTS_DIRECTORY } from '../drafts/storageNames';

function getKeyPrefix(membershipId) {
  return `membership.${membershipId}.`;
}

/**
 * Returns the part of `cacheStorage` that is erased when the membership ends on this device.
 * Writes stop once `isActive()` is false, so a delayed write cannot restore erased data.
 */
export function createMembershipStorage(cacheStorage, membershipId, isActive) {
  const prefix = getKeyPrefix(membershipId);
  return {
    getItem: (key) => cacheStorage.getItem(prefix + key),
    removeItem: (key) => cacheStorage.removeItem(prefix + key),
    async setItem(key, value) {
      if (isActive()) await cacheStorage.setItem(prefix + key, value);
    },
  };
}

/** Erases all that the device holds for `membership`, or all but its drafts. */
export async function eraseMembershipData(services, membership, { keepsDrafts = false } = {}) {
  const prefix = getKeyPrefix(membership.id);
  const keptKeys = keepsDrafts ? DRAFT_KEYS.map((key) => prefix + key) : [];
  const keptName = keepsDrafts ? DRAFTS_DIRECTORY : undefined;
  await Promise.all([
    services.cacheStorage.removeByPrefix(prefix, { keptKeys }),
    services.fileStore.deleteDirectory(membership.id, { keptName }),
    services.reminderScheduler.cancelTenantReminders(membership.tenantId),
    services.imageCache.clearImages(),
  ]);
}
