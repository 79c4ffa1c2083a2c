import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { getLocaleSettings } from '@/lib/locale/locale';
import { capitalizeText } from '@/lib/locale/text';
import { formatLongDay, formatTime } from '@/lib/time/dates';
import { useServices } from '@/services/ServicesContext';
import { usePalette } from '@/theme/ThemeProvider';

import { Field, getOutlineClasses } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MODES = {
  date: { icon: 'calendar', formatValue: formatLongDay },
  time: { icon: 'clock', formatValue: formatTime },
};

/** Picks a Date with the platform's picker. With `isOptional`, Clear calls `onChange(null)`. */
export function DateField({
  label,
  placeholder,
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  isOptional,
  error,
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { DateTimePicker } = useServices();
  // The value that the open picker starts from when the field is empty; null while closed.
  const [pickerDefault, setPickerDefault] = useState(null);
  const { icon, formatValue } = MODES[mode];
  const text = value ? capitalizeText(formatValue(value)) : placeholder;

  function togglePicker() {
    Keyboard.dismiss();
    const initialValue = clamp(new Date(), {
      start: minimumDate ?? minTime,
      end: maximumDate ?? maxTime,
    });
    setPickerDefault(pickerDefault ? null : initialValue);
    // iOS reports only a changed value, so the preselected one could not be chosen otherwise.
    if (!pickerDefault && !value && Platform.OS === 'ios') onChange(initialValue);
  }

  return (
    <Field label={label} isOptional={isOptional} error={error}>
      <View
        className={`min-h-[52px] flex-row ${getOutlineClasses({ hasError: error, isFocused: pickerDefault })}`}
      >
        <Touchable
          label={`${label}: ${text}`}
          onPress={togglePicker}
          className="flex-1 flex-row items-center gap-3 px-3.5 py-3"
        >
          <Text color={value ? 'text' : 'textMuted'} className="flex-1">
            {text}
          </Text>
          <Icon name={icon} />
        </Touchable>
        {isOptional && value && (
          <Touchable
            label={t('common.clear', { label })}
            onPress={() => onChange(null)}
            className="items-center justify-center"
          >
            <Icon name="x" color="textMuted" />
          </Touchable>
        )}
      </View>
      {pickerDefault && (
        <DateTimePicker
          mode={mode}
          value={value ?? pickerDefault}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={getLocaleSettings().languageTag}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          accentColor={palette.primaryText}
          onChange={onChange}
          onClose={() => setPickerDefault(null)}
        />
      )}
    </Field>
  );
}
