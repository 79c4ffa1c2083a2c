import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AttachmentField } from '@/components/attachments/AttachmentField';
import { ChipGroup, DateField, Field, TextField } from '@/components/ui';
import { toDate, toDayKey } from '@/lib/time/dates';

import { MAX_TEXT_LENGTH } from '../answers';

// The decimal pad of iOS has no minus sign.
const NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });
const MAX_NUMBER_LENGTH = 30;
// A text answer starts one line high and grows with its content.
const TEXT_INPUT_STYLE = { minHeight: 48, paddingTop: 14, paddingBottom: 14 };

function TextInput({ value = '', onChange, ...fieldProps }) {
  return (
    <TextField
      {...fieldProps}
      multiline
      maxLength={MAX_TEXT_LENGTH}
      style={TEXT_INPUT_STYLE}
      value={value}
      onChangeText={onChange}
    />
  );
}

function NumberInput({ value = '', onChange, ...fieldProps }) {
  return (
    <TextField
      {...fieldProps}
      keyboardType={NUMBER_KEYBOARD}
      returnKeyType="done"
      autoCorrect={false}
      maxLength={MAX_NUMBER_LENGTH}
      value={value}
      onChangeText={onChange}
    />
  );
}

/** The value is a calendar day, never a timestamp, so a change of time zone cannot shift it. */
function DateInput({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <DateField
      {...fieldProps}
      placeholder={t('forms.chooseDate')}
      value={value ? toDate(value) : null}
      onChange={(date) => onChange(date && toDayKey(date))}
    />
  );
}

/** Tapping the selected option of an optional field clears it. */
function ChoiceInput({ options, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <ChipGroup
        label={fieldProps.label}
        options={options.map((option) => ({ value: option, label: option }))}
        value={value}
        onChange={(option) => onChange(fieldProps.isOptional && option === value ? null : option)}
      />
    </Field>
  );
}

export function FieldInput({ formId, field, ...valueProps }) {
  const props = { label: field.label, isOptional: !field.required, ...valueProps };
  switch (field.kind) {
    case 'number':
      return <NumberInput {...props} />;
    case 'date':
      return <DateInput {...props} />;
    case 'choice':
      return <ChoiceInput {...props} options={field.options} />;
    case 'photo':
    case 'document':
      return <AttachmentField {...props} kind={field.kind} pickerId={`${formId}:${field.key}`} />;
    default:
      return <TextInput {...props} />;
  }
}
