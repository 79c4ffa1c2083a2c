import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline, Screen, ScrollContent } from '@/components/ui';

import { NameForm } from '../components/NameForm';

export function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent gap={14}>
        <View className="max-h-36 flex-1" />
        <View className="pb-3">
          <Headline title={t('profile.name.welcome')} subtitle={t('profile.name.question')} />
        </View>
        <NameForm submitLabel={t('common.continue')} />
      </ScrollContent>
    </Screen>
  );
}
