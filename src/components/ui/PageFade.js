import { useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeProvider';

/**
 * Fades scrolled content into the page, from the top down. `className` sets its vertical position,
 * and `opaqueOffset` is the fraction of its height below which it is opaque.
 */
export function PageFade({ opaqueOffset = 1, className }) {
  const { background } = usePalette();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      className={`absolute left-0 right-0 ${className}`}
      style={{ pointerEvents: 'none' }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={opaqueOffset} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
