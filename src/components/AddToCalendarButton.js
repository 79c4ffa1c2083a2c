import { addHours } from 'date-fns/addHours';
import { useTranslation } from 'react-i18next';

import { toDate } from '@/lib/time/dates';
import { showFailureToast, showToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { IconButton } from './ui';

const DEFAULT_DURATION_HOURS = 1;

/** Opens the phone's calendar form, filled in. `endsAt`, `site` and `notes` are optional. */
export function AddToCalendarButton({ title, startsAt, endsAt, site, notes }) {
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
    deviceCalendar
      .addEntry({
        title,
        startDate,
        endDate: endsAt ? toDate(endsAt) : addHours(startDate, DEFAULT_DURATION_HOURS),
        location: site ? `${site.name}, ${site.address}` : '',
        notes: notes ?? '',
      })
      .then(showResult, () => showFailureToast(t('events.calendar.failed')));
  }

  return <IconButton icon="calendar" label={t('events.calendar.add')} onPress={addEntry} />;
}
