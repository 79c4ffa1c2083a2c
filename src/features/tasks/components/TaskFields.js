import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import { DueFields } from './DueFields';
import { TITLE_MAX_LENGTH } from '../taskForm';

export function TaskFields({ control, autoFocus = false, onSubmit }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: (text) => text.trim() !== '' || t('tasks.form.titleRequired') }}
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titlePlaceholder')}
        maxLength={TITLE_MAX_LENGTH}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <DueFields control={control} />
    </>
  );
}
