import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** `link` is `{label, onPress}`, at the right like `detail`. */
export function SectionHeading({ title, detail, link }) {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pb-2.5 pt-3">
      <Text role="heading" variant="label" color="primaryText" className="shrink">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      {link && (
        <Touchable onPress={link.onPress} className="-my-3 items-end justify-center">
          <Text variant="caption" color="textMuted">
            {link.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({ children, ...headingProps }) {
  return (
    <View>
      <SectionHeading {...headingProps} />
      <View className="gap-2">{children}</View>
    </View>
  );
}
