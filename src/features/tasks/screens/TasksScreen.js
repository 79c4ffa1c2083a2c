import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, ScreenHeader } from '@/components/ui';
import { useTabScrollRef } from '@/lib/navigation/useTabScrollRef';

import { useAgendaQuery } from '../api';
import { AgendaList } from '../components/AgendaList';
import { EditTaskSheet } from '../components/EditTaskSheet';
import { NewTaskSheet } from '../components/NewTaskSheet';
import { AGENDA_DAY_COUNT } from '../grouping';
import { useSelectedTask } from '../useSelectedTask';
import { useTaskActions } from '../useTaskActions';

export function TasksScreen() {
  const { t } = useTranslation();
  const listRef = useTabScrollRef();
  const query = useAgendaQuery();
  const { toggleTask, deleteTask, pinnedTaskIds } = useTaskActions(listRef);
  const [selectedTask, selectTask] = useSelectedTask(query);
  const [isAdding, setIsAdding] = useState(false);
  const openNewTask = () => setIsAdding(true);
  const header = (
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
  );

  return (
    <Screen isTab query={query} header={header}>
      <AgendaList
        ref={listRef}
        query={query}
        pinnedTaskIds={pinnedTaskIds}
        onAdd={openNewTask}
        onOpen={selectTask}
        onToggle={toggleTask}
        onDelete={deleteTask}
      />
      <NewTaskSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
      <EditTaskSheet
        task={selectedTask}
        onClose={() => selectTask(undefined)}
        onDelete={deleteTask}
      />
    </Screen>
  );
}
