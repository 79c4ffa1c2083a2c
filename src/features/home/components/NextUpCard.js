import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, IconLabel, StatusPill, Text, Touchable } from '@/components/ui';
import { formatRelativeDay, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

export function NextUpCard({ event, now }) {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => router.push(`/events/${event.id}`)}
      className="gap-1.5 rounded-lead bg-primary-soft p-[18px]"
    >
      <View className="flex-row items-center gap-2 pb-1">
        <StatusPill label={t('home.nextUp')} tone="surface" />
        <Text variant="caption" weight="semibold" color="textMuted" className="flex-1">
          {joinDetails(formatRelativeDay(event.startsAt, now), formatTime(event.startsAt))}
        </Text>
        <IconCircle icon="arrow-up-right" tone="inverse" />
      </View>
      <Text variant="title">{event.title}</Text>
      {event.site && <IconLabel icon="map-pin" label={event.site.name} />}
    </Touchable>
  );
}
