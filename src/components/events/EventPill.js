import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';
import { formatWaitlistPosition } from '@/lib/events/formatting';

import { STATE_APPEARANCE } from './stateAppearance';

/** The member's answer, or why replies have closed. Renders nothing while an answer is awaited. */
export function EventPill({ event, state }) {
  const { t } = useTranslation();
  const isGoing = event.rsvp?.status === 'going';
  if (state === 'open' || state === 'full') return null;
  if (state === 'ended') {
    return isGoing && <StatusPill label={t('events.pill.ended')} icon="check" tone="inactive" />;
  }
  const pillState = state === 'started' && isGoing ? 'going' : state;
  return (
    <StatusPill
      label={t(`events.pill.${pillState}`, { position: formatWaitlistPosition(event) })}
      {...STATE_APPEARANCE[pillState]}
    />
  );
}
