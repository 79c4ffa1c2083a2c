import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortDay } from '@/lib/time/dates';

import { formatSeriesRule } from '../formatting';
import { ActionRow } from './ActionRow';
import { SeriesSheet } from './SeriesSheet';

/** With `?action=series`, which LinkedAction clears, the sheet starts open. */
export function SeriesRow({ event, canReply, now }) {
  const { t } = useTranslation();
  const { action } = useLocalSearchParams();
  const [isOpen, setIsOpen] = useState(canReply && action === 'series');
  const [openCount, setOpenCount] = useState(isOpen ? 1 : 0);

  function openSheet() {
    setOpenCount(openCount + 1);
    setIsOpen(true);
  }

  return (
    <>
      <ActionRow
        icon="repeat"
        title={formatSeriesRule(event.series)}
        subtitle={t('events.until', { day: formatShortDay(event.series.endsOn) })}
        action={canReply && { label: t('events.series.open'), onPress: openSheet }}
      />
      {/* The sheet fetches once it is mounted, and a new key resets its selection. */}
      {openCount > 0 && (
        <SeriesSheet
          key={openCount}
          event={event}
          now={now}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
