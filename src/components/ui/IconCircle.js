import { View } from 'react-native';

import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { Icon } from './Icon';
import { TONES } from './tones';

export function IconCircle({ icon, tone = 'soft', size = 44 }) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} color={color} />
    </View>
  );
}

/** The IconCircle before a row's text. It is omitted with large text, which needs the width. */
export function RowIcon(props) {
  return useHasLargeText() ? null : <IconCircle {...props} />;
}
