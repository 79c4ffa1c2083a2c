import { useEffect } from 'react';
import { View } from 'react-native';

import { clearLastTap, useLastTapStore } from '@/lib/ui/lastTap';
import { NEARLY_TRANSPARENT } from '@/theme/palette';

// Android's ViewConfiguration.getDoubleTapTimeout().
export const DOUBLE_TAP_TIMEOUT_MS = 300;
const SIZE = 44;
const GUARD_STYLE = {
  position: 'absolute',
  width: SIZE,
  height: SIZE,
  // On Android, gesture handlers such as a sheet's backdrop ignore a view with no background.
  backgroundColor: NEARLY_TRANSPARENT,
};

/**
 * Covers the position of the last tap, so that the second tap of a double tap reaches nothing. By
 * then that position can hold the opposite action, another row, or a confirmation's backdrop.
 */
export function DoubleTapGuard() {
  const position = useLastTapStore((state) => state.position);

  useEffect(() => {
    if (!position) return undefined;
    const timeoutId = setTimeout(clearLastTap, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [position]);

  if (!position) return null;
  const offset = { left: position.pageX - SIZE / 2, top: position.pageY - SIZE / 2 };
  return <View testID="DoubleTapGuard" style={[GUARD_STYLE, offset]} />;
}
