import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AttachmentField } from '@/components/attachments/AttachmentField';
import { CheckboxRow, ChipGroup, DateField, Field, TextField } from '@/components/ui';
import { getOutlineClasses } from '@/components/ui/Field';
import { toDate, toDayKey } from '@/lib/time/dates';

import { formatAnswer, getFieldType, MAX_LONG_TEXT_LENGTH, MAX_TEXT_LENGTH } from '../answers';

// The decimal pad of iOS has no minus sign.
const NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });
const MAX_NUMBER_LENGTH = 30;
// A text answer starts one line high and grows with its content.
const TEXT_INPUT_STYLE = { minHeight: 48, paddingTop: 14, paddingBottom: 14 };

function TextInput({ value = '', onChange, ...fieldProps }) {
  return <TextField {...fieldProps} multiline value={value} onChangeText={onChange} />;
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

function CheckboxInput({ value = false, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View className={getOutlineClasses({ hasError: fieldProps.error })}>
        <CheckboxRow
          label={t('forms.checked')}
          accessibilityLabel={fieldProps.label}
          isChecked={value}
          onChange={onChange}
        />
      </View>
    </Field>
  );
}

function MultipleChoiceInput({ options, value = [], onChange, ...fieldProps }) {
  const { t } = useTranslation();

  function setOption(option, isChecked) {
    const chosenOptions = isChecked ? [...value, option] : value.filter((item) => item !== option);
    onChange(chosenOptions.length > 0 ? chosenOptions : null);
  }

  return (
    <Field {...fieldProps} hint={t('forms.multipleHint')}>
      <View
        role="group"
        aria-label={fieldProps.label}
        className={getOutlineClasses({ hasError: fieldProps.error })}
      >
        {options.map((option) => (
          <CheckboxRow
            key={option}
            label={option}
            isChecked={value.includes(option)}
            onChange={(isChecked) => setOption(option, isChecked)}
          />
        ))}
      </View>
    </Field>
  );
}

export function FieldInput({ draftKey, field, ...valueProps }) {
  const props = { label: field.label, isOptional: !field.required, ...valueProps };
  switch (getFieldType(field)) {
    case 'long_text':
      return <TextInput {...props} maxLength={MAX_LONG_TEXT_LENGTH} />;
    case 'amount':
      return <NumberInput {...props} placeholder={formatAnswer(field, 0)} />;
    case 'checkbox':
      return <CheckboxInput {...props} />;
    case 'multiple':
      return <MultipleChoiceInput {...props} options={field.options} />;
    case 'number':
      return <NumberInput {...props} />;
    case 'date':
      return <DateInput {...props} />;
    case 'choice':
      return <ChoiceInput {...props} options={field.options} />;
    case 'photo':
    case 'document':
      return <AttachmentField {...props} kind={field.kind} pickerId={`${draftKey}:${field.key}`} />;
    default:
      return <TextInput {...props} maxLength={MAX_TEXT_LENGTH} style={TEXT_INPUT_STYLE} />;
  }
}
