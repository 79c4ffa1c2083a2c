import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import { EventPill } from '@/components/events/EventPill';
import { FamilyReplies } from '@/components/events/FamilyReplies';
import { RsvpActions } from '@/components/events/RsvpActions';
import { STATE_APPEARANCE } from '@/components/events/stateAppearance';
import { MeetingReplyButtons } from '@/components/meetings/MeetingReplyButtons';
import { StatusPill, Text, Touchable } from '@/components/ui';
import { useClashFinder } from '@/lib/agenda/useClashFinder';
import { hasFamily, splitByMember } from '@/lib/events/family';
import { getEventState, isAwaitingAnswer, isRsvpOpen } from '@/lib/events/rsvp';
import { useEventClashFinder } from '@/lib/events/useEventClashFinder';
import { useRsvpUndo } from '@/lib/events/useRsvpUndo';
import { useMeetingReplyUndo } from '@/lib/meetings/mutations';
import { toDate } from '@/lib/time/dates';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

/** Calls `onAnswer(id)` when the last missing answer of an unread entry is given. */
function useAnswerEffect({ id, read }, isAnswered, onAnswer) {
  const wasAnsweredRef = useRef(isAnswered);
  useEffect(() => {
    if (isAnswered && !wasAnsweredRef.current && !read) onAnswer(id);
    wasAnsweredRef.current = isAnswered;
  }, [id, read, isAnswered, onAnswer]);
}

/** Returns the padding that aligns a line with the entry's text. */
function useTextIndentClass() {
  return useHasLargeText() ? 'pl-4' : 'pl-[72px]';
}

function ClashLine({ clashes }) {
  const indentClass = useTextIndentClass();
  if (clashes.length === 0) return null;
  return (
    <View className={`-mt-2 pb-3 pr-4 ${indentClass}`}>
      <ClashWarning clashes={clashes} />
    </View>
  );
}

function SeriesLine({ onOpenSeries }) {
  const { t } = useTranslation();
  const indentClass = useTextIndentClass();
  return (
    <View className={`-mt-3 flex-row items-center gap-2 pr-4 ${indentClass}`}>
      <Text variant="caption" weight="bold" className="flex-1 py-3">
        {t('notifications.firstDateOnly')}
      </Text>
      <Touchable onPress={onOpenSeries} className="shrink justify-center">
        <Text variant="caption" weight="bold" color="primaryText">
          {t('events.series.open')}
        </Text>
      </Touchable>
    </View>
  );
}

/** Shows `pill` or `buttons` in line with the entry's text. */
function ReplySlot({ isAnswered, pill, buttons }) {
  const isNarrow = useIsNarrow();
  const indentClass = useTextIndentClass();
  if (isAnswered) return <View className={`-mt-1 flex-row pb-3 pr-4 ${indentClass}`}>{pill}</View>;
  return <View className={`pb-3 pr-4 ${isNarrow ? 'pl-4' : indentClass}`}>{buttons}</View>;
}

function EventReplies({ notification, now, onAnswer, onOpen }) {
  const { event, otherDateCount } = notification;
  const offerUndo = useRsvpUndo(event);
  const state = getEventState(event, now);
  const isAnswered = !splitByMember(event).some((memberEvent) =>
    isAwaitingAnswer(memberEvent, getEventState(memberEvent, now)),
  );
  const findClashes = useEventClashFinder(now, { shouldFetch: !isAnswered });
  useAnswerEffect(notification, isAnswered, onAnswer);
  return (
    <>
      {otherDateCount > 0 && (
        <SeriesLine onOpenSeries={() => onOpen({ ...notification, action: 'series' })} />
      )}
      {hasFamily(event) ? (
        <View className="px-4 pb-3">
          <FamilyReplies event={event} state={state} clashes={findClashes(event)} />
        </View>
      ) : (
        <>
          <ClashLine clashes={findClashes(event)} />
          <ReplySlot
            isAnswered={isAnswered}
            pill={<EventPill event={event} state={state} />}
            buttons={<RsvpActions event={event} size="small" onSaved={offerUndo} />}
          />
        </>
      )}
    </>
  );
}

function MeetingReply({ notification, onAnswer }) {
  const { t } = useTranslation();
  const { meeting } = notification;
  const offerUndo = useMeetingReplyUndo(meeting.id);
  const isAnswered = meeting.responseStatus !== 'pending';
  const isDeclined = meeting.responseStatus === 'declined';
  const appearance = STATE_APPEARANCE[isDeclined ? 'not_going' : 'going'];
  const findClashes = useClashFinder({ shouldFetch: !isAnswered });
  useAnswerEffect(notification, isAnswered, onAnswer);
  return (
    <>
      {!isDeclined && <ClashLine clashes={findClashes(meeting)} />}
      <ReplySlot
        isAnswered={isAnswered}
        pill={<StatusPill label={t(`meetings.status.${meeting.responseStatus}`)} {...appearance} />}
        buttons={<MeetingReplyButtons meeting={meeting} size="small" onSaved={offerUndo} />}
      />
    </>
  );
}

/** The buttons or the answer of an invitation. Key it by the entry's id, as rows are recycled. */
export function EntryReplies({ notification, now, onAnswer, onOpen }) {
  const { event, meeting } = notification;
  // A cached entry can outlive the start.
  if (event && isRsvpOpen(getEventState(event, now))) {
    return (
      <EventReplies notification={notification} now={now} onAnswer={onAnswer} onOpen={onOpen} />
    );
  }
  if (meeting && now < toDate(meeting.startsAt)) {
    return <MeetingReply notification={notification} onAnswer={onAnswer} />;
  }
  return null;
}
