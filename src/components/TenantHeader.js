import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/lib/locale/text';

import { TenantLogo } from './TenantLogo';
import { Icon, Text, Touchable } from './ui';

/** The organisation's logo and name, a button with `onSwitch`. Children are at the right. */
export function TenantHeader({ tenant, onSwitch, children }) {
  const { t } = useTranslation();
  const brand = (
    <>
      <TenantLogo tenant={tenant} />
      <Text variant="rowTitle" weight="bold" numberOfLines={2} className="shrink pl-3 pr-1">
        {tenant.name}
      </Text>
    </>
  );
  return (
    <View className="flex-row items-center justify-between gap-3 px-4 pb-3 pt-2.5">
      {onSwitch ? (
        <Touchable
          label={joinDetails(tenant.name, t('home.switchOrganisation'))}
          onPress={onSwitch}
          className="shrink flex-row items-center"
        >
          {brand}
          <Icon name="chevron-down" size={18} />
        </Touchable>
      ) : (
        <View className="shrink flex-row items-center">{brand}</View>
      )}
      {children}
    </View>
  );
}
