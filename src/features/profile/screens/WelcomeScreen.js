import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline, Screen, ScrollContent } from '@/components/ui';

import { AccountFooter } from '../components/AccountFooter';
import { NameForm } from '../components/NameForm';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName: '' } });
  return (
    <Screen>
      <ScrollContent gap={14}>
        <View className="max-h-36 flex-1" />
        <View className="pb-3">
          <Headline title={t('profile.name.welcome')} subtitle={t('profile.name.question')} />
        </View>
        <NameForm form={form} submitLabel={t('common.continue')} />
        {/* As Screen's footer, Sign out would rise with the keyboard and sit above Continue. */}
        <View className="grow justify-end gap-2 pt-6">
          <AccountFooter />
        </View>
      </ScrollContent>
    </Screen>
  );
}
