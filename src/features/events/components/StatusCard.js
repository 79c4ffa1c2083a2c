import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATE_APPEARANCE } from '@/components/events/stateAppearance';
import { ListRow, ProgressBar, RowGroup } from '@/components/ui';
import { hasFamily, listReplies } from '@/lib/events/family';
import {
  formatAttendance,
  formatAvailability,
  formatWaitlistPosition,
} from '@/lib/events/formatting';
import { isAnswered, isRsvpOpen } from '@/lib/events/rsvp';
import { joinDetails } from '@/lib/locale/text';

import { formatReplyBy } from '../formatting';
import { AttendeesRow } from './AttendeesRow';
import { NoteRow } from './NoteRow';

function StateRow({ event, state, replyByText }) {
  const { t } = useTranslation();
  const { icon, tone } = STATE_APPEARANCE[state];
  const title = t(`events.state.${state}`, {
    position: formatWaitlistPosition(event),
    context: hasFamily(event) ? 'family' : undefined,
  });
  const subtitle = isRsvpOpen(state)
    ? joinDetails(formatAttendance(event), replyByText)
    : event.cancellationReason || t(`events.closed.${state}`, { context: event.rsvp?.status });
  return (
    <ListRow
      accessible
      aria-live="polite"
      icon={icon}
      iconTone={tone}
      title={title}
      subtitle={subtitle}
    />
  );
}

/** The member's answer and who else is going. Until there is an answer, the faces lead. */
export function StatusCard({ event, state, now }) {
  const { t } = useTranslation();
  const hasFaces = event.faces?.length > 0 && state !== 'cancelled';
  const hasLeadingFaces = hasFaces && state === 'open';
  const isReplyMissing = listReplies(event).some(({ rsvp }) => rsvp === null);
  const replyByText = state === 'open' && isReplyMissing && formatReplyBy(event.replyBy, now);
  return (
    <RowGroup>
      <View className="py-1">
        {hasLeadingFaces ? (
          <AttendeesRow
            event={event}
            subtitle={joinDetails(formatAvailability(event, state), replyByText)}
          />
        ) : (
          <StateRow event={event} state={state} replyByText={replyByText} />
        )}
        {isRsvpOpen(state) && event.capacity !== null && (
          <View className="px-4 pb-3">
            <ProgressBar
              label={t('events.usedCapacity')}
              progress={event.acceptedCount / event.capacity}
            />
          </View>
        )}
      </View>
      {hasFaces && !hasLeadingFaces && <AttendeesRow event={event} />}
      {isAnswered(state) && <NoteRow event={event} />}
    </RowGroup>
  );
}
