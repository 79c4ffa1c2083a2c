import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { formatTime } from '@/lib/time/dates';

import { VisitStatusPill } from './VisitStatusPill';

export const VisitRow = memo(function VisitRow({ visit }) {
  const { t } = useTranslation();
  const time = visit.arrivedAt ?? visit.expectedAt;
  return (
    <ListRow
      title={visit.visitorName}
      subtitle={joinDetails(time ? formatTime(time) : t('visits.anyTime'), visit.company)}
      leading={<Avatar name={visit.visitorName} isHighlighted={visit.status === 'arrived'} />}
      status={visit.status !== 'expected' && <VisitStatusPill visit={visit} />}
      onPress={() => router.navigate(`/visits/${visit.id}`)}
    />
  );
});
