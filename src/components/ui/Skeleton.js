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

/** Stands in for a SectionHeading. */
export function SkeletonHeading() {
  return <SkeletonBlock className="ml-1 mt-3 h-3.5 w-20" />;
}

/** Stands in for a Headline with an eyebrow. */
export function SkeletonHeadline() {
  return (
    <>
      <SkeletonBlock className="ml-1 h-3.5 w-40" />
      <SkeletonBlock className="mb-1 ml-1 h-8 w-3/4" />
    </>
  );
}

function SkeletonRow({ titleWidthClass = 'w-3/5', hasIcon = true }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {hasIcon && <SkeletonBlock className="h-11 w-11" />}
      <View className="h-11 flex-1 justify-center gap-2">
        <SkeletonBlock className={`h-3.5 ${titleWidthClass}`} />
        <SkeletonBlock className="h-2.5 w-2/5" />
      </View>
    </View>
  );
}

export function SkeletonRows({ rowCount, hasIcons = true }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow
          key={index}
          titleWidthClass={TITLE_WIDTH_CLASSES[index % TITLE_WIDTH_CLASSES.length]}
          hasIcon={hasIcons}
        />
      ))}
    </RowGroup>
  );
}

/** Groups of rows under headings. */
export function ListSkeleton({ hasIcons }) {
  return (
    <Skeleton>
      <SkeletonHeading />
      <SkeletonRows rowCount={3} hasIcons={hasIcons} />
      <SkeletonHeading />
      <SkeletonRows rowCount={3} hasIcons={hasIcons} />
    </Skeleton>
  );
}

/** One group of rows without a heading. */
export function RowGroupSkeleton({ hasIcons }) {
  return (
    <Skeleton>
      <SkeletonRows rowCount={4} hasIcons={hasIcons} />
    </Skeleton>
  );
}

/** Cards with a bar under their row. Children go above the heading. */
export function CardListSkeleton({ children }) {
  return (
    <Skeleton>
      {children}
      <SkeletonHeading />
      {TITLE_WIDTH_CLASSES.map((widthClass) => (
        <View key={widthClass} className="rounded-card bg-surface py-1">
          <SkeletonRow titleWidthClass={widthClass} />
          <SkeletonBlock className="mx-4 mb-3 h-2.5" />
        </View>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton({ hasLeadCard = false, hasIcons }) {
  return (
    <Skeleton>
      <SkeletonHeadline />
      {hasLeadCard ? <SkeletonBlock className="h-36" /> : <SkeletonRows rowCount={1} />}
      <SkeletonHeading />
      <SkeletonRows rowCount={3} hasIcons={hasIcons} />
    </Skeleton>
  );
}
