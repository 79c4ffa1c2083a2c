import { useIsOffline } from '@/lib/session/hooks';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

const SIZE_CLASSES = { large: 'px-5 py-[15.5px]', small: 'px-4 py-2' };
const NARROW_SIZE_CLASSES = { large: 'px-3.5 py-[15.5px]', small: 'px-3.5 py-2' };

/** With `requiresConnection`, the button looks inactive offline but stays tappable. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  tone = 'primary',
  size = 'large',
  isPending = false,
  isDisabled = false,
  requiresConnection = false,
  className = '',
  onPress,
}) {
  const isOffline = useIsOffline();
  const sizeClasses = useIsNarrow() ? NARROW_SIZE_CLASSES : SIZE_CLASSES;
  const isInactive = isDisabled || (requiresConnection && isOffline);
  const { className: toneClass, color } = TONES[isInactive ? 'inactive' : tone];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full ${sizeClasses[size]} ${toneClass} ${className}`}
    >
      {isPending ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
