import { usePalette } from '@/theme/ThemeProvider';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const RIVER_PATH = 'M-260 70C-110 18-40 52 35 47S140 30 260 10';
const STREETS_PATH =
  'M-260-36H260M-260-120H260M-260 135L260 110M-170-260L0 260M100-260L20 260M80-260L190 260';
const DEGREES_PER_COORDINATE_UNIT = 47_000;

/** An invented street plan for the preview. Its rotation differs for each pair of coordinates. */
export function SiteMap({ lat, lng, pinColor, className }) {
  const palette = usePalette();
  const angle = Math.round((lat + lng) * DEGREES_PER_COORDINATE_UNIT) % 360;
  return (
    <View aria-hidden className={className}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-170 -70 340 140"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform={`rotate(${angle})`}>
          <Path d={RIVER_PATH} fill="none" stroke={palette.primarySoft} strokeWidth={26} />
          <Path d={STREETS_PATH} fill="none" stroke={palette.surface} strokeWidth={6} />
        </G>
        <Circle r={20} fill={pinColor} opacity={0.16} />
        <Circle r={10} fill={pinColor} stroke={palette.surface} strokeWidth={4} />
      </Svg>
    </View>
  );
}
