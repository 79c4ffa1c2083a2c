import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/locale/text';
import { formatShortDay, formatTime, toDate } from '@/lib/time/dates';

import { getRemindAt } from './offsets';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_SCHEDULED_REMINDERS = 60;

/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {number} remindAt Epoch milliseconds.
 * @property {string} title
 * @property {string} body
 * @property {boolean} hasSite
 * @property {object} data What a tap on the notification receives.
 */

export function getReminderId(tenantId, eventId) {
  return `reminder.${tenantId}.${eventId}`;
}

function buildReminder({ eventId, title, startsAt, siteName, reminderOffsetMin }, membership) {
  const { id: membershipId, tenantId, tenant } = membership;
  // An absolute day and time stay true when the system delivers the notification late.
  const start = i18n.t('reminders.dayAtTime', {
    day: formatShortDay(startsAt),
    time: formatTime(startsAt),
  });
  return {
    id: getReminderId(tenantId, eventId),
    remindAt: getRemindAt(startsAt, reminderOffsetMin),
    title,
    body: joinDetails(tenant.name, start, siteName),
    hasSite: Boolean(siteName),
    data: { membershipId, tenantId, targetType: 'event', targetId: eventId, isReminder: true },
  };
}

/**
 * Returns the reminders that the phone may hold, earliest first. Overdue reminders of events that
 * have not started are included, because an inexact Android alarm can still be about to fire.
 *
 * @param {import('@/lib/api/schema').components['schemas']['ReminderResponse'][]} sources
 * @returns {Reminder[]}
 */
export function computeExpectedReminders(sources, memberships, now) {
  const reminders = memberships
    .flatMap((membership) =>
      sources
        .filter(
          (source) => source.tenantId === membership.tenantId && toDate(source.startsAt) > now,
        )
        .map((source) => buildReminder(source, membership)),
    )
    .sort((first, second) => first.remindAt - second.remindAt);
  const overdueCount = reminders.filter(({ remindAt }) => remindAt <= now).length;
  return reminders.slice(0, overdueCount + MAX_SCHEDULED_REMINDERS);
}
