import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { formatLongDay, formatTime } from '@/lib/dates';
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
  const [openedAt, setOpenedAt] = useState(null);
  const { icon, formatValue } = MODES[mode];
  const text = value ? formatValue(value) : placeholder;

  function togglePicker() {
    Keyboard.dismiss();
    setOpenedAt(openedAt ? null : new Date());
  }

  return (
    <Field label={label} isOptional={isOptional} error={error}>
      <View className={`flex-row ${getOutlineClasses({ hasError: error, isFocused: openedAt })}`}>
        <Touchable
          label={`${label}: ${text}`}
          onPress={togglePicker}
          className="flex-1 flex-row items-center gap-3 p-3.5"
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
      {openedAt && (
        <DateTimePicker
          mode={mode}
          value={value ?? openedAt}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accentColor={palette.primaryText}
          onChange={onChange}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </Field>
  );
}
