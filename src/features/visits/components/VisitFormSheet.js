import { startOfToday } from 'date-fns/startOfToday';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DateField, FormTextField, Sheet } from '@/components/ui';
import { pickChangedValues } from '@/lib/data/collections';
import { requireText } from '@/lib/ui/formRules';

import { NAME_MAX_LENGTH } from '../api';

function buildBody({ visitorName, company, expectedAt }) {
  return { visitorName, company, expectedAt: expectedAt.toISOString() };
}

/** The form's state lives outside the sheet, so dismissing the sheet keeps what was typed. */
export function VisitFormSheet({ defaultValues, mutation, submitLabel, onSaved, ...sheetProps }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setFocus } = useForm({
    values: defaultValues,
    resetOptions: { keepDirtyValues: true },
  });
  const {
    field: { value: expectedAt, onChange: setExpectedAt },
  } = useController({ control, name: 'expectedAt' });
  const textFieldProps = {
    control,
    maxLength: NAME_MAX_LENGTH,
    autoCapitalize: 'words',
    autoComplete: 'off',
  };

  const submitForm = handleSubmit((values) => {
    const body = buildBody(values);
    // An edit omits the values that the host left alone, so that it reverts no other change.
    const variables = values.id
      ? { ...pickChangedValues(body, buildBody(defaultValues)), id: values.id }
      : { ...body, id: mutation.getClientId(body) };
    mutation.mutate(variables, {
      onSuccess(visit) {
        reset(values, { keepDirtyValues: false });
        onSaved(visit);
      },
    });
  });

  return (
    <Sheet {...sheetProps}>
      <FormTextField
        {...textFieldProps}
        name="visitorName"
        rules={requireText(t('visits.form.nameRequired'))}
        label={t('visits.form.name')}
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('company')}
      />
      <FormTextField
        {...textFieldProps}
        name="company"
        label={t('visits.form.company')}
        isOptional
        enterKeyHint="done"
      />
      <DateField
        label={t('visits.form.day')}
        value={expectedAt}
        minimumDate={startOfToday()}
        error={mutation.error?.fieldErrors?.expectedAt?.[0]}
        onChange={setExpectedAt}
      />
      <DateField
        label={t('visits.form.time')}
        mode="time"
        value={expectedAt}
        onChange={setExpectedAt}
      />
      <Button
        label={submitLabel}
        className="mt-2"
        requiresConnection
        isPending={mutation.isPending}
        onPress={submitForm}
      />
    </Sheet>
  );
}
