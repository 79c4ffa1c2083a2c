import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  QueryList,
  RowGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { useChallengeQuery, useLeaderboardQuery } from '../api';
import { LeaderboardRow, OwnLeaderboardRow } from '../components/Leaderboard';
import { Podium } from '../components/Podium';
import {
  findTotalFractionDigitCount,
  listPodiumRows,
  removeDuplicateRows,
} from '../leaderboardRows';

export function LeaderboardScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const challengeQuery = useChallengeQuery(id, { refetchOnMount: false });
  const leaderboardQuery = useLeaderboardQuery(id);
  const challenge = getAvailableData(challengeQuery);
  const rows = removeDuplicateRows(getAvailableData(leaderboardQuery)?.results ?? []);
  // The podium's three columns would cut off names in large text.
  const hasLargeText = useHasLargeText();
  const podiumRows = challenge && !hasLargeText ? listPodiumRows(rows) : [];
  const fractionDigitCount = challenge && findTotalFractionDigitCount(rows, challenge);
  return (
    <Screen
      query={leaderboardQuery}
      header={<ScreenHeader eyebrow={challenge?.title} title={t('challenges.leaderboard.title')} />}
      footer={
        challenge?.participation && (
          <RowGroup>
            <OwnLeaderboardRow challenge={challenge} fractionDigitCount={fractionDigitCount} />
          </RowGroup>
        )
      }
    >
      <QueryList
        query={challenge ? leaderboardQuery : challengeQuery}
        header={
          podiumRows.length > 0 ? (
            <Podium
              rows={podiumRows}
              challenge={challenge}
              fractionDigitCount={fractionDigitCount}
            />
          ) : null
        }
        sections={[{ key: 'all', items: rows.slice(podiumRows.length) }]}
        renderItem={(row) => (
          <LeaderboardRow row={row} challenge={challenge} fractionDigitCount={fractionDigitCount} />
        )}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-56" />
            <SkeletonRows rowCount={5} />
          </Skeleton>
        }
        errorTitle={t('challenges.leaderboard.loadFailed')}
      />
    </Screen>
  );
}
