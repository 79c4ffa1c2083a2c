import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tick box with its label. The whole row is its target. */
export function CheckboxRow({ label, accessibilityLabel = label, isChecked, onChange }) {
  const boxClasses = isChecked ? 'border-primary bg-primary' : 'border-text-muted bg-transparent';
  return (
    <Touchable
      role="checkbox"
      label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      <View className={`h-6 w-6 items-center justify-center rounded-md border-2 ${boxClasses}`}>
        {isChecked && <Icon name="check" size={16} color="onPrimary" />}
      </View>
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
