import { reloadAppAsync } from 'expo';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useServices } from '@/services/ServicesContext';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function CrashScreen({ error }) {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => {
    hideAsync();
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <ThemeProvider>
      <Screen>
        <ScrollContent>
          <View className="max-h-36 flex-1" />
          <EmptyState
            icon="alert-triangle"
            tone="warning"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{ label: t('common.crash.restart'), onPress: () => reloadAppAsync() }}
          />
        </ScrollContent>
      </Screen>
    </ThemeProvider>
  );
}
