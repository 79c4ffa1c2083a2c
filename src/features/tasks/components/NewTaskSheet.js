import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { getLocaleSettings } from '@/lib/locale/locale';
import { getEntryTime } from '@/lib/queries/agenda';
import { useTenant } from '@/lib/session/hooks';
import { showToast } from '@/lib/ui/toast';

import { TaskFields } from './TaskFields';
import { useTaskMutation } from '../api';
import { createGroupSelector } from '../grouping';
import { buildCreation, buildTaskEntry } from '../taskChanges';
import { buildFormValues, buildTaskValues } from '../taskForm';

/** The form outlives the sheet, so a dismissed draft is still there when the sheet reopens. */
export function NewTaskSheet({ isOpen, showsTenant, onClose }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  const mutation = useTaskMutation();
  const { control, handleSubmit, reset } = useForm({ defaultValues: buildFormValues() });

  function handleCreated(task) {
    // The new row is often off-screen, so the toast names its group.
    const selectGroup = createGroupSelector(new Date(), getLocaleSettings().weekStartsOn);
    const groupKey = selectGroup(getEntryTime(buildTaskEntry(task)));
    showToast(t(`tasks.added.${groupKey}`), { icon: 'check' });
    Keyboard.dismiss();
    onClose();
    reset();
  }

  const submitForm = handleSubmit((formValues) => {
    const values = buildTaskValues(formValues);
    const id = mutation.getClientId(values);
    const change = { ...buildCreation(id, values), reminderChoice: formValues.reminderChoice };
    mutation.mutate(change, { onSuccess: handleCreated });
  });

  const footer = (
    <Button
      requiresConnection
      label={t('tasks.form.submit')}
      isPending={mutation.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      footer={footer}
      title={t('tasks.form.newTitle')}
      message={showsTenant ? t('tasks.form.inTenant', { name: tenant.name }) : undefined}
    >
      <TaskFields autoFocus control={control} onSubmit={submitForm} />
    </Sheet>
  );
}
