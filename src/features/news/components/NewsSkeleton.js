import { View } from 'react-native';

import { RowGroup, Skeleton, SkeletonBlock, SkeletonHeading } from '@/components/ui';

function SkeletonLines() {
  return (
    <View className="gap-2 p-4">
      <SkeletonBlock className="h-2.5 w-16" />
      <SkeletonBlock className="h-4 w-3/5" />
      <SkeletonBlock className="h-2.5 w-4/5" />
    </View>
  );
}

export function NewsSkeleton() {
  return (
    <Skeleton>
      <View className="rounded-card bg-surface">
        <SkeletonBlock className="mx-2 mt-2 h-44" />
        <SkeletonLines />
      </View>
      <SkeletonHeading />
      <RowGroup>
        <SkeletonLines />
        <SkeletonLines />
        <SkeletonLines />
      </RowGroup>
    </Skeleton>
  );
}
