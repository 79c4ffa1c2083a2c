import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, QueryScroll, Screen, ScreenHeader, Section } from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { formatLongDay } from '@/lib/time/dates';

import { useArrivalMutation, useDepartureMutation, useVisitQuery } from '../api';
import { ExpectedVisitActions } from '../components/ExpectedVisitActions';
import { VisitorCard } from '../components/VisitorCard';
import { VisitSkeleton } from '../components/VisitSkeleton';
import { VisitTimeline } from '../components/VisitTimeline';

/** Records the arrival of an expected guest, or the departure of one who has arrived. */
function MainAction({ visit: { id, status } }) {
  const { t } = useTranslation();
  const mutations = { arrival: useArrivalMutation(), departure: useDepartureMutation() };
  const step = status === 'expected' ? 'arrival' : 'departure';
  return (
    <Button
      label={t(`visits.${step}.action`)}
      requiresConnection
      isPending={mutations[step].isPending}
      onPress={() => mutations[step].mutate({ id })}
    />
  );
}

export function VisitDetailScreen() {
  const { t } = useTranslation();
  const query = useVisitQuery(useLocalSearchParams().id);
  const visit = getAvailableData(query);
  const footer = visit && visit.status !== 'left' && <MainAction visit={visit} />;

  return (
    <Screen query={query} header={<ScreenHeader />} footer={footer}>
      <QueryScroll
        query={query}
        skeleton={<VisitSkeleton />}
        errorTitle={t('visits.detailLoadFailed')}
      >
        {({ occursAt }) => (
          <>
            <VisitorCard visit={visit} />
            <Section title={formatLongDay(occursAt)}>
              <VisitTimeline visit={visit} />
            </Section>
            {visit.status === 'expected' && <ExpectedVisitActions visit={visit} />}
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
