import { View } from 'react-native';

import { Button, ListRow } from '@/components/ui';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

/** A ListRow with an optional `action` (Button props), which is below it on a narrow screen. */
export function ActionRow({ action, trailing, ...rowProps }) {
  const isNarrow = useIsNarrow();
  const button = action && <Button tone="soft" size="small" {...action} />;
  return (
    <View>
      <ListRow iconTone="soft" trailing={button && !isNarrow ? button : trailing} {...rowProps} />
      {button && isNarrow && <View className="px-4 pb-3">{button}</View>}
    </View>
  );
}
