import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, QueryScroll, Screen, ScreenHeader, Section } from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { formatLongDay } from '@/lib/time/dates';

import { useDepartureMutation, useVisitQuery } from '../api';
import { ExpectedVisitActions } from '../components/ExpectedVisitActions';
import { VisitorCard } from '../components/VisitorCard';
import { VisitSkeleton } from '../components/VisitSkeleton';
import { VisitTimeline } from '../components/VisitTimeline';

function DepartureButton({ visit }) {
  const { t } = useTranslation();
  const departure = useDepartureMutation();
  return (
    <Button
      label={t('visits.departure.action')}
      requiresConnection
      isPending={departure.isPending}
      onPress={() => departure.mutate(visit)}
    />
  );
}

const ACTIONS_BY_STATUS = { expected: ExpectedVisitActions, arrived: DepartureButton };

export function VisitDetailScreen() {
  const { t } = useTranslation();
  const query = useVisitQuery(useLocalSearchParams().id);
  const visit = getAvailableData(query);
  const Actions = ACTIONS_BY_STATUS[visit?.status];

  return (
    <Screen query={query} header={<ScreenHeader />} footer={Actions && <Actions visit={visit} />}>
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
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
