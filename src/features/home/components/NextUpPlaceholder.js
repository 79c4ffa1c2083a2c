import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Skeleton, SkeletonBlock, Text } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessages';

function NextUpSkeleton() {
  return (
    <Skeleton>
      <View className="gap-3.5 rounded-lead bg-surface p-[18px]">
        <View className="flex-row items-center justify-between">
          <SkeletonBlock className="h-6 w-2/5" />
          <SkeletonBlock className="h-11 w-11" />
        </View>
        <SkeletonBlock className="h-6 w-3/4" />
        <SkeletonBlock className="h-3.5 w-1/2" />
      </View>
    </Skeleton>
  );
}

function MessageCard({ icon, tone, title, message, children }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** The empty, error and loading states. They replace only the card, so the rest stays usable. */
export function NextUpPlaceholder({ query }) {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <MessageCard icon="sun" title={t('home.empty.title')} message={t('home.empty.message')} />
    );
  }
  if (!query.error || query.isFetching) return <NextUpSkeleton />;
  return (
    <MessageCard
      icon="cloud-off"
      tone="warning"
      title={t('home.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button label={t('common.retry')} size="small" onPress={() => query.refetch()} />
    </MessageCard>
  );
}
