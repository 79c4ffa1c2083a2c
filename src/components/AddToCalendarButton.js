import { addHours } from 'date-fns/addHours';
import { subSeconds } from 'date-fns/subSeconds';
import { useTranslation } from 'react-i18next';

import { toDate } from '@/lib/time/dates';
import { showFailureToast, showToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { IconButton } from './ui';

const DEFAULT_DURATION_HOURS = 1;

/** Opens the phone's calendar form, filled in. Only `title` and `startsAt` are required. */
export function AddToCalendarButton({
  title,
  startsAt,
  endsAt,
  isAllDay = false,
  site,
  address = '',
  notes,
}) {
  const { t } = useTranslation();
  const { deviceCalendar, linkOpener } = useServices();

  function showResult(result) {
    if (result === 'saved') showToast(t('events.calendar.saved'), { icon: 'check' });
    if (result === 'denied') {
      const action = { label: t('events.openSettings'), onPress: () => linkOpener.openSettings() };
      showFailureToast(t('events.calendar.denied'), { action });
    }
  }

  function addEntry() {
    const startDate = toDate(startsAt);
    const endDate = endsAt ? toDate(endsAt) : addHours(startDate, DEFAULT_DURATION_HOURS);
    deviceCalendar
      .addEntry({
        title,
        startDate,
        // The calendar's form includes the day of `endDate` in an all-day entry.
        endDate: isAllDay ? subSeconds(endDate, 1) : endDate,
        allDay: isAllDay,
        location: site ? `${site.name}, ${site.address}` : address,
        notes: notes ?? '',
      })
      .then(showResult, () => showFailureToast(t('events.calendar.failed')));
  }

  return <IconButton icon="calendar" label={t('events.calendar.add')} onPress={addEntry} />;
}
