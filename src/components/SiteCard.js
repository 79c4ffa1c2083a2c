import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openDirections } from '@/lib/navigation/directions';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';
import { useServices } from '@/services/ServicesContext';
import { usePalette } from '@/theme/ThemeProvider';

import { Button, Text } from './ui';

/** @param {{site: import('@/lib/api/schema').components['schemas']['SiteResponse']}} props */
export function SiteCard({ site }) {
  const { t } = useTranslation();
  const { SiteMap, linkOpener } = useServices();
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  return (
    <View className="rounded-card bg-surface p-2">
      <SiteMap
        lat={site.lat}
        lng={site.lng}
        pinColor={palette.primary}
        className="h-32 overflow-hidden rounded-field bg-surface-muted"
      />
      <View className={`gap-2 p-2 ${isNarrow ? 'flex-col' : 'flex-row items-center'}`}>
        <View className="shrink grow gap-0.5">
          <Text variant="rowTitle">{site.name}</Text>
          <Text selectable variant="caption" color="textMuted">
            {site.address}
          </Text>
        </View>
        <Button
          label={t('locations.directions')}
          accessibilityLabel={t('locations.directionsTo', { name: site.name })}
          icon="navigation"
          tone="soft"
          size="small"
          onPress={() => openDirections(linkOpener, site)}
        />
      </View>
    </View>
  );
}
