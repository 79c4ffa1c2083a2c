import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrivacyPolicyLink } from '@/components/PrivacyPolicyLink';
import { BackButton, Headline, Screen, ScrollContent } from '@/components/ui';
import { useSessionState } from '@/lib/session/hooks';
import { selectSessionPhase } from '@/lib/session/selectors';

import { HealthUsage } from '../components/HealthUsage';

/** Opened by the privacy link in Android's permission dialog, so it needs no session. */
export function HealthRationaleScreen() {
  const { t } = useTranslation();
  const phase = useSessionState(selectSessionPhase);

  function leaveScreen() {
    if (router.canGoBack()) router.back();
    else router.replace(phase === 'ready' ? '/' : '/sign-in');
  }

  const header = (
    <View className="items-start px-4 pb-3 pt-2.5">
      <BackButton onPress={leaveScreen} />
    </View>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <Headline
          eyebrow={t('challenges.rationale.eyebrow')}
          title={t('challenges.rationale.title')}
          subtitle={t('challenges.rationale.subtitle')}
        />
        <HealthUsage />
        <PrivacyPolicyLink />
      </ScrollContent>
    </Screen>
  );
}
