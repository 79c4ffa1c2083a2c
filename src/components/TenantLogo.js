import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/lib/locale/text';
import { buildPalette } from '@/theme/palette';

import { Text } from './ui';

/** The organisation's logo, or its initials on its colour when there is none to show. */
export function TenantLogo({ tenant, size = 44 }) {
  const palette = useMemo(() => buildPalette(tenant.primaryColor, 'light'), [tenant.primaryColor]);
  const [failedUrl, setFailedUrl] = useState(null);
  const hasLogo = tenant.logoUrl !== null && tenant.logoUrl !== failedUrl;
  const dimensions = { width: size, height: size };
  const borderRadius = size * 0.3;
  const backgroundColor = hasLogo ? palette.surface : palette.primary;
  // A white fill at the full size would show as a fringe around an opaque logo on a dark page.
  const insetClass = hasLogo ? 'inset-px' : 'inset-0';
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ ...dimensions, borderRadius }}
    >
      <View className={`absolute ${insetClass}`} style={{ borderRadius, backgroundColor }} />
      {hasLogo ? (
        <Image
          source={{ uri: tenant.logoUrl }}
          contentFit="contain"
          style={dimensions}
          onError={() => setFailedUrl(tenant.logoUrl)}
        />
      ) : (
        <Text
          variant={size < 40 ? 'badge' : 'body'}
          weight="bold"
          allowFontScaling={false}
          style={{ color: palette.onPrimary }}
        >
          {getInitials(tenant.name)}
        </Text>
      )}
    </View>
  );
}
