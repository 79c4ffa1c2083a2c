import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TenantLogo } from '@/components/TenantLogo';
import { Text } from '@/components/ui';
import { capitalizeText, joinDetails } from '@/lib/locale/text';
import { formatLongDay, formatTime } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';
import { usePalette } from '@/theme/ThemeProvider';

// Visitors read the name from across the room.
const NAME_STYLE = { fontSize: 48, lineHeight: 60, letterSpacing: -1.8 };
const ARCH_RADII = [70, 140, 210];

function ArchPattern() {
  const palette = usePalette();
  return (
    <View aria-hidden className="absolute -right-16 bottom-0 max-h-full">
      <Svg width={420} height={520}>
        {ARCH_RADII.map((radius) => (
          <Path
            key={radius}
            d={`M${210 - radius} 520V210a${radius} ${radius} 0 0 1 ${2 * radius} 0V520Z`}
            fill={palette.primary}
            opacity={0.1}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The organisation's colour, logo and name on a tablet. Children go in the top right corner. */
export function BrandPanel({ tenant, children }) {
  const now = useNow();
  return (
    <View className="grow justify-between gap-8 overflow-hidden rounded-sheet bg-primary-soft p-8">
      <ArchPattern />
      <View className="flex-row items-start justify-between">
        <TenantLogo tenant={tenant} size={76} />
        {children}
      </View>
      <View className="gap-2">
        <Text variant="heading" weight="medium">
          {joinDetails(capitalizeText(formatLongDay(now)), formatTime(now))}
        </Text>
        <Text variant="display" numberOfLines={3} adjustsFontSizeToFit style={NAME_STYLE}>
          {tenant.name}
        </Text>
      </View>
    </View>
  );
}
