import { View } from 'react-native';

import { Text } from './Text';

/** The large heading inside a screen: a capital `eyebrow`, a bold line, then a light line. */
export function Headline({ eyebrow, title, subtitle }) {
  return (
    <View className="px-1 pb-1">
      {Boolean(eyebrow) && (
        <Text variant="label" color="primaryText" className="pb-1.5">
          {eyebrow}
        </Text>
      )}
      <Text role="heading" variant="display">
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="display" weight="light">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
