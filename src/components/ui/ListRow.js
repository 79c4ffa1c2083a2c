import { View } from 'react-native';

import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { Icon } from './Icon';
import { RowIcon } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup or QueryList. With `onPress` the whole row is one control and `trailing`
 * defaults to a chevron, so `leading` and `trailing` must not contain controls then.
 * `status`, a pill or a button, is at the right, or below the text on a narrow screen.
 */
export function ListRow({
  title,
  subtitle,
  subtitleProps,
  icon,
  iconTone = 'muted',
  leading,
  status,
  trailing,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const isNarrow = useIsNarrow();
  const hasChevron = Boolean(onPress) && !status && trailing === undefined;
  return (
    <Container onPress={onPress} className="flex-row items-center gap-3 px-4 py-3" {...props}>
      {icon ? <RowIcon icon={icon} tone={iconTone} /> : leading}
      <View className="min-h-11 flex-1 justify-center gap-0.5">
        <Text variant="rowTitle">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted" {...subtitleProps}>
            {subtitle}
          </Text>
        )}
        {isNarrow && status && <View className="flex-row pt-1">{status}</View>}
      </View>
      {!isNarrow && status}
      {hasChevron ? <Icon name="chevron-right" color="textMuted" /> : trailing}
    </Container>
  );
}
