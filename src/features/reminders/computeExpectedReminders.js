import { i18n } from '@/i18n';
import { formatParticipants } from '@/lib/agenda/participants';
import { joinDetails } from '@/lib/locale/text';
import { getRemindAt } from '@/lib/reminders/offsets';
import { formatShortDay, formatTime, isAllDay, toDate } from '@/lib/time/dates';

/** @import { ReminderPlan } from '@/lib/reminders/api' */

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_SCHEDULED_REMINDERS = 60;

/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {number} remindAt Epoch milliseconds.
 * @property {string} title
 * @property {string} body
 * @property {('directions' | 'decline')[]} actions The notification's buttons.
 * @property {object} data What a tap on the notification receives.
 */

/**
 * The buttons act on the member's own RSVP, so a plan that holds anything else has none.
 *
 * @param {ReminderPlan} plan
 */
function listActions({ targetType, siteName, dependantNames, dutyTitles }) {
  if (targetType !== 'event' || dependantNames.length + dutyTitles.length > 0) return [];
  return siteName ? ['directions', 'decline'] : ['decline'];
}

/**
 * An absolute day and time stay true when the system delivers the notification late.
 *
 * @param {ReminderPlan} plan
 */
function formatStart({ targetType, startsAt, endsAt }) {
  const day = formatShortDay(startsAt);
  if (isAllDay(startsAt, endsAt)) return day;
  return i18n.t('reminders.dayAtTime', { day, time: formatTime(startsAt), context: targetType });
}

/** @param {ReminderPlan} plan */
function buildReminder(plan, { id: membershipId, tenantId, tenant }) {
  const { targetType, targetId, title, startsAt } = plan;
  const start = formatStart(plan);
  const dependants = plan.dependantNames.map((name) => ({ name }));
  const participantText = formatParticipants(plan.isOwn ? [null, ...dependants] : dependants);
  return {
    id: `reminder.${tenantId}.${targetId}`,
    remindAt: getRemindAt(startsAt, plan.reminderOffsetMin),
    title,
    body: joinDetails(participantText, ...plan.dutyTitles, tenant.name, start, plan.siteName),
    actions: listActions(plan),
    data: { membershipId, tenantId, targetType, targetId, isReminder: true },
  };
}

/**
 * Returns the reminders that the phone may hold, earliest first. Overdue reminders of plans that
 * have not started are included, because an inexact Android alarm can still be about to fire.
 *
 * @param {ReminderPlan[]} plans
 * @returns {Reminder[]}
 */
export function computeExpectedReminders(plans, memberships, now) {
  const remindedPlans = plans.filter(
    (plan) => plan.reminderOffsetMin !== null && !plan.isWaitlisted && toDate(plan.startsAt) > now,
  );
  const reminders = memberships
    .flatMap((membership) =>
      remindedPlans
        .filter((plan) => plan.tenantId === membership.tenantId)
        .map((plan) => buildReminder(plan, membership)),
    )
    .sort((first, second) => first.remindAt - second.remindAt);
  const overdueCount = reminders.filter(({ remindAt }) => remindAt <= now).length;
  return reminders.slice(0, overdueCount + MAX_SCHEDULED_REMINDERS);
}
