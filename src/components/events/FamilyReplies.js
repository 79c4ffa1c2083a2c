import { View } from 'react-native';

import { splitByMember } from '@/lib/events/family';
import { formatActionLabel, formatMemberName } from '@/lib/events/formatting';
import { getAnswerState, isAnswered, isAwaitingAnswer, isRsvpOpen } from '@/lib/events/rsvp';
import { useRsvpActions } from '@/lib/events/useRsvpActions';
import { useMembership } from '@/lib/session/hooks';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { ClashWarning } from '../ClashWarning';
import { Avatar, IconButton, Text } from '../ui';
import { CancelRsvpSheet } from './CancelRsvpSheet';
import { EventPill } from './EventPill';
import { QuickRsvpButtons } from './QuickRsvpButtons';
import { RsvpButton } from './RsvpButton';

/** The pill takes the position of the button that gave the answer, so a double tap changes nothing. */
function EditableAnswer({ event, state }) {
  const { requestAction, isActionPending, confirmationProps } = useRsvpActions(event);
  const [action] = event.permittedActions;
  const onPress = () => requestAction(action);
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-end gap-1.5">
      {(action === 'decline' || action === 'leave_waitlist') && (
        <IconButton
          icon="x"
          tone="muted"
          requiresConnection
          label={formatActionLabel(event, action)}
          onPress={onPress}
        />
      )}
      <View className="grow">
        <EventPill event={event} state={state} />
      </View>
      {(action === 'attend' || action === 'join_waitlist') && (
        <RsvpButton
          event={event}
          action={action}
          tone="soft"
          size="small"
          isPending={isActionPending(action)}
          onPress={onPress}
        />
      )}
      <CancelRsvpSheet {...confirmationProps} />
    </View>
  );
}

function MemberLine({ event, state, clashes, isEditable }) {
  const { member } = event;
  const isNarrow = useIsNarrow();
  const Answer = isEditable && isAnswered(state) ? EditableAnswer : EventPill;
  // One width aligns the buttons of all lines.
  const widthClass = isEditable && isRsvpOpen(state) && !isNarrow ? 'min-w-[168px]' : 'min-w-0';
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="min-h-11 shrink grow flex-row items-center gap-3">
          {!isNarrow && <Avatar id={member.id} name={member.name} size={36} />}
          <Text variant="rowTitle" className="shrink">
            {formatMemberName(member)}
          </Text>
        </View>
        <View className={`max-w-full ${widthClass}`}>
          {isAwaitingAnswer(event, state) ? (
            <QuickRsvpButtons event={event} />
          ) : (
            <Answer event={event} state={state} />
          )}
        </View>
      </View>
      <View className={isNarrow ? 'pl-0' : 'pl-12'}>
        <ClashWarning clashes={clashes.filter(({ memberId }) => memberId === member.id)} />
      </View>
    </View>
  );
}

/**
 * A line for each family member in the audience of `event`, with their answer or its buttons. Once
 * replies have closed, only those who are going have one. `state` is from getEventState, `clashes`
 * from useEventClashFinder. With `isEditable`, an answer can be changed on its line.
 */
export function FamilyReplies({ event, state, clashes = [], isEditable = false, className = '' }) {
  const { membershipId } = useMembership();
  const isOpen = isRsvpOpen(state);
  const memberEvents = splitByMember(event, membershipId).filter(
    ({ member, rsvp }) => member && (isOpen || rsvp?.status === 'going'),
  );
  if (memberEvents.length === 0 || state === 'cancelled') return null;
  return (
    <View className={`gap-1.5 ${className}`}>
      {memberEvents.map((memberEvent) => (
        <MemberLine
          // The event's id discards a pending state when a list recycles the row.
          key={`${event.id}:${memberEvent.member.id}`}
          event={memberEvent}
          state={isOpen ? getAnswerState(memberEvent) : state}
          clashes={clashes}
          isEditable={isEditable}
        />
      ))}
    </View>
  );
}
