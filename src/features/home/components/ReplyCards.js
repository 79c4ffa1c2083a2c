import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import { CoverImage } from '@/components/CoverImage';
import { DateTile } from '@/components/DateTile';
import { FamilyReplies } from '@/components/events/FamilyReplies';
import { RsvpActions } from '@/components/events/RsvpActions';
import { MeetingReplyButtons } from '@/components/meetings/MeetingReplyButtons';
import { Card, Text, Touchable } from '@/components/ui';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { hasFamily } from '@/lib/events/family';
import { formatAttendance, getLocationName } from '@/lib/events/formatting';
import { getEventState } from '@/lib/events/rsvp';
import { useRsvpUndo } from '@/lib/events/useRsvpUndo';
import { joinDetails } from '@/lib/locale/text';
import { useMeetingReplyUndo } from '@/lib/meetings/mutations';
import { findTarget } from '@/lib/navigation/modules';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { formatEntryStart } from '../formatting';

const COVER_STYLE = { width: 56, height: 56, borderRadius: 16 };

function Thumbnail({ detail }) {
  if (detail.coverImage) return <CoverImage image={detail.coverImage} style={COVER_STYLE} />;
  return <DateTile date={getEventPeriod(detail).startsAt} />;
}

function ReplyCardFrame({ entry, caption, clashes, now, children }) {
  const { type, id, title, detail } = entry;
  const hasLargeText = useHasLargeText();
  return (
    <Card className="grow justify-between gap-3">
      <Touchable
        onPress={() => router.navigate(findTarget(type).getPath(id))}
        className="flex-row items-start gap-3"
      >
        {!hasLargeText && <Thumbnail detail={detail} />}
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {joinDetails(formatEntryStart(entry, now), getLocationName(detail))}
          </Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          <ClashWarning clashes={clashes} />
        </View>
      </Touchable>
      {children}
    </Card>
  );
}

export function EventReplyCard({ entry, clashes, now }) {
  const event = entry.detail;
  const offerUndo = useRsvpUndo(event);

  return (
    <ReplyCardFrame
      entry={entry}
      caption={formatAttendance(event)}
      clashes={hasFamily(event) ? [] : clashes}
      now={now}
    >
      {hasFamily(event) ? (
        <FamilyReplies event={event} state={getEventState(event, now)} clashes={clashes} />
      ) : (
        <RsvpActions event={event} size="small" onSaved={offerUndo} />
      )}
    </ReplyCardFrame>
  );
}

export function MeetingReplyCard({ entry, ...frameProps }) {
  const { t } = useTranslation();
  const offerUndo = useMeetingReplyUndo(entry.id);

  return (
    <ReplyCardFrame entry={entry} caption={t('tasks.types.meeting')} {...frameProps}>
      <MeetingReplyButtons meeting={entry.detail} size="small" onSaved={offerUndo} />
    </ReplyCardFrame>
  );
}
