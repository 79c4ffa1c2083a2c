import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { formatRelativeDay, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useNow } from '@/lib/useNow';

export function VisitTimeline({ visit }) {
  const { t } = useTranslation();
  const now = useNow();
  const isClosed = visit.status === 'left';
  const steps = [
    { status: 'expected', icon: 'calendar', time: visit.expectedAt, fallbackKey: 'noTime' },
    {
      status: 'arrived',
      icon: 'log-in',
      time: visit.arrivedAt,
      fallbackKey: isClosed ? 'noArrival' : 'awaitingArrival',
    },
    {
      status: 'left',
      icon: 'log-out',
      time: visit.leftAt,
      fallbackKey: isClosed ? 'closed' : 'awaitingDeparture',
    },
  ];
  return (
    <RowGroup>
      {steps.map(({ status, icon, time, fallbackKey }) => (
        <ListRow
          key={status}
          icon={icon}
          iconTone={time ? 'soft' : 'inactive'}
          title={t(`visits.timeline.${status}`)}
          subtitle={
            time
              ? joinDetails(formatRelativeDay(time, now), formatTime(time))
              : t(`visits.timeline.${fallbackKey}`)
          }
        />
      ))}
    </RowGroup>
  );
}
