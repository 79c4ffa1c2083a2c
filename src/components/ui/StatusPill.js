import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export function StatusPill({ label, icon, tone = 'muted' }) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center justify-center gap-1 rounded-full px-2.5 py-1 ${className}`}
    >
      {icon && <Icon isInline name={icon} size={13} color={color} />}
      <Text variant="caption" weight="bold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
