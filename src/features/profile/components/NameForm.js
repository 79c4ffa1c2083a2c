import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField } from '@/components/ui';

import { useRenameMutation } from '../api';

const DISPLAY_NAME_MAX_LENGTH = 100;

export function NameForm({ initialName = '', submitLabel, onSaved }) {
  const { t } = useTranslation();
  const rename = useRenameMutation();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: initialName } });
  const submitForm = handleSubmit((values) => rename.mutate(values, { onSuccess: onSaved }));
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: (text) => text.trim() !== '' || t('profile.name.required') }}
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
