import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline, IconCircle, ScrollContent, Text, Touchable } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { useLanguage } from '@/lib/locale/useLanguage';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { useKioskLayout } from '../useKioskLayout';
import { IDLE_TIMEOUT_MS, useTimer } from '../useTimer';
import { KioskFrame } from './KioskFrame';
import { LanguageChips } from './LanguageChips';

function StepCard({ icon, iconTone, tone, title, hint, onPress }) {
  const { className, color } = TONES[tone];
  const isTablet = useKioskLayout() !== 'phone';
  const heightClass = hint ? 'min-h-[200px]' : 'min-h-[144px]';
  return (
    <Touchable
      label={title}
      onPress={onPress}
      className={`rounded-lead ${className} ${isTablet ? 'grow p-2' : 'grow-0 p-0'}`}
    >
      <View className={`grow justify-between gap-6 p-6 ${heightClass}`}>
        <IconCircle icon={icon} tone={iconTone} size={isTablet ? 64 : 44} />
        <View>
          <Text variant="title" color={color}>
            {title}
          </Text>
          {Boolean(hint) && <Text color={color}>{hint}</Text>}
        </View>
      </View>
    </Touchable>
  );
}

export function KioskStart({ onArrive, onLeave, onReset }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrow();
  const restartIdleTimer = useTimer(onReset, IDLE_TIMEOUT_MS);
  useEffect(restartIdleTimer, [restartIdleTimer, language]);
  return (
    <KioskFrame footer={<LanguageChips />}>
      <ScrollContent>
        <View className={isNarrow ? 'py-4' : 'pb-5 pt-14 md:pt-10'}>
          <Headline title={t('kiosk.start.title')} subtitle={t('kiosk.start.subtitle')} />
        </View>
        <StepCard
          icon="log-in"
          iconTone="surface"
          tone="primary"
          title={t('kiosk.start.arrive')}
          hint={t('kiosk.start.arriveHint')}
          onPress={onArrive}
        />
        <StepCard
          icon="log-out"
          iconTone="soft"
          tone="surface"
          title={t('kiosk.start.leave')}
          onPress={onLeave}
        />
      </ScrollContent>
    </KioskFrame>
  );
}
