import { View } from 'react-native';

import { TenantLogo } from './TenantLogo';
import { Text } from './ui';

/** The organisation's logo and name. Children are the actions at the right. */
export function TenantHeader({ tenant, children }) {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2.5">
      <TenantLogo tenant={tenant} />
      <Text variant="rowTitle" weight="bold" numberOfLines={2} className="flex-1">
        {tenant.name}
      </Text>
      {children}
    </View>
  );
}
