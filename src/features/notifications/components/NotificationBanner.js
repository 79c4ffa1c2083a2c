import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TenantLogo } from '@/components/TenantLogo';
import { BarTextLimit, IconButton, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { triggerLightHaptic } from '@/lib/ui/haptics';

export const BANNER_DURATION_MS = 7000;
const MARGIN = 4;

/** A push that arrived in the foreground. Key it by the notification's id. */
export function NotificationBanner({ notification, tenant, onPress, onDismiss }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isFocused, setIsFocused] = useState(false);
  const { title, body } = notification;
  const label = joinDetails(tenant.name, title, body);

  useEffect(() => {
    triggerLightHaptic();
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  useEffect(() => {
    if (isFocused) return undefined;
    const timeoutId = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isFocused, onDismiss]);

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={{
        position: 'absolute',
        top: insets.top + MARGIN,
        left: insets.left + MARGIN,
        right: insets.right + MARGIN,
      }}
    >
      <View className="w-full max-w-2xl flex-row items-center self-center rounded-card bg-text pr-1.5">
        <Touchable
          label={label}
          onPress={onPress}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3.5"
        >
          <TenantLogo tenant={tenant} />
          <View className="flex-1 gap-0.5">
            <BarTextLimit>
              <Text variant="label" color="primarySoft" numberOfLines={1}>
                {tenant.name}
              </Text>
              <Text variant="rowTitle" color="background" numberOfLines={2}>
                {title}
              </Text>
              {Boolean(body) && (
                <Text variant="caption" color="background" numberOfLines={2}>
                  {body}
                </Text>
              )}
            </BarTextLimit>
          </View>
        </Touchable>
        <IconButton
          icon="x"
          tone="inverse"
          label={t('notifications.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </Animated.View>
  );
}
