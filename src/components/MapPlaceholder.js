import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/theme/ThemeProvider';

const RIVER_PATH = 'M-10 128C60 84 130 118 205 113S310 96 350 84';
const STREETS_PATH = 'M0 30H340M58 0L50 30M66 30L104 140M240 0L220 140M296 30L320 140';

/** A decorative street pattern with a pin, for builds that have no maps key. */
export function MapPlaceholder() {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 340 140" preserveAspectRatio="xMidYMid slice">
      <Path d={RIVER_PATH} fill="none" stroke={palette.primarySoft} strokeWidth={26} />
      <Path d={STREETS_PATH} fill="none" stroke={palette.surface} strokeWidth={6} />
      <Circle cx={170} cy={66} r={20} fill={palette.primary} opacity={0.16} />
      <Circle
        cx={170}
        cy={66}
        r={10}
        fill={palette.primary}
        stroke={palette.surface}
        strokeWidth={4}
      />
    </Svg>
  );
}
