import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, IconCircle, Section, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { listEnabledModules } from '@/lib/navigation/modules';
import { useTenant } from '@/lib/session/hooks';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

/** `badgeCounts` maps a module key to the number on its tile. */
export function ModuleTiles({ badgeCounts = {} }) {
  const { t } = useTranslation();
  const widthClass = useIsNarrow() ? 'w-1/2' : 'w-1/3';
  const tileModules = listEnabledModules(useTenant()).filter(({ hasTab }) => !hasTab);
  if (tileModules.length === 0) return null;

  return (
    <Section title={t('home.modules')}>
      <View className="-m-1 flex-row flex-wrap">
        {tileModules.map(({ key, path, icon }) => (
          <View key={key} className={`p-1 ${widthClass}`}>
            <Touchable
              label={joinDetails(t(`modules.${key}`), badgeCounts[key])}
              onPress={() => router.navigate(path)}
              className="gap-2.5 rounded-card bg-surface py-3 pl-3"
            >
              <View className="flex-row items-start justify-between pr-3">
                <IconCircle icon={icon} />
                <CountBadge count={badgeCounts[key]} />
              </View>
              <Text variant="caption" weight="bold" numberOfLines={1}>
                {t(`modules.${key}`)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Section>
  );
}
