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
import { i18n } from '@/i18n';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { hasFamily } from '@/lib/events/family';
import { formatAttendance, formatSavedRsvp, getLocationName } from '@/lib/events/formatting';
import { CLEAR_RSVP_REQUEST, getEventState } from '@/lib/events/rsvp';
import { useRsvpMutation } from '@/lib/events/useRsvpMutation';
import { joinDetails } from '@/lib/locale/text';
import { useMeetingReplyMutation } from '@/lib/meetings/mutations';
import { findTarget } from '@/lib/navigation/modules';
import { showToast } from '@/lib/ui/toast';

import { formatEntryStart } from '../formatting';

const COVER_STYLE = { width: 56, height: 56, borderRadius: 16 };

function showUndoToast(message, onPress) {
  showToast(message, { icon: 'check', action: { label: i18n.t('common.undo'), onPress } });
}

function ReplyCardFrame({ entry, caption, clashes, now, children }) {
  const { type, id, title, detail } = entry;
  return (
    <Card className="grow justify-between gap-3">
      <Touchable
        onPress={() => router.navigate(findTarget(type).getPath(id))}
        className="flex-row items-start gap-3"
      >
        {detail.coverImage ? (
          <CoverImage image={detail.coverImage} style={COVER_STYLE} />
        ) : (
          <DateTile date={getEventPeriod(detail).startsAt} />
        )}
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
  const undo = useRsvpMutation(event);

  function offerUndo(savedEvent) {
    showUndoToast(formatSavedRsvp(savedEvent), () => undo.mutate(CLEAR_RSVP_REQUEST));
  }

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
  const undo = useMeetingReplyMutation(entry.id);

  function offerUndo({ title, responseStatus }) {
    const message = t(`home.replies.meetingSaved.${responseStatus}`, { title });
    showUndoToast(message, () => undo.mutate('pending'));
  }

  return (
    <ReplyCardFrame entry={entry} caption={t('tasks.types.meeting')} {...frameProps}>
      <MeetingReplyButtons meeting={entry.detail} size="small" onSaved={offerUndo} />
    </ReplyCardFrame>
  );
}
