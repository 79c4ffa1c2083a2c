import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { isEntryOverdue } from '@/lib/queries/agenda';

import { SwipeToDelete } from './SwipeToDelete';
import { TaskCheckbox } from './TaskCheckbox';
import { formatTaskDetails } from '../formatting';

export const TaskRow = memo(function TaskRow({ entry, now, onToggle, onOpen, onDelete }) {
  const { t } = useTranslation();
  const task = entry.detail;
  return (
    <SwipeToDelete onDelete={() => onDelete(task)}>
      <View className="flex-row bg-surface">
        {/* The key stops a recycled row from animating between two tasks' states. */}
        <TaskCheckbox
          key={task.id}
          label={task.title}
          isChecked={task.done}
          onPress={() => onToggle(task)}
        />
        <Touchable
          accessibilityHint={t('tasks.editHint')}
          onPress={() => onOpen(task.id)}
          className="flex-1 justify-center gap-0.5 py-3.5 pr-4"
        >
          <Text
            variant="rowTitle"
            color={task.done ? 'textMuted' : 'text'}
            className={task.done ? 'line-through' : 'no-underline'}
          >
            {task.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {isEntryOverdue(entry, now) && (
              <Text variant="caption" weight="bold" color="danger">
                {t('tasks.overduePrefix')}
              </Text>
            )}
            {formatTaskDetails(entry, now)}
          </Text>
        </Touchable>
      </View>
    </SwipeToDelete>
  );
});
