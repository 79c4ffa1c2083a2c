import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system's text size needs a layout with fewer columns. */
export function useHasLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
