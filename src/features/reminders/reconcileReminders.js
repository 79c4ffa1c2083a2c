function isSameAlarm(first, second) {
  return first.id === second.id && first.remindAt === second.remindAt;
}

function isSameReminder(first, second) {
  return isSameAlarm(first, second) && first.title === second.title && first.body === second.body;
}

/**
 * Makes the scheduler's pending set match `expectedReminders`. A reminder whose time has passed is
 * never scheduled, so one that has fired does not fire again.
 */
export async function reconcileReminders(scheduler, expectedReminders, now) {
  const pendingReminders = await scheduler.listReminders();
  const staleReminders = pendingReminders.filter(
    (pending) => !expectedReminders.some((expected) => isSameAlarm(expected, pending)),
  );
  const missingReminders = expectedReminders.filter(
    (expected) =>
      expected.remindAt > now &&
      !pendingReminders.some((pending) => isSameReminder(expected, pending)),
  );
  await Promise.all(staleReminders.map(({ id }) => scheduler.cancelReminder(id)));
  // A rejected reminder is absent from the phone's report, so the server pushes it instead.
  await Promise.allSettled(
    missingReminders.map((reminder) => scheduler.scheduleReminder(reminder)),
  );
}
