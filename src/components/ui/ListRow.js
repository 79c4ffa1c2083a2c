import { View } from 'react-native';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a RowGroup or QueryList. With `onPress` the whole row is one control and `trailing`
 * defaults to a chevron, so `leading` and `trailing` must not contain controls then.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'muted',
  leading,
  trailing,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined;
  return (
    <Container onPress={onPress} className="flex-row items-center gap-3 px-4 py-3" {...props}>
      {icon ? <IconCircle icon={icon} tone={iconTone} /> : leading}
      <View className="min-h-11 flex-1 justify-center gap-0.5">
        <Text variant="rowTitle">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="textMuted" /> : trailing}
    </Container>
  );
}
