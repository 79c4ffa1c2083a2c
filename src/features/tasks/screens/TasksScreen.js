import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { selectAgendaMemberships } from '@/lib/agenda/useCachedAgendas';
import { useTabScrollRef } from '@/lib/navigation/useTabScrollRef';
import { useSessionState } from '@/lib/session/hooks';

import { AgendaList } from '../components/AgendaList';
import { EditTaskSheet } from '../components/EditTaskSheet';
import { NewTaskSheet } from '../components/NewTaskSheet';
import { AGENDA_DAY_COUNT } from '../grouping';
import { useAgendas } from '../useAgendas';
import { useOpenEntry } from '../useOpenEntry';
import { useSelectedTask } from '../useSelectedTask';
import { useTaskActions } from '../useTaskActions';

const SCOPES = ['current', 'all'];

function ScopeChips({ showsAll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipRow
      label={t('tasks.scope.label')}
      options={SCOPES.map((value) => ({ value, label: t(`tasks.scope.${value}`) }))}
      value={showsAll ? 'all' : 'current'}
      onChange={(scope) => navigation.setParams({ scope })}
    />
  );
}

export function TasksScreen() {
  const { t } = useTranslation();
  const listRef = useTabScrollRef();
  const { scope } = useLocalSearchParams();
  const hasSeveral = useSessionState((state) => selectAgendaMemberships(state).length > 1);
  const showsAll = hasSeveral && scope === 'all';
  const { agendas, query, plans } = useAgendas(showsAll);
  const { toggleTask, deleteTask, pinnedTaskIds } = useTaskActions(listRef);
  const [selectedTask, selectTask] = useSelectedTask(query);
  const openEntry = useOpenEntry(selectTask);
  const [isAdding, setIsAdding] = useState(false);
  const openNewTask = () => setIsAdding(true);
  const header = (
    <>
      <ScreenHeader
        hasBack={false}
        eyebrow={t('tasks.eyebrow', { dayCount: AGENDA_DAY_COUNT })}
        title={t('modules.tasks')}
      >
        <IconButton
          icon="plus"
          tone="primary"
          label={t('tasks.form.newTitle')}
          onPress={openNewTask}
        />
      </ScreenHeader>
      {hasSeveral && <ScopeChips showsAll={showsAll} />}
    </>
  );

  return (
    <Screen isTab query={query} header={header}>
      <AgendaList
        ref={listRef}
        query={query}
        agendas={agendas}
        plans={plans}
        showsAll={showsAll}
        pinnedTaskIds={pinnedTaskIds}
        onAdd={openNewTask}
        onOpen={openEntry}
        onToggle={toggleTask}
        onDelete={deleteTask}
      />
      <NewTaskSheet isOpen={isAdding} showsTenant={showsAll} onClose={() => setIsAdding(false)} />
      <EditTaskSheet
        task={selectedTask}
        onClose={() => selectTask(undefined)}
        onDelete={deleteTask}
      />
    </Screen>
  );
}
