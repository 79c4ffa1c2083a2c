import { hashKey } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { listClaimedDuties } from '@/lib/agenda/participants';
import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';
import { getLocationName } from '@/lib/events/formatting';
import { hasActiveRsvp } from '@/lib/events/rsvp';
import { REMINDER_PLANS_KEY } from '@/lib/queries/queryKeys';

import { computeExpectedReminders } from './computeExpectedReminders';
import { reconcileReminders } from './reconcileReminders';

/** @import { ReminderPlan } from '@/lib/reminders/api' */

/**
 * Returns what GET /me/reminders lists for an `event` with no dependants and no claimed duty.
 *
 * @returns {ReminderPlan[]} One plan or none.
 */
function listRsvpPlans(tenantId, event) {
  if (!hasActiveRsvp(event)) return [];
  const { id, title, startsAt, endsAt, rsvp } = event;
  const plan = {
    tenantId,
    targetType: 'event',
    targetId: id,
    eventId: id,
    title,
    startsAt,
    endsAt,
    siteName: getLocationName(event) || null,
    reminderOffsetMin: rsvp.reminderOffsetMin,
    isWaitlisted: rsvp.status === 'waitlisted',
    isOwn: true,
    dependantNames: [],
    dutyTitles: [],
  };
  return [plan];
}

/** Equal for two lists with the same items in any order, less those whose `timeField` has passed. */
function hashUpcomingItems(items, timeField) {
  const upcomingItems = items.filter((item) => Date.parse(item[timeField]) > Date.now());
  return upcomingItems.map(hashKey).sort().join();
}

/**
 * Keeps `dataUpdatedAt` at the time when the upcoming plans last changed.
 *
 * @param {import('@/lib/queries/createQueryCaches').MembershipCache} cache
 * @param {ReminderPlan[]} plans
 */
async function cachePlans({ queryClient, restoration }, plans) {
  await restoration;
  const { data: cachedPlans, dataUpdatedAt } = queryClient.getQueryState(REMINDER_PLANS_KEY) ?? {};
  const isUnchanged =
    cachedPlans &&
    hashUpcomingItems(cachedPlans, 'startsAt') === hashUpcomingItems(plans, 'startsAt');
  const updatedAt = isUnchanged ? dataUpdatedAt : Date.now();
  queryClient.setQueryData(REMINDER_PLANS_KEY, plans, { updatedAt });
}

/** @param {import('@/lib/session/hooks').Session} session */
export function createReminderSync(session, { reminderScheduler, pushGateway, crashReporter }) {
  let queue = Promise.resolve();
  let queuedSync = null;
  let labelLanguage = null;
  /** @type {ReminderPlan[] | null} The plans of all organisations. Null until they are fetched. */
  let currentPlans = null;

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

  async function schedulePlans(plans) {
    const { language } = i18n;
    if (labelLanguage !== language) {
      await reminderScheduler.configureLabels({
        channel: i18n.t('reminders.labels.channel'),
        directions: i18n.t('reminders.labels.directions'),
        decline: i18n.t('reminders.labels.decline'),
      });
      labelLanguage = language;
    }
    // Without permission the phone shows nothing, so it must not report anything as scheduled.
    const isPermitted = (await pushGateway.getPermissionStatus()) === 'granted';
    const now = Date.now();
    const reminders = computeExpectedReminders(plans, session.listMemberships(), now);
    await reconcileReminders(reminderScheduler, isPermitted ? reminders : [], now);
  }

  async function reportPendingReminders() {
    const reminders = (await reminderScheduler.listReminders()).map(({ data, remindAt }) => ({
      targetId: data.targetId,
      remindAt: new Date(remindAt).toISOString(),
    }));
    await session.deviceReports.sendReport({
      name: 'scheduledReminders',
      value: reminders,
      isEmpty: reminders.length === 0,
      sendRequest: () => session.accountApi.put('/me/scheduled-reminders', { body: { reminders } }),
      getFingerprint: (value) => hashUpcomingItems(value, 'remindAt'),
    });
  }

  /** Hands `plans` to the screens and the scheduler, and reports what the scheduler holds. */
  async function applyPlans(plans) {
    currentPlans = plans;
    for (const { id, tenantId } of session.listMemberships()) {
      const tenantPlans = plans.filter((plan) => plan.tenantId === tenantId);
      await cachePlans(session.queryCaches.getCache(id), tenantPlans);
    }
    await schedulePlans(plans);
    await reportPendingReminders();
  }

  async function fetchAndSchedule() {
    queuedSync = null;
    // A background task starts the app without rendering it.
    await session.restoreSession();
    const { isSignedIn, account } = session.store.getState();
    if (!isSignedIn) {
      currentPlans = null;
      await schedulePlans([]);
    } else if (account) {
      const params = { query: { allPlans: true } };
      await applyPlans((await session.accountApi.get('/me/reminders', { params })).results);
    }
  }

  /** Resolves with whether it succeeded. A failed fetch leaves the pending set as it is. */
  function syncReminders() {
    queuedSync ??= enqueueTask(fetchAndSchedule);
    return queuedSync;
  }

  /**
   * Applies a change that the server has confirmed, without fetching the other plans again.
   *
   * @param {(plans: ReminderPlan[]) => ReminderPlan[]} changePlans
   */
  function updatePlans(changePlans) {
    return enqueueTask(() =>
      currentPlans ? applyPlans(changePlans(currentPlans)) : fetchAndSchedule(),
    );
  }

  /** Applies the response to an RSVP. Only the server combines a family's replies and duties. */
  function applyRsvp(tenantId, event) {
    if (event.family?.length > 0 || listClaimedDuties(event).length > 0) return syncReminders();
    return updatePlans((plans) => [
      ...plans.filter(({ targetId }) => targetId !== event.id),
      ...listRsvpPlans(tenantId, event),
    ]);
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

  return { syncReminders, updatePlans, applyRsvp, restoreAlarms, waitUntilIdle: () => queue };
}

/** Call this from the entry point: the system looks a task up before anything renders. */
export function registerReminderTasks({ syncReminders }, { backgroundTasks, crashReporter }) {
  return Promise.all([
    backgroundTasks.registerPeriodicTask('syncRemindersPeriodically', syncReminders),
    backgroundTasks.registerPushTask('syncRemindersOnPush', syncReminders),
  ]).catch(crashReporter.recordError);
}
