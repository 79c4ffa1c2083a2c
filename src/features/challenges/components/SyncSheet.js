import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertCard } from '@/components/AlertCard';
import { Button, ListRow, RowGroup, Sheet } from '@/components/ui';

import { getMetricLabel, getMetricOptions, METRIC_ICONS } from '../amounts';
import { formatDayList, formatDayRange } from '../days';
import { planSync } from '../healthSync';
import { DisconnectButton } from './DisconnectButton';

function ManualDaysWarning({ manualDays, onReplace }) {
  const { t } = useTranslation();
  const count = manualDays.length;
  return (
    <AlertCard
      icon="edit-2"
      message={t('challenges.sync.skipped', { count, days: formatDayList(manualDays) })}
      action={{
        label: t('challenges.sync.replace', { count }),
        requiresConnection: true,
        onPress: onReplace,
      }}
    />
  );
}

/** States what a sync reads. `onConsent` receives the `{days, replacedDays}` that were shown. */
export function SyncSheet({ challenge, now, isOpen, onConsent, onClose }) {
  const { t } = useTranslation();
  const { days, manualDays } = planSync(challenge, now);
  const otherDays = days.filter((day) => !manualDays.includes(day));
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('challenges.sync.title', getMetricOptions(challenge))}
      message={t('challenges.sync.message')}
    >
      <RowGroup>
        <ListRow
          icon={METRIC_ICONS[challenge.metric]}
          iconTone="soft"
          title={getMetricLabel(challenge)}
          subtitle={t('challenges.sync.metricCaption')}
        />
        <ListRow
          icon="calendar"
          iconTone="soft"
          title={formatDayRange(days[0], days.at(-1))}
          subtitle={t('challenges.sync.datesCaption')}
        />
        <ListRow
          icon="eye"
          iconTone="soft"
          title={t('challenges.sync.audience')}
          subtitle={t('challenges.sync.audienceCaption')}
        />
      </RowGroup>
      {manualDays.length > 0 && (
        <ManualDaysWarning
          manualDays={manualDays}
          onReplace={() => onConsent({ days, replacedDays: manualDays })}
        />
      )}
      <View className="gap-2">
        <Button
          label={t('challenges.sync.allow')}
          requiresConnection
          onPress={() => onConsent({ days: otherDays, replacedDays: [] })}
        />
        <Button label={t('challenges.sync.decline')} tone="muted" onPress={onClose} />
        <DisconnectButton onDisconnected={onClose} />
      </View>
    </Sheet>
  );
}
