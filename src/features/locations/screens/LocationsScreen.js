import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SiteCard } from '@/components/SiteCard';
import { QueryList, Screen, ScreenHeader, Skeleton, SkeletonBlock } from '@/components/ui';
import { buildQuestionAction } from '@/lib/navigation/questionAction';
import { useTenant } from '@/lib/session/hooks';

import { useSitesQuery } from '../api';

function SiteSkeleton() {
  return (
    <View className="gap-2 rounded-card bg-surface p-2 pb-4">
      <View className="h-32 rounded-field bg-surface-muted" />
      <SkeletonBlock className="ml-2 mt-2 h-3.5 w-2/5" />
      <SkeletonBlock className="ml-2 h-2.5 w-3/5" />
    </View>
  );
}

export function LocationsScreen() {
  const { t } = useTranslation();
  const tenant = useTenant();
  const query = useSitesQuery();
  return (
    <Screen
      query={query}
      header={<ScreenHeader eyebrow={tenant.name} title={t('modules.locations')} />}
    >
      <QueryList
        query={query}
        sections={[{ key: 'sites', items: query.data?.results ?? [] }]}
        layout="cards"
        renderItem={(site) => <SiteCard site={site} />}
        skeleton={
          <Skeleton>
            <SiteSkeleton />
            <SiteSkeleton />
          </Skeleton>
        }
        errorTitle={t('locations.loadFailed')}
        empty={{
          icon: 'map-pin',
          title: t('locations.empty.title'),
          message: t('locations.empty.message'),
          action: buildQuestionAction(),
        }}
      />
    </Screen>
  );
}
