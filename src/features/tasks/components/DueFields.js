import { addDays } from 'date-fns/addDays';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, DateField, Field } from '@/components/ui';
import { toDate, toDayKey } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

const SHORTCUTS = [
  { labelKey: 'dates.today', dayOffset: 0 },
  { labelKey: 'dates.tomorrow', dayOffset: 1 },
  { labelKey: 'tasks.form.nextWeek', dayOffset: 7 },
];

/** Edits the form's `day` and `time`. */
export function DueFields({ control }) {
  const { t } = useTranslation();
  const now = useNow();
  const { value: day, onChange: setDay } = useController({ control, name: 'day' }).field;
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;
  const options = SHORTCUTS.map(({ labelKey, dayOffset }) => ({
    label: t(labelKey),
    value: toDayKey(addDays(now, dayOffset)),
  }));
  return (
    <>
      <Field label={t('tasks.form.due')}>
        <ChipGroup label={t('tasks.form.due')} options={options} value={day} onChange={setDay} />
      </Field>
      <DateField
        isOptional
        label={t('tasks.form.date')}
        placeholder={t('tasks.noDate')}
        value={day && toDate(day)}
        onChange={(date) => setDay(date && toDayKey(date))}
      />
      {day !== null && (
        <DateField
          isOptional
          mode="time"
          label={t('tasks.form.time')}
          placeholder={t('tasks.form.anyTime')}
          value={time}
          onChange={setTime}
        />
      )}
    </>
  );
}
