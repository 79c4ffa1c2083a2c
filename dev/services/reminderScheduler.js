export function createReminderScheduler() {
  return { cancelTenantReminders: async () => {} };
}
