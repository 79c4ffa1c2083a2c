import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TenantHeader } from '@/components/TenantHeader';
import { Screen, ScrollContent, SkeletonBlock, Text } from '@/components/ui';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { getFirstName } from '@/lib/locale/text';
import { useTabScrollRef } from '@/lib/navigation/useTabScrollRef';
import { useMembership } from '@/lib/session/hooks';
import { getDayPeriod } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { useHomeQuery } from '../api';
import { BellButton } from '../components/BellButton';
import { LatestPosts } from '../components/LatestPosts';
import { ModuleTiles } from '../components/ModuleTiles';
import { NextUpCard } from '../components/NextUpCard';
import { NextUpPlaceholder } from '../components/NextUpPlaceholder';
import { ReplyCarousel } from '../components/ReplyCarousel';
import { SearchBar } from '../components/SearchBar';
import { findNextEntry, formatSummary, listReplyEntries } from '../summary';

export function HomeScreen() {
  const { t } = useTranslation();
  const { user, tenant } = useMembership();
  const now = useNow();
  const query = useHomeQuery();
  const refreshControl = useRefreshControl(query);
  const scrollRef = useTabScrollRef();
  const home = query.data;
  const nextEntry = home && findNextEntry(home, now);
  const replyEntries = home ? listReplyEntries(home, now) : [];
  const greeting = t(`home.greeting.${getDayPeriod(now.getHours())}`, {
    name: getFirstName(user.displayName),
  });
  const header = (
    <TenantHeader tenant={tenant} onSwitch={() => router.navigate('/settings/organisations')}>
      <BellButton home={home} />
    </TenantHeader>
  );

  return (
    <Screen isTab query={query} header={header}>
      <ScrollContent ref={scrollRef} refreshControl={refreshControl}>
        <View className="px-1">
          <Text role="heading" variant="title">
            {greeting}
          </Text>
          {home && (
            <Text variant="title" weight="light">
              {formatSummary(home, now)}
            </Text>
          )}
          {query.isPending && <SkeletonBlock className="my-1 h-6 w-2/3" />}
        </View>
        <SearchBar />
        {nextEntry ? (
          <NextUpCard entry={nextEntry} now={now} />
        ) : (
          <NextUpPlaceholder query={query} />
        )}
        {replyEntries.length > 0 && (
          <ReplyCarousel entries={replyEntries} omittedCount={home.omittedReplyCount} now={now} />
        )}
        <ModuleTiles badgeCounts={home?.badgeCounts} />
        {home && <LatestPosts entries={home.postEntries} now={now} />}
      </ScrollContent>
    </Screen>
  );
}
