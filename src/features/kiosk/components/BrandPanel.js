import { View } from 'react-native';

import { TenantLogo } from '@/components/TenantLogo';
import { Text } from '@/components/ui';
import { formatLongDay, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useNow } from '@/lib/useNow';

// Visitors read the name from across the room.
const NAME_STYLE = { fontSize: 48, lineHeight: 54, letterSpacing: -1.8 };

/** The organisation's colour, logo and name on a tablet. Children go in the top right corner. */
export function BrandPanel({ tenant, children }) {
  const now = useNow();
  return (
    <View className="grow justify-between gap-8 rounded-sheet bg-primary p-8">
      <View className="flex-row items-start justify-between">
        <View className="rounded-card bg-surface p-1">
          <TenantLogo tenant={tenant} size={68} />
        </View>
        {children}
      </View>
      <View className="gap-2">
        <Text variant="heading" weight="medium" color="onPrimary">
          {joinDetails(formatLongDay(now), formatTime(now))}
        </Text>
        <Text
          variant="display"
          color="onPrimary"
          numberOfLines={3}
          adjustsFontSizeToFit
          style={NAME_STYLE}
        >
          {tenant.name}
        </Text>
      </View>
    </View>
  );
}
