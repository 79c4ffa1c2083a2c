import { i18n } from '@/i18n';
import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';

import {
  computeExpectedReminders,
  getReminderId,
  MAX_SCHEDULED_REMINDERS,
} from './computeExpectedReminders';
import { reconcileReminders } from './reconcileReminders';

/** Returns what GET /me/reminders lists for `event`: one source or none. */
function listEventSources(tenantId, { id, title, startsAt, site, rsvp }) {
  if (rsvp?.status !== 'going' || rsvp.reminderOffsetMin === null) return [];
  const { reminderOffsetMin } = rsvp;
  return [{ tenantId, eventId: id, title, startsAt, siteName: site?.name, reminderOffsetMin }];
}

/** @param {import('@/lib/session/hooks').Session} session */
export function createReminderSync(session, { reminderScheduler, pushGateway, crashReporter }) {
  let queue = Promise.resolve();
  let queuedSync = null;
  let isConfigured = false;
  let lastReportJson = null;

  /** Runs tasks one at a time, so that an older response never replaces a newer one. */
  function enqueueTask(runTask) {
    queue = queue.then(runTask).then(
      () => true,
      (error) => {
        recordUnexpectedError(crashReporter, error);
        return false;
      },
    );
    return queue;
  }

  async function scheduleSources(sources, retainedReminders = []) {
    if (!isConfigured) {
      await reminderScheduler.configureLabels(i18n.t('reminders.labels', { returnObjects: true }));
      isConfigured = true;
    }
    // Without permission the phone shows nothing, so it must not report anything as scheduled.
    const isPermitted = (await pushGateway.getPermissionStatus()) === 'granted';
    const now = Date.now();
    const reminders = computeExpectedReminders(sources, session.listMemberships(), now);
    const expectedReminders = isPermitted ? [...retainedReminders, ...reminders] : [];
    await reconcileReminders(reminderScheduler, expectedReminders, now);
  }

  async function reportPendingReminders() {
    const reminders = (await reminderScheduler.listReminders()).map(({ data, remindAt }) => ({
      eventId: data.targetId,
      remindAt: new Date(remindAt).toISOString(),
    }));
    const reportJson = JSON.stringify(reminders);
    if (reportJson === lastReportJson) return;
    // A request that times out may still have been applied.
    lastReportJson = null;
    await session.accountApi.put('/me/scheduled-reminders', { body: { reminders } });
    lastReportJson = reportJson;
  }

  async function fetchAndSchedule() {
    queuedSync = null;
    // A background task starts the app without rendering it.
    await session.restoreSession();
    const { isSignedIn, account } = session.store.getState();
    if (!isSignedIn) {
      lastReportJson = null;
      await scheduleSources([]);
    } else if (account) {
      await scheduleSources((await session.accountApi.get('/me/reminders')).results);
      await reportPendingReminders();
    }
  }

  /** Resolves with whether it succeeded. A failed fetch leaves the pending set as it is. */
  function syncReminders() {
    queuedSync ??= enqueueTask(fetchAndSchedule);
    return queuedSync;
  }

  /** Applies the response to an RSVP, without fetching the other reminders again. */
  function applyRsvp(tenantId, event) {
    return enqueueTask(async () => {
      const reminderId = getReminderId(tenantId, event.id);
      const pendingReminders = await reminderScheduler.listReminders();
      const otherReminders = pendingReminders.filter(({ id }) => id !== reminderId);
      await scheduleSources(listEventSources(tenantId, event), otherReminders);
      // At the limit, only the server's list tells which reminder enters or leaves the set.
      if (pendingReminders.length >= MAX_SCHEDULED_REMINDERS) await fetchAndSchedule();
      else await reportPendingReminders();
    });
  }

  /**
   * Schedules the pending reminders again, without a request. Android drops the alarms at a force
   * stop or when exact alarms are revoked, but still lists the reminders as pending.
   */
  function restoreAlarms() {
    return enqueueTask(async () => {
      for (const reminder of await reminderScheduler.listReminders()) {
        if (reminder.remindAt > Date.now()) await reminderScheduler.scheduleReminder(reminder);
      }
    });
  }

  return { syncReminders, applyRsvp, restoreAlarms };
}

/** Call this from the entry point: the system looks a task up before anything renders. */
export function registerReminderTasks({ syncReminders }, { backgroundTasks, crashReporter }) {
  return Promise.all([
    backgroundTasks.registerPeriodicTask('syncRemindersPeriodically', syncReminders),
    backgroundTasks.registerPushTask('syncRemindersOnPush', syncReminders),
  ]).catch(crashReporter.recordError);
}
