import { useTranslation } from 'react-i18next';

import { getRemindAt, listOffsetOptions } from '@/lib/reminders/offsets';
import { formatRelativeDay, formatTime } from '@/lib/time/dates';

import { OffsetPicker } from './OffsetPicker';
import { PermissionWarning } from './PermissionWarning';

/** The reminder of anything that has a start. Renders nothing once every offset has passed. */
export function ReminderControl({ startsAt, offsetMin, isWaitlisted = false, now, onChange }) {
  const { t } = useTranslation();
  const hasPassed = (value) => getRemindAt(startsAt, value) <= now;
  const options = listOffsetOptions().map((option) => ({
    ...option,
    isDisabled: hasPassed(option.value),
  }));
  if (options.every(({ isDisabled }) => isDisabled)) return null;

  function formatSubtitle() {
    if (offsetMin === null) return t('reminders.off');
    if (hasPassed(offsetMin)) return t('reminders.passed');
    const remindAt = getRemindAt(startsAt, offsetMin);
    return t('reminders.dayAtTime', {
      day: formatRelativeDay(remindAt, now),
      time: formatTime(remindAt),
      context: isWaitlisted ? 'waitlisted' : undefined,
    });
  }

  return (
    <>
      <OffsetPicker
        title={t('reminders.remindMe')}
        subtitle={formatSubtitle()}
        options={options}
        offsetMin={offsetMin}
        onChange={onChange}
      />
      {offsetMin !== null && <PermissionWarning />}
    </>
  );
}
