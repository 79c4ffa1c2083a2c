import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, IconLabel, StatusPill, Text, Touchable } from '@/components/ui';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/locale/text';
import { findTarget } from '@/lib/navigation/modules';
import { getEntryTime } from '@/lib/queries/agenda';
import { formatRelativeDay, formatTime, isAllDay } from '@/lib/time/dates';

function formatEntryTime(entry, now) {
  const time = getEntryTime(entry);
  if (time <= now) return i18n.t('home.inProgress');
  const timeText = isAllDay(time, entry.endsAt) ? i18n.t('dates.allDay') : formatTime(time);
  return joinDetails(formatRelativeDay(time, now), !entry.detail.dueOn && timeText);
}

export function NextUpCard({ entry, now }) {
  const { t } = useTranslation();
  const { icon, getPath } = findTarget(entry.type);
  const { site, rsvp } = entry.detail;
  return (
    <Touchable
      onPress={() => router.navigate(getPath(entry.id))}
      className="gap-1.5 rounded-lead bg-primary-soft p-[18px]"
    >
      <View className="flex-row items-center gap-2 pb-1">
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <StatusPill label={t('home.nextUp')} tone="surface" />
          <Text variant="caption" weight="semibold" color="textMuted">
            {formatEntryTime(entry, now)}
          </Text>
        </View>
        <IconCircle icon="arrow-up-right" tone="inverse" />
      </View>
      <Text variant="title" numberOfLines={3}>
        {entry.title}
      </Text>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {site ? (
          <IconLabel icon="map-pin" label={site.name} />
        ) : (
          <IconLabel icon={icon} label={t(`tasks.types.${entry.type}`)} />
        )}
        {Boolean(rsvp?.reminderOffsetMin) && (
          <IconLabel icon="bell" label={t(`home.reminderOffsets.${rsvp.reminderOffsetMin}`)} />
        )}
      </View>
    </Touchable>
  );
}
