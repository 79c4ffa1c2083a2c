import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateField, ListRow, RowGroup, Sheet, SwitchRow } from '@/components/ui';
import { formatTime } from '@/lib/time/dates';

import { useQuietHoursMutation } from '../api';

/** Returns '22:00' as a Date, on a day without a clock change. */
function parseTimeOfDay(text) {
  return new Date(2026, 0, 1, ...text.split(':').map(Number));
}

function QuietHoursForm({ quietHours, onSaved }) {
  const { t } = useTranslation();
  const mutation = useQuietHoursMutation();
  const [values, setValues] = useState(quietHours);
  const hasEqualTimes = values.startTime === values.endTime;

  function getFieldProps(name) {
    return {
      mode: 'time',
      label: t(`notifications.quietHours.${name}`),
      value: parseTimeOfDay(values[name]),
      onChange: (date) => setValues({ ...values, [name]: lightFormat(date, 'HH:mm') }),
    };
  }

  return (
    <>
      <DateField {...getFieldProps('startTime')} />
      <DateField
        {...getFieldProps('endTime')}
        error={hasEqualTimes ? t('notifications.quietHours.equalTimes') : undefined}
      />
      <Button
        requiresConnection
        label={t('notifications.quietHours.save')}
        isDisabled={hasEqualTimes}
        isPending={mutation.isPending}
        onPress={() => mutation.mutate(values, { onSuccess: onSaved })}
      />
    </>
  );
}

export function QuietHoursCard({ quietHours }) {
  const { t } = useTranslation();
  const { mutate: setQuietHours } = useQuietHoursMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="moon"
          iconTone={quietHours.isEnabled ? 'soft' : 'muted'}
          title={t('notifications.quietHours.title')}
          subtitle={t('notifications.quietHours.period', {
            start: formatTime(parseTimeOfDay(quietHours.startTime)),
            end: formatTime(parseTimeOfDay(quietHours.endTime)),
          })}
          isOn={quietHours.isEnabled}
          onChange={(isEnabled) => setQuietHours({ ...quietHours, isEnabled })}
        />
        {quietHours.isEnabled && (
          <ListRow
            icon="clock"
            title={t('notifications.quietHours.edit')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title={t('notifications.quietHours.title')}
        message={t('notifications.quietHours.message')}
        onClose={closeSheet}
      >
        <QuietHoursForm quietHours={quietHours} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
