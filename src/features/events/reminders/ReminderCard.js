import { useTranslation } from 'react-i18next';

import { useRsvpMutation } from '@/lib/events/useRsvpMutation';
import { formatRelativeDay, formatTime } from '@/lib/time/dates';

import { OffsetPicker } from './OffsetPicker';
import { getRemindAt, listOffsetOptions } from './offsets';
import { PermissionWarning } from './PermissionWarning';

/** The reminder of a going or waitlisted member. Renders nothing once every offset has passed. */
export function ReminderCard({ event, now }) {
  const { t } = useTranslation();
  const rsvp = useRsvpMutation(event);
  const { status, reminderOffsetMin } = event.rsvp;
  const hasPassed = (offsetMin) => getRemindAt(event.startsAt, offsetMin) <= now;
  const options = listOffsetOptions().map((option) => ({
    ...option,
    isDisabled: hasPassed(option.value),
  }));
  if (options.every(({ isDisabled }) => isDisabled)) return null;

  function formatSubtitle() {
    if (reminderOffsetMin === null) return t('reminders.off');
    if (hasPassed(reminderOffsetMin)) return t('reminders.passed');
    const remindAt = getRemindAt(event.startsAt, reminderOffsetMin);
    return t('reminders.dayAtTime', {
      day: formatRelativeDay(remindAt, now),
      time: formatTime(remindAt),
      context: status,
    });
  }

  return (
    <>
      <OffsetPicker
        title={t('reminders.remindMe')}
        subtitle={formatSubtitle()}
        options={options}
        offsetMin={reminderOffsetMin}
        onChange={(offsetMin) => rsvp.mutate({ reminderOffsetMin: offsetMin })}
      />
      {reminderOffsetMin !== null && <PermissionWarning />}
    </>
  );
}
