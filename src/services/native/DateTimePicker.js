import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

/** Mounting opens a dialog on Android and shows an inline control on iOS. */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
  onClose,
}) {
  const isInlineSpinner = Platform.OS === 'ios' && mode === 'time';
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={accentColor}
      display={Platform.OS === 'ios' ? IOS_DISPLAY_BY_MODE[mode] : 'default'}
      onDismiss={onClose}
      onValueChange={(event, date) => {
        if (!isInlineSpinner) onClose();
        onChange(date);
      }}
    />
  );
}
