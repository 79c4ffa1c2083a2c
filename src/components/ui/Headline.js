import { View } from 'react-native';

import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { Text } from './Text';

// A longer title would take more than two lines at the display size.
const MAX_DISPLAY_LENGTH = 44;

/** The large heading inside a screen: a capital `eyebrow`, a bold line, then a light line. */
export function Headline({ eyebrow, title, subtitle }) {
  const variant = useIsNarrow() || title.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  return (
    <View className="px-1 pb-1">
      {Boolean(eyebrow) && (
        <Text variant="label" color="primaryText" className="pb-1.5">
          {eyebrow}
        </Text>
      )}
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant={variant} weight="light">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
