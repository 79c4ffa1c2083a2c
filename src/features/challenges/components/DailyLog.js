import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, ListRow, RowGroup, Section, Text } from '@/components/ui';
import { capitalizeText } from '@/lib/locale/text';
import { formatRelativeDay } from '@/lib/time/dates';

import { formatAmount } from '../amounts';
import { useDisableSyncMutation } from '../healthApi';

const COLLAPSED_ENTRY_COUNT = 7;

function EntryRow({ entry, challenge, now, onEdit }) {
  const { t } = useTranslation();
  const isEditable = challenge.permittedActions.includes('log');
  return (
    <ListRow
      title={capitalizeText(formatRelativeDay(entry.day, now))}
      subtitle={t(`challenges.log.source.${entry.source}`)}
      onPress={isEditable ? () => onEdit(entry) : undefined}
      trailing={
        <View className="flex-row items-center gap-2.5">
          <Text variant="rowTitle">{formatAmount(entry.value, challenge)}</Text>
          {isEditable && <Icon name="edit-2" size={16} color="textMuted" />}
        </View>
      }
    />
  );
}

export function DailyLog({ challenge, now, onEdit }) {
  const { t } = useTranslation();
  const disableSync = useDisableSyncMutation(challenge.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const { entries } = challenge.participation;
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <Section title={t('challenges.log.title')}>
      <RowGroup>
        {entries.length === 0 && (
          <ListRow
            icon="bar-chart-2"
            title={t('challenges.log.emptyTitle')}
            subtitle={t('challenges.log.emptyMessage')}
          />
        )}
        {visibleEntries.map((entry) => (
          <EntryRow key={entry.day} entry={entry} challenge={challenge} now={now} onEdit={onEdit} />
        ))}
        {visibleEntries.length < entries.length && (
          <Button
            label={t('challenges.log.showAll', { count: entries.length })}
            tone="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {challenge.permittedActions.includes('disable_sync') && (
        <Button
          label={t('challenges.sync.disable')}
          tone="muted"
          size="small"
          requiresConnection
          isPending={disableSync.isPending}
          onPress={() => disableSync.mutate()}
        />
      )}
    </Section>
  );
}
