import { View } from 'react-native';

import { Button, Card, Icon, Text } from './ui';
import { TONES } from './ui/tones';

/** A tinted card that calls for attention. `title` and `action` (Button props) are optional. */
export function AlertCard({ icon = 'alert-triangle', tone = 'warning', title, message, action }) {
  const { color } = TONES[tone];
  return (
    <Card tone={tone} className="gap-3">
      <View accessible role="alert" aria-live="polite" className="flex-row items-center gap-3">
        <Icon name={icon} color={color} />
        <View className="flex-1 gap-0.5">
          {Boolean(title) && (
            <Text variant="rowTitle" color={color}>
              {title}
            </Text>
          )}
          <Text variant={title ? 'caption' : 'body'} color={color}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button tone="surface" size="small" {...action} />}
    </Card>
  );
}
