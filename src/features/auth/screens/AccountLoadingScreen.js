import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ErrorState, Screen, ScrollContent, Spinner } from '@/components/ui';
import { useSession } from '@/lib/session/hooks';

import { useLoadAccountMutation } from '../api';
import { BrandHeader } from '../components/BrandHeader';

export function AccountLoadingScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { mutate: loadAccount, error } = useLoadAccountMutation();

  useEffect(() => {
    loadAccount();
  }, [loadAccount]);

  return (
    <Screen
      header={<BrandHeader />}
      footer={error && <Button label={t('auth.startAgain')} tone="plain" onPress={signOut} />}
    >
      {error ? (
        <ScrollContent>
          <ErrorState title={t('auth.loadingFailed')} error={error} onRetry={loadAccount} />
        </ScrollContent>
      ) : (
        <View className="flex-1 justify-center">
          <Spinner size="large" />
        </View>
      )}
    </Screen>
  );
}
