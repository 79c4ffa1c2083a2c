import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryList, RowGroup, Screen, ScreenHeader } from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';

import { useChallengeQuery, useLeaderboardQuery } from '../api';
import { LeaderboardRow, OwnLeaderboardRow } from '../components/Leaderboard';

/** Pages are offsets, so a row can repeat when totals change between two requests. */
function removeDuplicateRows(rows) {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

export function LeaderboardScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const challengeQuery = useChallengeQuery(id, { refetchOnMount: false });
  const leaderboardQuery = useLeaderboardQuery(id);
  const challenge = getAvailableData(challengeQuery);
  return (
    <Screen
      query={leaderboardQuery}
      header={<ScreenHeader eyebrow={challenge?.title} title={t('challenges.leaderboard.title')} />}
      footer={
        challenge?.participation && (
          <RowGroup>
            <OwnLeaderboardRow challenge={challenge} />
          </RowGroup>
        )
      }
    >
      <QueryList
        query={challenge ? leaderboardQuery : challengeQuery}
        sections={[
          { key: 'all', items: removeDuplicateRows(leaderboardQuery.data?.results ?? []) },
        ]}
        renderItem={(row) => <LeaderboardRow row={row} challenge={challenge} />}
        errorTitle={t('challenges.leaderboard.loadFailed')}
      />
    </Screen>
  );
}
