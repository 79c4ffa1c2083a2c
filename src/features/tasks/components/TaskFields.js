import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { requireText } from '@/lib/ui/formRules';

import { DueFields } from './DueFields';
import { TITLE_MAX_LENGTH } from '../taskForm';

export function TaskFields({ control, autoFocus = false, onSubmit }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        rules={requireText(t('tasks.form.titleRequired'))}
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
