import { View } from 'react-native';

import { getInitials } from '@/lib/locale/text';

import { Text } from './Text';
import { TONES } from './tones';

export function Avatar({ name, tone = 'muted', size = 44 }) {
  const { className, color } = TONES[tone];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size }}
    >
      <Text
        variant={size > 48 ? 'heading' : 'caption'}
        weight="bold"
        color={color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
