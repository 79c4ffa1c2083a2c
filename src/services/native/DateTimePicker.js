import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

/** The library's component would reset the open dialog's selection on every render. */
function AndroidPickerDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onChange,
  onClose,
}) {
  const finishPicking = useEffectEvent((date) => {
    onClose();
    if (date) onChange(date);
  });
  const getOptions = useEffectEvent(() => ({
    value,
    minimumDate,
    maximumDate,
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getOptions(),
      onValueChange: (event, date) => finishPicking(date),
      onDismiss: () => finishPicking(null),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** Stays open after a change, because iOS also reports each turn of the month and year wheels. */
function IosInlinePicker({ mode, value, minimumDate, maximumDate, locale, accentColor, onChange }) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      accentColor={accentColor}
      display={IOS_DISPLAY_BY_MODE[mode]}
      style={{ alignSelf: 'center' }}
      onValueChange={(event, date) => onChange(date)}
    />
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosInlinePicker : AndroidPickerDialog;
