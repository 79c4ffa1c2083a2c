import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LinkedText } from '@/components/LinkedText';
import { Button, ButtonRow, Card, Sheet } from '@/components/ui';

import { TaskFields } from './TaskFields';
import { useTaskMutation } from '../api';
import { formatTaskSource } from '../formatting';
import { buildUpdate } from '../taskChanges';
import { buildEditedValues, buildFormValues, hasEditableNotes } from '../taskForm';

function TaskEditor({ task, isOpen, onClose, onDelete }) {
  const { t } = useTranslation();
  const mutation = useTaskMutation();
  const values = useMemo(() => buildFormValues(task), [task]);
  const { control, handleSubmit, reset } = useForm({
    values,
    resetOptions: { keepDirtyValues: true },
  });
  useEffect(() => {
    if (isOpen) reset(undefined, { keepDirtyValues: false });
  }, [isOpen, reset]);

  function closeSheet() {
    Keyboard.dismiss();
    onClose();
  }

  function handleDelete() {
    closeSheet();
    onDelete(task);
  }

  const submitForm = handleSubmit((formValues) => {
    const update = buildUpdate(task, buildEditedValues(formValues, task));
    const change = { ...update, reminderChoice: formValues.reminderChoice };
    mutation.mutate(change, { onSuccess: closeSheet });
  });
  const message = task.source === 'assigned' ? t('tasks.form.assigned') : formatTaskSource(task);

  const footer = (
    <ButtonRow>
      <Button
        requiresConnection
        label={t('common.delete')}
        icon="trash-2"
        tone="danger"
        className="flex-1"
        onPress={handleDelete}
      />
      <Button
        requiresConnection
        label={t('common.save')}
        isPending={mutation.isPending}
        className="flex-1"
        onPress={submitForm}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      footer={footer}
      title={t('tasks.form.editTitle')}
      message={message}
    >
      {!hasEditableNotes(task) && Boolean(task.notes) && (
        <Card>
          <LinkedText text={task.notes} />
        </Card>
      )}
      <TaskFields control={control} task={task} onSubmit={submitForm} />
    </Sheet>
  );
}

/** Open while there is a `task`. Closing it discards unsaved edits. */
export function EditTaskSheet({ task, ...props }) {
  const [lastTask, setLastTask] = useState(task);
  if (task && task !== lastTask) setLastTask(task);
  if (!lastTask) return null;
  return <TaskEditor key={lastTask.id} task={lastTask} isOpen={Boolean(task)} {...props} />;
}
