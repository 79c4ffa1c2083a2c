import { Pressable } from 'react-native';

import { recordPress } from '@/lib/ui/toast';

/** A control with a 44-point target and a pressed state. Without `label`, its text names it. */
export function Touchable({ label, role = 'button', className = '', ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      onPressIn={recordPress}
      {...props}
    />
  );
}
