import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock, SkeletonHeading } from '@/components/ui';

const TITLE_WIDTH_CLASSES = ['w-3/5', 'w-4/5', 'w-1/2'];

export function MeetingListSkeleton() {
  return (
    <Skeleton>
      <SkeletonHeading />
      {TITLE_WIDTH_CLASSES.map((widthClass) => (
        <Card key={widthClass} className="flex-row gap-3">
          <View className="h-14 w-14 rounded-field bg-surface-muted" />
          <View className="flex-1 gap-2.5 pt-1">
            <SkeletonBlock className={`h-3.5 ${widthClass}`} />
            <SkeletonBlock className="h-2.5 w-2/5" />
            <SkeletonBlock className="h-2.5 w-1/4" />
            <SkeletonBlock className="h-6 w-24" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
