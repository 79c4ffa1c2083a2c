import { View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

export function CountBadge({ count }) {
  if (!count) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5">
      <Text variant="badge" color="onPrimary">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
