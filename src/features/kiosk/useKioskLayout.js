import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE_LENGTH = 600;

/** Returns 'phone', or a tablet's 'portrait' or 'landscape'. */
export function useKioskLayout() {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) < MIN_TABLET_SIDE_LENGTH) return 'phone';
  return width > height ? 'landscape' : 'portrait';
}
