import { View } from 'react-native';

import { CountBadge } from './CountBadge';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone = 'surface', badgeCount = 0, ...props }) {
  return (
    <Touchable label={label} {...props}>
      <IconCircle icon={icon} tone={tone} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}
