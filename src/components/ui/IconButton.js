import { View } from 'react-native';

import { useIsOffline } from '@/lib/session/hooks';

import { CountBadge } from './CountBadge';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

/** With `requiresConnection`, the button looks inactive offline but stays tappable. */
export function IconButton({
  icon,
  label,
  tone = 'surface',
  badgeCount = 0,
  requiresConnection = false,
  ...props
}) {
  const isOffline = useIsOffline();
  return (
    <Touchable label={label} {...props}>
      <IconCircle icon={icon} tone={requiresConnection && isOffline ? 'inactive' : tone} />
      <View className="absolute -right-4 -top-1 w-11 items-center">
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}
