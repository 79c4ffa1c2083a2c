import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@/components/ui';
import { requireText } from '@/lib/ui/formRules';

import { useRenameMutation } from '../api';

const DISPLAY_NAME_MAX_LENGTH = 100;

/** `form` is a `useForm` result with the field `displayName`. */
export function NameForm({ form, submitLabel, onSaved }) {
  const { t } = useTranslation();
  const rename = useRenameMutation();
  const submitForm = form.handleSubmit((values) => rename.mutate(values, { onSuccess: onSaved }));
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        rules={requireText(t('profile.name.required'))}
        label={t('profile.name.field')}
        hint={t('profile.name.hint')}
        maxLength={DISPLAY_NAME_MAX_LENGTH}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={submitLabel}
        requiresConnection
        isPending={rename.isPending}
        onPress={submitForm}
      />
    </>
  );
}
