import { useTranslation } from 'react-i18next';

import { TenantHeader } from '@/components/TenantHeader';
import { Headline, QueryScroll, Screen } from '@/components/ui';
import { formatLongDay, getDayPeriod } from '@/lib/dates';
import { useMembership } from '@/lib/session/hooks';
import { getFirstName } from '@/lib/text';
import { useNow } from '@/lib/useNow';

import { useHomeQuery } from '../api';
import { ModuleTiles } from '../components/ModuleTiles';
import { NextUpCard } from '../components/NextUpCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const { user, tenant } = useMembership();
  const now = useNow();
  const query = useHomeQuery();
  const greeting = t(`home.greeting.${getDayPeriod(now.getHours())}`, {
    name: getFirstName(user.displayName),
  });

  return (
    <Screen isTab query={query} header={<TenantHeader tenant={tenant} />}>
      <QueryScroll query={query} errorTitle={t('home.loadFailed')}>
        {({ nextEvent, unansweredEventCount: count }) => (
          <>
            <Headline
              eyebrow={formatLongDay(now)}
              title={greeting}
              subtitle={count > 0 ? t('home.unansweredEvents', { count }) : t('home.caughtUp')}
            />
            {nextEvent && <NextUpCard event={nextEvent} now={now} />}
            <ModuleTiles />
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
