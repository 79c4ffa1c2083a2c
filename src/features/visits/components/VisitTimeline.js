import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { formatRelativeDay, formatTime } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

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
