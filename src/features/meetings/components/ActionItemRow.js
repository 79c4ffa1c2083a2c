import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, StatusPill, Text } from '@/components/ui';
import { i18n } from '@/i18n';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { useMembership } from '@/lib/session/hooks';

import { useAddToTasksMutation } from '../api';

function formatAssignee({ assigneeId, assigneeName }, membershipId) {
  if (assigneeId === null) return i18n.t('meetings.assignee.anyone');
  if (assigneeId === membershipId) return i18n.t('meetings.assignee.self');
  if (!assigneeName) return i18n.t('meetings.assignee.unnamed');
  return i18n.t('meetings.assignee.other', { name: assigneeName });
}

function TaskControl({ meeting, item }) {
  const { t } = useTranslation();
  const addition = useAddToTasksMutation(meeting.id, item.id);
  if (item.isInTasks) {
    const label = t(item.isDone ? 'meetings.done' : 'meetings.inTasks');
    return <StatusPill label={label} icon="check" tone="success" />;
  }
  if (meeting.isCancelled || meeting.isInvited === false) return null;
  return (
    <Button
      requiresConnection
      label={t('meetings.addToTasks')}
      accessibilityLabel={`${t('meetings.addToTasks')}: ${item.text}`}
      icon="plus"
      tone="soft"
      size="small"
      onPress={() => addition.mutate()}
    />
  );
}

export function ActionItemRow({ meeting, item }) {
  const { tenant, membershipId } = useMembership();
  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center gap-2 px-4 py-3">
      <View className="grow basis-36 gap-0.5">
        <Text variant="rowTitle">{item.text}</Text>
        <Text variant="caption" color="textMuted">
          {formatAssignee(item, membershipId)}
        </Text>
      </View>
      {isModuleEnabled(tenant, 'tasks') && <TaskControl meeting={meeting} item={item} />}
    </View>
  );
}
