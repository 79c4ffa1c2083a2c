import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@/components/ui';
import { getFieldErrorMessage, isRetryableError } from '@/lib/api/errorMessages';

import { useStartSignInMutation } from '../api';
import { parseIdentifier } from '../identifier';

/** Requests a sign-in code, then opens `codePathname`. Other props go to the field. */
export function IdentifierForm({
  initialIdentifier = '',
  invalidMessage,
  codePathname,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const startSignIn = useStartSignInMutation();
  const { control, handleSubmit } = useForm({ values: { identifier: initialIdentifier } });
  const rules = {
    validate: (text) => parseIdentifier(text) !== null || invalidMessage,
    onChange: () => startSignIn.reset(),
  };

  const submitForm = handleSubmit(({ identifier }) => {
    startSignIn.mutate(identifier, {
      onSuccess: (signIn) =>
        router.navigate({ pathname: codePathname, params: { ...signIn, identifier } }),
    });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="identifier"
        rules={rules}
        error={startSignIn.error && getFieldErrorMessage(startSignIn.error, 'email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
      <Button
        label={t(isRetryableError(startSignIn.error) ? 'common.retry' : 'common.continue')}
        isPending={startSignIn.isPending}
        onPress={submitForm}
      />
    </>
  );
}
