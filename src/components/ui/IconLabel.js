import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function IconLabel({ icon, label, color = 'textMuted', weight }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon isInline name={icon} size={14} color={color} />
      <Text variant="caption" color={color} weight={weight} className="min-w-0 shrink">
        {label}
      </Text>
    </View>
  );
}
