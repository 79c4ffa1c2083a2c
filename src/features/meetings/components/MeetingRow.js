import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { DateTile } from '@/components/DateTile';
import { MeetingReplyButtons } from '@/components/meetings/MeetingReplyButtons';
import { Icon, Text, Touchable } from '@/components/ui';
import { capitalizeText } from '@/lib/locale/text';
import { formatPeriod } from '@/lib/time/periods';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { MeetingStatusPill } from './MeetingStatusPill';
import { getMeetingStatus } from '../status';

/** A meeting's card. One that awaits a reply offers Confirm and Decline in place. */
export const MeetingRow = memo(function MeetingRow({ meeting, now }) {
  const { id, title, startsAt, site } = meeting;
  const hasLargeText = useHasLargeText();
  return (
    <View className="rounded-card bg-surface">
      <Touchable
        onPress={() => router.navigate(`/meetings/${id}`)}
        className="flex-row items-center gap-3 p-4"
      >
        {!hasLargeText && <DateTile date={startsAt} className="self-start" />}
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textMuted">
            {capitalizeText(formatPeriod(meeting, now))}
          </Text>
          {site && (
            <Text variant="caption" color="textMuted">
              {site.name}
            </Text>
          )}
          <MeetingStatusPill meeting={meeting} now={now} />
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
      {getMeetingStatus(meeting, now) === 'pending' && (
        <View className="px-4 pb-4">
          {/* The key stops a recycled row from showing another meeting's pending reply. */}
          <MeetingReplyButtons key={id} meeting={meeting} size="small" />
        </View>
      )}
    </View>
  );
});
