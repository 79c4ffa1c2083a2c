const MEMBERSHIP_KEY_PREFIX = 'membership.';

/**
 * Returns the part of `cacheStorage` that is erased when the membership ends on this device.
 * Writes stop once `isActive()` is false, so a delayed write cannot restore erased data.
 */
export function createMembershipStorage(cacheStorage, membershipId, isActive) {
  const prefix = `${MEMBERSHIP_KEY_PREFIX}${membershipId}.`;
  return {
    getItem: (key) => cacheStorage.getItem(prefix + key),
    removeItem: (key) => cacheStorage.removeItem(prefix + key),
    async setItem(key, value) {
      if (isActive()) await cacheStorage.setItem(prefix + key, value);
    },
  };
}

/** Erases all that the device holds for `membership`. */
export async function eraseMembershipData(services, membership) {
  await Promise.all([
    services.cacheStorage.removeByPrefix(MEMBERSHIP_KEY_PREFIX + membership.id),
    services.fileStore.deleteDirectory(membership.id),
    services.reminderScheduler.cancelTenantReminders(membership.tenantId),
    services.imageCache.clearImages(),
  ]);
}
