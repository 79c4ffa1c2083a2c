import { View } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { formatNumber } from '@/lib/locale/text';

import { describeLeaderboardRow } from '../leaderboardRows';

const BAR_HEIGHTS_BY_RANK = { 1: 84, 2: 62, 3: 44 };

function PodiumColumn({ row, challenge, fractionDigitCount }) {
  const { memberName, displayedName, displayedTotal, label } = describeLeaderboardRow(
    row,
    challenge,
    fractionDigitCount,
  );
  const barTone = TONES[row.rank === 1 ? 'primary' : 'surface'];
  return (
    <View accessible role="group" aria-label={label} className="flex-1">
      <View className="items-center pb-1.5">
        <Avatar id={row.id} name={memberName} isHighlighted={row.isOwn} size={56} />
      </View>
      <Text variant="rowTitle" numberOfLines={1} className="text-center">
        {displayedName}
      </Text>
      <Text variant="caption" weight="bold" color="primaryText" className="pb-2 text-center">
        {displayedTotal}
      </Text>
      <View
        className={`items-center justify-center rounded-field ${barTone.className}`}
        style={{ minHeight: BAR_HEIGHTS_BY_RANK[row.rank] }}
      >
        <Text variant="title" color={barTone.color}>
          {formatNumber(row.rank)}
        </Text>
      </View>
    </View>
  );
}

export function Podium({ rows: [first, second, third], challenge, fractionDigitCount }) {
  return (
    <View className="mb-2.5 flex-row items-end gap-2 rounded-lead bg-primary-soft p-3 pt-5">
      {[second, first, third].map((row) => (
        <PodiumColumn
          key={row.id}
          row={row}
          challenge={challenge}
          fractionDigitCount={fractionDigitCount}
        />
      ))}
    </View>
  );
}
