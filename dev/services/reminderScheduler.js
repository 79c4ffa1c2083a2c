/** An in-memory scheduler. A reminder has fired once the clock has passed its `remindAt`. */
export function createReminderScheduler() {
  let reminders = [];
  const state = { labels: null, exactAlarmSettingsOpenCount: 0 };
  const hasFired = ({ remindAt }) => remindAt <= Date.now();

  function cancelPending(shouldCancel) {
    reminders = reminders.filter((reminder) => hasFired(reminder) || !shouldCancel(reminder));
  }

  return {
    async configureLabels(labels) {
      state.labels = labels;
    },
    listReminders: async () => reminders.filter((reminder) => !hasFired(reminder)),
    async scheduleReminder(reminder) {
      cancelPending(({ id }) => id === reminder.id);
      reminders.push(reminder);
    },
    cancelReminder: async (reminderId) => cancelPending(({ id }) => id === reminderId),
    cancelTenantReminders: async (tenantId) =>
      cancelPending(({ data }) => data.tenantId === tenantId),
    hasExactAlarmSetting: true,
    async openExactAlarmSettings() {
      state.exactAlarmSettingsOpenCount += 1;
    },

    state,
    listFiredReminders: () => reminders.filter(hasFired),
  };
}
