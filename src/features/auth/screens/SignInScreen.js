import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  FormTextField,
  Headline,
  IconLabel,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { getFieldErrorMessage } from '@/lib/api/errorMessages';

import { isRetryableError, useStartSignInMutation } from '../api';
import { BrandHeader } from '../components/BrandHeader';
import { parseIdentifier } from '../identifier';

export function SignInScreen() {
  const { t } = useTranslation();
  const { invite = '' } = useLocalSearchParams();
  const startSignIn = useStartSignInMutation();
  const { control, handleSubmit } = useForm({ values: { identifier: String(invite) } });
  const rules = {
    validate: (text) => parseIdentifier(text) !== null || t('auth.signIn.invalid'),
    onChange: () => startSignIn.reset(),
  };

  const submitForm = handleSubmit(({ identifier }) =>
    startSignIn.mutate(identifier, {
      onSuccess: (signIn) => router.push({ pathname: '/code', params: { ...signIn, identifier } }),
    }),
  );
  const serverError = startSignIn.error && getFieldErrorMessage(startSignIn.error, 'email');

  return (
    <Screen header={<BrandHeader />}>
      <ScrollContent gap={14}>
        <View className="max-h-20 flex-1" />
        <View className="pb-3">
          <Headline title={t('auth.signIn.title')} subtitle={t('auth.signIn.subtitle')} />
        </View>
        <FormTextField
          control={control}
          name="identifier"
          rules={rules}
          label={t('auth.signIn.field')}
          error={serverError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t(isRetryableError(startSignIn.error) ? 'common.retry' : 'common.continue')}
          isPending={startSignIn.isPending}
          onPress={submitForm}
        />
        <Text variant="caption" color="textMuted" className="text-center">
          {t('auth.signIn.hint')}
        </Text>
        <View className="min-h-10 flex-[2] items-center justify-end">
          <IconLabel icon="shield" label={t('auth.signIn.privacy')} />
        </View>
      </ScrollContent>
    </Screen>
  );
}
