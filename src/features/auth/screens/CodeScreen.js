import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Field,
  Headline,
  Screen,
  ScreenHeader,
  ScrollContent,
  Spinner,
  Text,
} from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { showErrorToast, showToast } from '@/lib/ui/toast';

import { isRetryableError, useStartSignInMutation, useVerifyCodeMutation } from '../api';
import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { ResendCode } from '../components/ResendCode';

export function CodeScreen({ signInPathname = '/sign-in' }) {
  const { t } = useTranslation();
  const { signInId, emailHint, identifier } = useLocalSearchParams();
  const [code, setCode] = useState('');
  const verification = useVerifyCodeMutation();
  const resend = useStartSignInMutation();

  function verifyCode(completeCode) {
    const clearRejectedCode = (error) => {
      if (!isRetryableError(error)) setCode('');
    };
    verification.mutate({ signInId, code: completeCode }, { onError: clearRejectedCode });
  }

  function handleCodeChange(nextCode) {
    if (verification.isPending) return;
    verification.reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  function resendCode() {
    resend.mutate(identifier, {
      onError: showErrorToast,
      onSuccess(signIn) {
        router.setParams(signIn);
        handleCodeChange('');
        showToast(t('auth.code.resent'), { icon: 'mail' });
      },
    });
  }

  if (!signInId) return <Redirect href={signInPathname} />;
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent gap={14}>
        <View className="max-h-20 flex-1" />
        <View className="gap-1">
          <Headline title={t('auth.code.title')} />
          <Text color="textMuted" className="px-1">
            {t('auth.code.message', { email: emailHint })}
          </Text>
        </View>
        <Field
          label={t('auth.code.field')}
          error={verification.error && getErrorMessage(verification.error)}
        >
          <CodeInput
            label={t('auth.code.field')}
            value={code}
            hasError={verification.isError}
            onChange={handleCodeChange}
          />
        </Field>
        {verification.isPending && <Spinner />}
        {isRetryableError(verification.error) && (
          <Button label={t('common.retry')} onPress={() => verifyCode(code)} />
        )}
        <ResendCode key={signInId} isPending={resend.isPending} onResend={resendCode} />
      </ScrollContent>
    </Screen>
  );
}
