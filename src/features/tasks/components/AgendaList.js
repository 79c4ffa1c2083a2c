import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, QueryList } from '@/components/ui';
import { getLocaleSettings } from '@/lib/locale/locale';
import { formatShortDay } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { ScheduledRow } from './ScheduledRow';
import { TaskRow } from './TaskRow';
import { WaitlistLink } from './WaitlistLink';
import { AGENDA_DAY_COUNT, groupAgendaEntries } from '../grouping';

const DISTANT_TASKS_TOGGLE = { id: 'toggle' };

function listDistantItems(distantTasks, isExpanded) {
  if (distantTasks.length === 0) return [];
  return isExpanded ? [DISTANT_TASKS_TOGGLE, ...distantTasks] : [DISTANT_TASKS_TOGGLE];
}

/** `taskHandlers` are TaskRow's callbacks. They must be stable for rows to skip rendering. */
export function AgendaList({ ref, query, pinnedTaskIds, onAdd, ...taskHandlers }) {
  const { t } = useTranslation();
  const now = useNow();
  const { weekStartsOn } = getLocaleSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = query.data?.entries;
  const { today, thisWeek, later, distant } = useMemo(
    () => groupAgendaEntries(entries ?? [], now, { weekStartsOn, pinnedTaskIds }),
    [entries, now, weekStartsOn, pinnedTaskIds],
  );
  const sections = [
    { key: 'today', title: t('dates.today'), detail: formatShortDay(now), items: today },
    { key: 'thisWeek', title: t('tasks.thisWeek'), items: thisWeek },
    { key: 'later', title: t('tasks.later'), items: later },
    { key: 'distant', items: listDistantItems(distant, isExpanded) },
  ];

  function renderItem(item) {
    if (item.type === 'task') return <TaskRow entry={item} now={now} {...taskHandlers} />;
    if (item !== DISTANT_TASKS_TOGGLE) return <ScheduledRow entry={item} now={now} />;
    return (
      <ListRow
        icon="fast-forward"
        title={t('tasks.distant.title', { count: distant.length })}
        subtitle={t('tasks.distant.subtitle', { dayCount: AGENDA_DAY_COUNT })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    );
  }

  return (
    <QueryList
      ref={ref}
      query={query}
      sections={sections}
      renderItem={renderItem}
      header={<WaitlistLink eventCount={query.data?.waitlistedEventCount} />}
      errorTitle={t('tasks.loadFailed')}
      empty={{
        icon: 'check-circle',
        title: t('tasks.empty.title'),
        message: t('tasks.empty.message'),
        action: { label: t('tasks.empty.action'), onPress: onAdd },
      }}
    />
  );
}
