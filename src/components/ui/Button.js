import { useIsOffline } from '@/lib/session/hooks';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

const HORIZONTAL_PADDING_CLASSES = { large: 'px-5', small: 'px-4' };
const VERTICAL_PADDING_CLASSES = { large: 'py-[15.5px]', small: 'py-2' };

function usePaddingClasses(size) {
  const horizontalClass = useIsNarrow() ? 'px-3.5' : HORIZONTAL_PADDING_CLASSES[size];
  const verticalClass = useHasLargeText() ? 'py-2' : VERTICAL_PADDING_CLASSES[size];
  return `${horizontalClass} ${verticalClass}`;
}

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
  const paddingClasses = usePaddingClasses(size);
  const isInactive = isDisabled || (requiresConnection && isOffline);
  const { className: toneClass, color } = TONES[isInactive ? 'inactive' : tone];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full ${paddingClasses} ${toneClass} ${className}`}
    >
      {isPending ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon isInline name={icon} size={18} color={color} />
      )}
      <Text weight="bold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
