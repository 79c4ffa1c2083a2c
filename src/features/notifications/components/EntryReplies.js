import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventPill } from '@/components/events/EventPill';
import { FamilyReplies } from '@/components/events/FamilyReplies';
import { RsvpActions } from '@/components/events/RsvpActions';
import { STATE_APPEARANCE } from '@/components/events/stateAppearance';
import { MeetingReplyButtons } from '@/components/meetings/MeetingReplyButtons';
import { StatusPill } from '@/components/ui';
import { hasFamily, splitByMember } from '@/lib/events/family';
import { getEventState, isAwaitingAnswer, isRsvpOpen } from '@/lib/events/rsvp';
import { useRsvpUndo } from '@/lib/events/useRsvpUndo';
import { useMeetingReplyUndo } from '@/lib/meetings/mutations';
import { toDate } from '@/lib/time/dates';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { useMarkEntryRead } from '../readState';

/** Marks the entry read when its last missing answer is given. */
function useMarkReadOnAnswer({ id, read }, isAnswered) {
  const markEntryRead = useMarkEntryRead();
  const wasAnsweredRef = useRef(isAnswered);
  useEffect(() => {
    if (isAnswered && !wasAnsweredRef.current && !read) markEntryRead(id);
    wasAnsweredRef.current = isAnswered;
  }, [id, read, isAnswered, markEntryRead]);
}

/** Shows `pill` or `buttons` in line with the entry's text. */
function ReplySlot({ isAnswered, pill, buttons }) {
  const isNarrow = useIsNarrow();
  if (isAnswered) return <View className="-mt-1 flex-row pb-3 pl-[72px] pr-4">{pill}</View>;
  return <View className={`pb-3 pr-4 ${isNarrow ? 'pl-4' : 'pl-[72px]'}`}>{buttons}</View>;
}

function EventReplies({ notification, now }) {
  const { event } = notification;
  const offerUndo = useRsvpUndo(event);
  const isAnswered = !splitByMember(event).some((memberEvent) =>
    isAwaitingAnswer(memberEvent, getEventState(memberEvent, now)),
  );
  useMarkReadOnAnswer(notification, isAnswered);
  if (hasFamily(event)) {
    return (
      <View className="px-4 pb-3">
        <FamilyReplies event={event} state={getEventState(event, now)} />
      </View>
    );
  }
  return (
    <ReplySlot
      isAnswered={isAnswered}
      pill={<EventPill event={event} state={getEventState(event, now)} />}
      buttons={<RsvpActions event={event} size="small" onSaved={offerUndo} />}
    />
  );
}

function MeetingReply({ notification }) {
  const { t } = useTranslation();
  const { meeting } = notification;
  const offerUndo = useMeetingReplyUndo(meeting.id);
  const isAnswered = meeting.responseStatus !== 'pending';
  const appearance =
    STATE_APPEARANCE[meeting.responseStatus === 'confirmed' ? 'going' : 'not_going'];
  useMarkReadOnAnswer(notification, isAnswered);
  return (
    <ReplySlot
      isAnswered={isAnswered}
      pill={<StatusPill label={t(`meetings.status.${meeting.responseStatus}`)} {...appearance} />}
      buttons={<MeetingReplyButtons meeting={meeting} size="small" onSaved={offerUndo} />}
    />
  );
}

/** The buttons or the answer of an invitation. Key it by the entry's id, as rows are recycled. */
export function EntryReplies({ notification, now }) {
  const { event, meeting } = notification;
  // A cached entry can outlive the start.
  if (event && isRsvpOpen(getEventState(event, now))) {
    return <EventReplies notification={notification} now={now} />;
  }
  if (meeting && now < toDate(meeting.startsAt))
    return <MeetingReply notification={notification} />;
  return null;
}
