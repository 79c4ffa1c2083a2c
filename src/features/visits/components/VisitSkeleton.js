import { View } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonHeading, SkeletonRows } from '@/components/ui';

export function VisitSkeleton() {
  return (
    <Skeleton>
      <View className="items-center gap-3 rounded-lead bg-surface pb-6 pt-10">
        <View className="mb-1 h-20 w-20 rounded-full bg-surface-muted" />
        <SkeletonBlock className="h-7 w-1/2" />
        <SkeletonBlock className="h-3.5 w-1/3" />
        <SkeletonBlock className="h-6 w-20" />
      </View>
      <SkeletonHeading />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
