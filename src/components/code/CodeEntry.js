import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Field, Headline, ScrollContent, Spinner, Text } from '@/components/ui';
import { getErrorMessage, isRetryableError } from '@/lib/api/errorMessages';
import { showToast } from '@/lib/ui/toast';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';

/**
 * The body of a screen that asks for an e-mailed code. `verification` is a mutation that takes the
 * code, and `onResend(onSent)` requests another.
 */
export function CodeEntry({ email, verification, isResending, onResend }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  function verifyCode(completeCode) {
    const clearRejectedCode = (error) => {
      if (!isRetryableError(error)) setCode('');
    };
    verification.mutate(completeCode, { onError: clearRejectedCode });
  }

  function handleCodeChange(nextCode) {
    if (verification.isPending) return;
    verification.reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
  }

  function handleResent() {
    setResendCount((count) => count + 1);
    handleCodeChange('');
    showToast(t('auth.code.resent'), { icon: 'mail' });
  }

  return (
    <ScrollContent gap={14}>
      <View className="max-h-20 flex-1" />
      <View className="gap-1">
        <Headline title={t('auth.code.title')} />
        <Text color="textMuted" className="px-1">
          {t('auth.code.message', { email })}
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
      <ResendCode
        key={resendCount}
        isPending={isResending}
        onResend={() => onResend(handleResent)}
      />
    </ScrollContent>
  );
}
