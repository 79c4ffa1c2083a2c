import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack, IconCircle, IconLabel, StatusPill, Text, Touchable } from '@/components/ui';
import { formatParticipants, listClaimedDuties, listParticipants } from '@/lib/agenda/participants';
import { getLocationName } from '@/lib/events/formatting';
import { findTarget } from '@/lib/navigation/modules';
import { getEntryTime } from '@/lib/queries/agenda';
import { useReminderPlan } from '@/lib/reminders/api';
import { useMembership } from '@/lib/session/hooks';

import { formatEntryStart } from '../formatting';

export function NextUpCard({ entry, now }) {
  const { t } = useTranslation();
  const { icon, getPath } = findTarget(entry.type);
  const { membershipId } = useMembership();
  const reminderOffsetMin = useReminderPlan(entry.id)?.reminderOffsetMin;
  const { faces } = entry.detail;
  const locationName = getLocationName(entry.detail);
  const claimedDuties = listClaimedDuties(entry.detail);
  const participantsLabel = formatParticipants(listParticipants(entry, membershipId));
  return (
    <Touchable
      onPress={() => router.navigate(getPath(entry.id))}
      className="gap-1 rounded-lead bg-primary-soft px-[18px] py-4"
    >
      <View className="flex-row items-start gap-2 pb-1">
        <View className="min-h-[30px] flex-1 flex-row flex-wrap content-center items-center gap-2">
          <StatusPill label={t('home.nextUp')} tone="surface" />
          <Text variant="caption" weight="semibold" color="textMuted">
            {getEntryTime(entry) <= now ? t('home.inProgress') : formatEntryStart(entry, now)}
          </Text>
        </View>
        {faces?.length > 0 ? (
          <AvatarStack people={faces} ringColor="primarySoft" />
        ) : (
          <IconCircle icon="arrow-up-right" tone="inverse" size={30} />
        )}
      </View>
      <Text variant="heading" numberOfLines={3}>
        {entry.title}
      </Text>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {participantsLabel !== '' && <IconLabel icon="users" label={participantsLabel} />}
        {locationName ? (
          <IconLabel icon="map-pin" label={locationName} />
        ) : (
          <IconLabel icon={icon} label={t(`tasks.types.${entry.type}`)} />
        )}
        {Boolean(reminderOffsetMin) && (
          <IconLabel icon="bell" label={t(`home.reminderOffsets.${reminderOffsetMin}`)} />
        )}
        {claimedDuties.map(({ id, title }) => (
          <IconLabel key={id} icon="life-buoy" label={title} />
        ))}
      </View>
    </Touchable>
  );
}
