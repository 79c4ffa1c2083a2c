import { useTranslation } from 'react-i18next';

import {
  ListRow,
  ListSkeleton,
  QueryScroll,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
} from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';

import { DisconnectButton } from '../components/DisconnectButton';
import { HealthUsage } from '../components/HealthUsage';
import { useHealthDataQuery } from '../healthApi';

export function HealthDataScreen() {
  const { t } = useTranslation();
  const query = useHealthDataQuery();
  return (
    <Screen
      query={query}
      header={
        <ScreenHeader eyebrow={t('privacy.eyebrow')} title={t('challenges.healthData.title')} />
      }
      footer={<DisconnectButton />}
    >
      <QueryScroll
        query={query}
        errorTitle={t('challenges.healthData.loadFailed')}
        skeleton={<ListSkeleton />}
      >
        {({ results }) => (
          <>
            <Section title={t('challenges.healthData.stored')}>
              <RowGroup>
                {results.length === 0 && (
                  <ListRow
                    icon="check"
                    title={t('challenges.healthData.emptyTitle')}
                    subtitle={t('challenges.healthData.emptyMessage')}
                  />
                )}
                {results.map(({ challengeId, title, tenantName, dayCount }) => (
                  <ListRow
                    key={challengeId}
                    icon="activity"
                    title={title}
                    subtitle={joinDetails(
                      t('challenges.healthData.dayCount', { count: dayCount }),
                      tenantName,
                    )}
                  />
                ))}
              </RowGroup>
            </Section>
            <Section title={t('challenges.healthData.usage')}>
              <HealthUsage />
            </Section>
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
