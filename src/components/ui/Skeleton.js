import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowGroup } from './RowGroup';

const TITLE_WIDTH_CLASSES = ['w-4/5', 'w-3/5', 'w-1/2'];

/** Pulses its children and announces them as one loading indicator. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: 10 }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }) {
  return <View className={`rounded-card bg-surface-muted ${className}`} />;
}

export function SkeletonRows({ rowCount }) {
  return (
    <RowGroup>
      {TITLE_WIDTH_CLASSES.slice(0, rowCount).map((widthClass) => (
        <View key={widthClass} className="flex-row items-center gap-3 px-4 py-3">
          <SkeletonBlock className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className={`h-3.5 ${widthClass}`} />
            <SkeletonBlock className="h-2.5 w-2/5" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

export function ListSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="ml-1 mt-3 h-3.5 w-20" />
      <SkeletonRows rowCount={3} />
      <SkeletonBlock className="ml-1 mt-3 h-3.5 w-20" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="ml-1 h-3.5 w-40" />
      <SkeletonBlock className="mb-1 ml-1 h-8 w-3/4" />
      <SkeletonRows rowCount={1} />
      <SkeletonBlock className="ml-1 mt-3 h-3.5 w-20" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
