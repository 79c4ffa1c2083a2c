import { View } from 'react-native';

import { CardListSkeleton, Skeleton, SkeletonHeading, SkeletonHeadline } from '@/components/ui';

const DAY_COUNT = 6;

function SkeletonTiles({ columnCount }) {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} className="h-[52px] flex-1 rounded-field bg-surface-muted" />
      ))}
    </View>
  );
}

export function ResourceListSkeleton({ hasDateStrip }) {
  return (
    <CardListSkeleton>{hasDateStrip && <SkeletonTiles columnCount={DAY_COUNT} />}</CardListSkeleton>
  );
}

export function SlotGridSkeleton({ hasHeadline = false }) {
  return (
    <Skeleton>
      {hasHeadline && (
        <>
          <SkeletonHeadline />
          <SkeletonTiles columnCount={DAY_COUNT} />
        </>
      )}
      {['morning', 'afternoon'].map((period) => (
        <View key={period} className="gap-2">
          <SkeletonHeading />
          <SkeletonTiles columnCount={3} />
          <SkeletonTiles columnCount={3} />
        </View>
      ))}
    </Skeleton>
  );
}
