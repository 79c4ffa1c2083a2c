import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { requireText } from '@/lib/ui/formRules';

import { DueFields } from './DueFields';
import { NotesField } from './NotesField';
import { ReminderField } from './ReminderField';
import { hasEditableNotes, replaceLineBreaks, TITLE_MAX_LENGTH } from '../taskForm';

// The title is `multiline` only to wrap, so it starts at the height of a single-line field.
const TITLE_STYLE = { minHeight: 48, textAlignVertical: 'center' };

/** `task` is undefined for a new one. */
export function TaskFields({ control, task, autoFocus = false, onSubmit }) {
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
        normalizeText={replaceLineBreaks}
        multiline
        style={TITLE_STYLE}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={onSubmit}
      />
      {hasEditableNotes(task) && <NotesField control={control} />}
      <DueFields control={control} />
      {!task?.done && <ReminderField control={control} taskId={task?.id} />}
    </>
  );
}
