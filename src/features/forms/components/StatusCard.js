import { View } from 'react-native';

import { Card, IconCircle, Text } from '@/components/ui';

import { STATUS_STYLES } from '../statusStyles';

export function StatusCard({ status, title, message, children }) {
  return (
    <Card className="gap-3">
      <View accessible aria-live="polite" className="flex-row items-center gap-3">
        <IconCircle {...STATUS_STYLES[status]} />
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
