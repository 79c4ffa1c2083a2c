import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TenantLogo } from '@/components/TenantLogo';
import { Icon, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { RowCaption } from './RowCaption';
import { SwipeToDelete } from './SwipeToDelete';
import { TaskCheckbox } from './TaskCheckbox';
import { formatReminderTime, formatTaskSource, formatTaskTime } from '../formatting';

const SEPARATOR = ' · ';

export const TaskRow = memo(function TaskRow({
  entry,
  membership,
  reminderOffsetMin,
  showsTenant,
  now,
  onToggle,
  onOpen,
  onDelete,
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const task = entry.detail;
  const reminderTime = formatReminderTime(task, reminderOffsetMin, now);
  const origin = joinDetails(
    !task.done && formatTaskSource(task),
    showsTenant && membership.tenant.name,
  );
  return (
    <SwipeToDelete onDelete={() => onDelete(task, membership)}>
      <View className="flex-row bg-surface">
        {/* The key stops a recycled row from animating between two tasks' states. */}
        <TaskCheckbox
          key={task.id}
          label={task.title}
          isChecked={task.done}
          onPress={() => onToggle(task, membership)}
        />
        <Touchable
          accessibilityHint={t(reminderTime ? 'tasks.editHintWithReminder' : 'tasks.editHint', {
            time: reminderTime,
          })}
          onPress={() => onOpen(entry, membership.id)}
          className="flex-1 flex-row items-center gap-3 py-3.5 pr-4"
        >
          <View className="flex-1 gap-0.5">
            <Text
              variant="rowTitle"
              color={task.done ? 'textMuted' : 'text'}
              className={task.done ? 'line-through' : 'no-underline'}
            >
              {task.title}
            </Text>
            <RowCaption entry={entry} now={now}>
              {formatTaskTime(entry, now)}
              {reminderTime !== null && (
                <>
                  {SEPARATOR}
                  <Icon isInline name="bell" size={13} color="textMuted" />
                  {`\u00A0${reminderTime}`}
                </>
              )}
              {origin !== '' && SEPARATOR + origin}
            </RowCaption>
            {Boolean(task.notes) && !task.done && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {task.notes}
              </Text>
            )}
          </View>
          {showsTenant && !isNarrow && <TenantLogo tenant={membership.tenant} size={28} />}
        </Touchable>
      </View>
    </SwipeToDelete>
  );
});
