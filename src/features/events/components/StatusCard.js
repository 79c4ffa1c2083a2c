import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATE_APPEARANCE } from '@/components/events/stateAppearance';
import { ListRow, ProgressBar } from '@/components/ui';
import { formatAttendance, formatWaitlistPosition } from '@/lib/events/formatting';
import { isRsvpOpen } from '@/lib/events/rsvp';

export function StatusCard({ event, state }) {
  const { t } = useTranslation();
  const { icon, tone } = STATE_APPEARANCE[state];
  const isOpen = isRsvpOpen(state);
  const subtitle = isOpen
    ? formatAttendance(event)
    : t(`events.closed.${state}`, { context: event.rsvp?.status });
  return (
    <View className="rounded-card bg-surface py-1">
      <ListRow
        accessible
        aria-live="polite"
        icon={icon}
        iconTone={tone}
        title={t(`events.state.${state}`, { position: formatWaitlistPosition(event) })}
        subtitle={subtitle}
      />
      {isOpen && event.capacity !== null && (
        <View className="px-4 pb-3">
          <ProgressBar
            label={t('events.usedCapacity')}
            progress={event.acceptedCount / event.capacity}
          />
        </View>
      )}
    </View>
  );
}
