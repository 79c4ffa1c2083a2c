import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button, IconCircle, ScrollContent, Text } from '@/components/ui';

import { useTimer } from '../useTimer';
import { KioskFrame } from './KioskFrame';

export const CONFIRMATION_DURATION_MS = 8000;

/** Omits the visitor's name, because the next visitor may already be looking. */
export function Confirmation({ subtitle, message, onReset }) {
  const { t } = useTranslation();
  const startResetTimer = useTimer(onReset, CONFIRMATION_DURATION_MS);

  useEffect(() => {
    startResetTimer();
    AccessibilityInfo.announceForAccessibility(message);
  }, [startResetTimer, message]);

  return (
    <KioskFrame footer={<Button label={t('common.done')} tone="soft" onPress={onReset} />}>
      <ScrollContent>
        <View className="grow items-center justify-center px-4 pb-8">
          <View className="mb-6 rounded-full bg-primary-soft p-5">
            <IconCircle icon="check" tone="primary" size={96} />
          </View>
          <Text role="heading" variant="display" className="text-center">
            {t('kiosk.thanks')}
          </Text>
          <Text variant="display" weight="light" className="text-center">
            {subtitle}
          </Text>
          <Text variant="rowTitle" color="textMuted" className="pt-4 text-center">
            {message}
          </Text>
        </View>
      </ScrollContent>
    </KioskFrame>
  );
}
