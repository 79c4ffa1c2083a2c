import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/components/ui';

function RowSkeleton() {
  return (
    <Card className="gap-3">
      <View className="flex-row gap-2.5">
        <SkeletonBlock className="mt-1 h-3.5 w-12" />
        <View className="flex-1 gap-2 py-1">
          <SkeletonBlock className="h-3.5 w-4/5" />
          <SkeletonBlock className="h-2.5 w-1/2" />
        </View>
      </View>
      <View className="flex-row items-center justify-between">
        <SkeletonBlock className="h-7 w-20" />
        <SkeletonBlock className="h-11 w-32" />
      </View>
    </Card>
  );
}

export function EventListSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="ml-1 mt-3 h-4 w-28" />
      <RowSkeleton />
      <SkeletonBlock className="ml-1 mt-3 h-4 w-32" />
      <RowSkeleton />
      <RowSkeleton />
    </Skeleton>
  );
}
