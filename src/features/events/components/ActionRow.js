import { View } from 'react-native';

import { Button, ListRow } from '@/components/ui';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

/** A ListRow whose `action` (Button props) replaces `status`, below it on a narrow screen. */
export function ActionRow({ action, status, ...rowProps }) {
  const isNarrow = useIsNarrow();
  const button = action && <Button tone="soft" size="small" {...action} />;
  return (
    <View>
      <ListRow
        iconTone="soft"
        status={!button && status}
        trailing={!isNarrow && button}
        {...rowProps}
      />
      {button && isNarrow && <View className="px-4 pb-3">{button}</View>}
    </View>
  );
}
