import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, QueryList } from '@/components/ui';
import { getLocaleSettings } from '@/lib/locale/locale';
import { capitalizeText } from '@/lib/locale/text';
import { formatShortDay } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { AgendaBanners } from './AgendaBanners';
import { EntryRow } from './EntryRow';
import { TaskRow } from './TaskRow';
import { listAgendaItems } from '../agendaItems';
import { AGENDA_DAY_COUNT, groupAgendaItems } from '../grouping';

const DISTANT_TASKS_TOGGLE = { entry: { id: 'toggle' } };

function getItemKey({ entry }) {
  return entry.id;
}

function listDistantItems(distantItems, isExpanded) {
  if (distantItems.length === 0) return [];
  return isExpanded ? [DISTANT_TASKS_TOGGLE, ...distantItems] : [DISTANT_TASKS_TOGGLE];
}

/**
 * `query`, `agendas` and `plans` come from useAgendas. `onOpen` and `taskHandlers` must be stable
 * for task rows to skip rendering.
 */
export function AgendaList({
  ref,
  query,
  agendas,
  plans,
  showsAll,
  pinnedTaskIds,
  onAdd,
  onOpen,
  ...taskHandlers
}) {
  const { t } = useTranslation();
  const now = useNow();
  const { weekStartsOn } = getLocaleSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const { today, thisWeek, later, distant } = useMemo(
    () => groupAgendaItems(listAgendaItems(query.data ?? []), now, { weekStartsOn, pinnedTaskIds }),
    [query.data, now, weekStartsOn, pinnedTaskIds],
  );
  const sections = [
    {
      key: 'today',
      title: t('dates.today'),
      detail: capitalizeText(formatShortDay(now)),
      items: today,
    },
    { key: 'thisWeek', title: t('tasks.thisWeek'), items: thisWeek },
    { key: 'later', title: t('tasks.later'), items: later },
    { key: 'distant', items: listDistantItems(distant, isExpanded) },
  ];

  function renderItem(item) {
    const rowProps = { showsTenant: showsAll, now, onOpen };
    if (item.entry.type === 'task') {
      return (
        <TaskRow
          entry={item.entry}
          membership={item.membership}
          reminderOffsetMin={item.reminderOffsetMin}
          {...rowProps}
          {...taskHandlers}
        />
      );
    }
    if (item !== DISTANT_TASKS_TOGGLE) return <EntryRow item={item} plans={plans} {...rowProps} />;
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
      getItemKey={getItemKey}
      header={query.data && <AgendaBanners agendas={agendas} />}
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
