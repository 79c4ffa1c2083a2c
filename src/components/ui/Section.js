import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeading({ title, detail }) {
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
    </View>
  );
}

export function Section({ title, detail, children }) {
  return (
    <View>
      <SectionHeading title={title} detail={detail} />
      <View className="gap-2">{children}</View>
    </View>
  );
}
