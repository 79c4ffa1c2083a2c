import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertCard } from '@/components/AlertCard';
import { PrivacyPolicyLink } from '@/components/PrivacyPolicyLink';
import { BarTextLimit, Headline, IconLabel, Screen, ScrollContent, Text } from '@/components/ui';
import { useSessionState } from '@/lib/session/hooks';

import { BrandHeader } from '../components/BrandHeader';
import { IdentifierForm } from '../components/IdentifierForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const { invite = '' } = useLocalSearchParams();
  const hasExpired = useSessionState((state) => state.hasExpired);
  const isAccountDeleted = useSessionState((state) => state.isAccountDeleted);
  return (
    <Screen header={<BrandHeader />}>
      <ScrollContent gap={14}>
        <View className="max-h-20 flex-1" />
        <View className="pb-3">
          <Headline title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')} />
        </View>
        {isAccountDeleted && (
          <AlertCard icon="check-circle" tone="success" message={t('auth.signIn.accountDeleted')} />
        )}
        {hasExpired && !isAccountDeleted && (
          <AlertCard icon="log-out" message={t('auth.signIn.expired')} />
        )}
        <IdentifierForm
          initialIdentifier={String(invite)}
          label={t('auth.signIn.field')}
          invalidMessage={t('auth.signIn.invalid')}
          autoComplete="email"
          codePathname="/code"
        />
        <Text variant="caption" color="textMuted" className="text-center">
          {t('auth.signIn.hint')}
        </Text>
        <View className="grow-[2] items-center justify-end">
          <BarTextLimit>
            <IconLabel icon="shield" label={t('auth.signIn.privacy')} />
            <PrivacyPolicyLink />
          </BarTextLimit>
        </View>
      </ScrollContent>
    </Screen>
  );
}
