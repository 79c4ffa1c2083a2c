import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { CoverImage } from '@/components/CoverImage';
import { usePalette } from '@/theme/ThemeProvider';

const HEIGHT_BELOW_STATUS_BAR = 200;
const STATUS_BAR_FADE_HEIGHT = 36;

/** The scroll offset at which the page below the cover reaches the floating header. */
export const COVER_SCROLL_DISTANCE = 110;

/** The first child of the scrolled content. It fills the top of the screen, behind the header. */
export function EventCover({ image }) {
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
  return (
    <View className="-mx-4 -mb-5 -mt-1">
      <CoverImage image={image} style={{ width: '100%', height }} />
      <View className="-mt-7 h-[29px] rounded-t-lead bg-background" />
    </View>
  );
}

/** Keeps the status bar legible on a cover, and with `isOpaque` hides what scrolls beneath. */
export function CoverHeaderBackdrop({ isOpaque }) {
  const { background } = usePalette();
  const fadeHeight = useSafeAreaInsets().top + STATUS_BAR_FADE_HEIGHT;
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: 150 }),
  }));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={fadeHeight}>
        <Defs>
          <LinearGradient id="statusBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.85} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarFade)" />
      </Svg>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: background }, opacityStyle]}
      />
    </View>
  );
}
