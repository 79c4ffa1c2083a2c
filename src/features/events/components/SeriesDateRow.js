import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import { CheckCircle, Text, Touchable } from '@/components/ui';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { capitalizeText, joinDetails } from '@/lib/locale/text';
import { formatLongDay, formatTime } from '@/lib/time/dates';

import { formatDateStatus } from '../seriesReply';
import { DetailLine } from './DetailLine';

/** The row names the time of `date` only where it differs from that of `openedEvent`. */
export function SeriesDateRow({ date, openedEvent, state, clashes, isSelected, onChange }) {
  const { startsAt } = getEventPeriod(date);
  const time = formatTime(startsAt);
  const hasOwnTime = !date.allDay && time !== formatTime(openedEvent.startsAt);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <CheckCircle isChecked={isSelected} />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">
          {joinDetails(capitalizeText(formatLongDay(startsAt)), hasOwnTime && time)}
        </Text>
        <DetailLine text={formatDateStatus(date, state)} />
        <ClashWarning clashes={clashes} />
      </View>
    </Touchable>
  );
}
