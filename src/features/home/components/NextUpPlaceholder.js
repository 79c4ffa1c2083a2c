import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageCard } from '@/components/MessageCard';
import { RetryCard } from '@/components/RetryCard';
import { Button, Skeleton, SkeletonBlock } from '@/components/ui';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { useTenant } from '@/lib/session/hooks';

function NextUpSkeleton() {
  return (
    <Skeleton>
      <View className="gap-2.5 rounded-lead bg-surface px-[18px] py-4">
        <View className="flex-row items-center justify-between">
          <SkeletonBlock className="h-6 w-2/5" />
          <SkeletonBlock className="h-[30px] w-[30px]" />
        </View>
        <SkeletonBlock className="h-5 w-3/4" />
        <SkeletonBlock className="h-3.5 w-1/2" />
      </View>
    </Skeleton>
  );
}

function NothingPlannedCard() {
  const { t } = useTranslation();
  const hasEvents = isModuleEnabled(useTenant(), 'events');
  return (
    <MessageCard icon="sun" title={t('home.empty.title')} message={t('home.empty.message')}>
      {hasEvents && (
        <Button
          label={t('home.empty.action')}
          tone="soft"
          size="small"
          onPress={() => router.navigate('/events')}
        />
      )}
    </MessageCard>
  );
}

/** The empty, error and loading states. They replace only the card, so the rest stays usable. */
export function NextUpPlaceholder({ query }) {
  const { t } = useTranslation();
  if (query.data) return <NothingPlannedCard />;
  if (!query.error || query.isFetching) return <NextUpSkeleton />;
  return <RetryCard title={t('home.loadFailed')} query={query} />;
}
