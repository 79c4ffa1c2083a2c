import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CountBadge, IconCircle, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { listAvailableModules } from '@/lib/navigation/modules';
import { useMembership } from '@/lib/session/hooks';

// The share of the window that the longest label needs at the default text size.
const MIN_COLUMN_WIDTH = 90;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;
const LABEL_STYLE = { fontSize: 12 };

function useColumnCount(tileCount) {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  return Math.min(Math.max(fittingCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT, tileCount);
}

/** `badgeCounts` maps a module key to the number on its tile. */
export function ModuleTiles({ badgeCounts = {} }) {
  const { t } = useTranslation();
  const tileModules = listAvailableModules(useMembership()).filter(({ hasTab }) => !hasTab);
  const columnCount = useColumnCount(tileModules.length);
  if (tileModules.length === 0) return null;

  return (
    <View className="flex-row flex-wrap rounded-card bg-surface px-1 py-2">
      {tileModules.map(({ key, path, icon }) => (
        <View key={key} style={{ width: `${100 / columnCount}%` }}>
          <Touchable
            label={joinDetails(t(`modules.${key}`), badgeCounts[key])}
            onPress={() => router.navigate(path)}
            className="items-center gap-1 py-1.5"
          >
            <View>
              <IconCircle icon={icon} />
              <View className="absolute -right-5 -top-1 w-11 items-center">
                <CountBadge count={badgeCounts[key]} />
              </View>
            </View>
            <Text variant="caption" weight="bold" numberOfLines={1} style={LABEL_STYLE}>
              {t(`modules.${key}`)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
