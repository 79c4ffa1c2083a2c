import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, RowGroup, Section, Text } from '@/components/ui';
import { formatNumber } from '@/lib/locale/text';
import { useMembership } from '@/lib/session/hooks';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { describeLeaderboardRow, findTotalFractionDigitCount } from '../leaderboardRows';

export function LeaderboardRow({ row, challenge, fractionDigitCount }) {
  const hasLargeText = useHasLargeText();
  const { rank, isOwn } = row;
  const { memberName, displayedName, displayedTotal, label } = describeLeaderboardRow(
    row,
    challenge,
    fractionDigitCount,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className={`flex-row items-center gap-3 px-4 py-2.5 ${isOwn ? 'bg-primary-soft' : 'bg-surface'}`}
    >
      <Text variant="rowTitle" className="min-w-5">
        {formatNumber(rank)}
      </Text>
      {!hasLargeText && <Avatar id={row.id} name={memberName} isHighlighted={isOwn} size={38} />}
      <Text variant="rowTitle" numberOfLines={2} className="flex-1">
        {displayedName}
      </Text>
      <Text variant="rowTitle" weight="bold">
        {displayedTotal}
      </Text>
    </View>
  );
}

export function OwnLeaderboardRow({ challenge, fractionDigitCount }) {
  const { displayName } = useMembership().user;
  const { total, participation } = challenge;
  const row = { rank: participation.rank, name: displayName, total, isOwn: true };
  return <LeaderboardRow row={row} challenge={challenge} fractionDigitCount={fractionDigitCount} />;
}

/** The leaders, followed by the member's own row when it is not among them. */
export function LeaderboardSection({ challenge }) {
  const { t } = useTranslation();
  const { id, participantCount, participation } = challenge;
  const { leaders } = participation;
  const fractionDigitCount = findTotalFractionDigitCount(leaders, challenge);
  return (
    <Section title={t('challenges.leaderboard.title')}>
      <RowGroup>
        {leaders.map((row) => (
          <LeaderboardRow
            key={row.id}
            row={row}
            challenge={challenge}
            fractionDigitCount={fractionDigitCount}
          />
        ))}
        {!leaders.some(({ isOwn }) => isOwn) && (
          <OwnLeaderboardRow challenge={challenge} fractionDigitCount={fractionDigitCount} />
        )}
        {participantCount > leaders.length && (
          <Button
            label={t('challenges.leaderboard.seeAll', { total: formatNumber(participantCount) })}
            tone="plain"
            onPress={() => router.navigate(`/challenges/${id}/leaderboard`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
