import { Pressable } from 'react-native';

import { recordTap } from '@/lib/ui/lastTap';
import { recordPress } from '@/lib/ui/toast';

/**
 * A control with a 44-point target and a pressed state. Without `label`, its text names it.
 * A double tap counts once, unless `isRepeatable`.
 */
export function Touchable({
  label,
  role = 'button',
  className = '',
  isRepeatable = false,
  onPress,
  ...props
}) {
  function handlePress(pressEvent) {
    if (!isRepeatable) recordTap(pressEvent);
    onPress?.(pressEvent);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      onPressIn={recordPress}
      onPress={handlePress}
      {...props}
    />
  );
}
