import { useTranslation } from 'react-i18next';

import { TenantHeader } from '@/components/TenantHeader';
import { Headline, Screen, ScrollContent, SkeletonBlock } from '@/components/ui';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { getFirstName } from '@/lib/locale/text';
import { useTabScrollRef } from '@/lib/navigation/useTabScrollRef';
import { useMembership } from '@/lib/session/hooks';
import { formatLongDay, getDayPeriod } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { useHomeQuery } from '../api';
import { BellButton } from '../components/BellButton';
import { ModuleTiles } from '../components/ModuleTiles';
import { NextUpCard } from '../components/NextUpCard';
import { NextUpPlaceholder } from '../components/NextUpPlaceholder';
import { SearchBar } from '../components/SearchBar';
import { findNextEntry, formatSummary } from '../summary';

export function HomeScreen() {
  const { t } = useTranslation();
  const { user, tenant } = useMembership();
  const now = useNow();
  const query = useHomeQuery();
  const refreshControl = useRefreshControl(query);
  const scrollRef = useTabScrollRef();
  const home = query.data;
  const nextEntry = home && findNextEntry(home, now);
  const greeting = t(`home.greeting.${getDayPeriod(now.getHours())}`, {
    name: getFirstName(user.displayName),
  });
  const header = (
    <TenantHeader tenant={tenant}>
      <BellButton home={home} />
    </TenantHeader>
  );

  return (
    <Screen isTab query={query} header={header}>
      <ScrollContent ref={scrollRef} refreshControl={refreshControl}>
        <Headline
          eyebrow={formatLongDay(now)}
          title={greeting}
          subtitle={home && formatSummary(home, now)}
        />
        {query.isPending && <SkeletonBlock className="-mt-2 mb-2 ml-1 h-[27px] w-2/3" />}
        <SearchBar />
        {nextEntry ? (
          <NextUpCard entry={nextEntry} now={now} />
        ) : (
          <NextUpPlaceholder query={query} />
        )}
        <ModuleTiles badgeCounts={home?.badgeCounts} />
      </ScrollContent>
    </Screen>
  );
}
