import { View } from 'react-native';

import { Card, RowIcon, Text } from './ui';

/** A card with an icon, a `title` and a `message`. Children, such as a button, go below them. */
export function MessageCard({ icon, tone, cardTone, title, message, children }) {
  return (
    <Card tone={cardTone} className="gap-3">
      <View accessible aria-live="polite" className="flex-row items-center gap-3">
        <RowIcon icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
