import { useTranslation } from 'react-i18next';

import { Button, FormTextField, ListRow, RowGroup, ScrollContent, Text } from '@/components/ui';
import { getFieldErrorMessage } from '@/lib/api/errorMessages';
import { useMembership } from '@/lib/session/hooks';
import { isEmailAddress } from '@/lib/ui/formRules';

import { useStartEmailChangeMutation } from '../api';

/** `form` is a `useForm` result with the field `email`. `onCodeSent` receives the response. */
export function EmailForm({ form, onCodeSent }) {
  const { t } = useTranslation();
  const { user } = useMembership();
  const start = useStartEmailChangeMutation();
  const submitForm = form.handleSubmit(({ email }) =>
    start.mutate(email.trim(), {
      onSuccess: onCodeSent,
      onError: (error) => form.setError('email', { message: getFieldErrorMessage(error, 'email') }),
    }),
  );
  return (
    <ScrollContent gap={14}>
      <RowGroup>
        <ListRow icon="mail" title={t('profile.email.current')} subtitle={user.email} />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="email"
        rules={{ validate: (text) => isEmailAddress(text.trim()) || t('profile.email.invalid') }}
        label={t('profile.email.field')}
        hint={t('profile.email.hint')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('profile.email.sendCode')}
        requiresConnection
        isPending={start.isPending}
        onPress={submitForm}
      />
      <Text variant="caption" color="textMuted" className="px-1 text-center">
        {t('profile.email.visibility')}
      </Text>
    </ScrollContent>
  );
}
