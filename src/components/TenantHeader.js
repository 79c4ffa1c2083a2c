import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { joinDetails } from '@/lib/locale/text';
import { TEXT_STYLES } from '@/theme/typography';

import { TenantLogo } from './TenantLogo';
import { Icon, Text, Touchable } from './ui';
import { MAX_FONT_SCALES } from './ui/Text';

const CHEVRON_SIZE = 18;

function TenantName({ tenant, ...textProps }) {
  return (
    <Text
      variant="rowTitle"
      weight="bold"
      numberOfLines={2}
      className="shrink pl-3 pr-1"
      {...textProps}
    >
      {tenant.name}
    </Text>
  );
}

/** Wrapped text fills the row however short its lines are, so the chevron then moves to the logo. */
function SwitchButton({ tenant, onPress }) {
  const { t } = useTranslation();
  // Screen renders its header inside BarTextLimit.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.title);
  const [nameHeight, setNameHeight] = useState(0);
  const isNameWrapped = Math.round(nameHeight / (TEXT_STYLES.rowTitle.lineHeight * fontScale)) > 1;
  const chevron = (
    <View testID="TenantChevron">
      <Icon name="chevron-down" size={CHEVRON_SIZE} />
    </View>
  );
  return (
    <Touchable
      label={joinDetails(tenant.name, t('home.switchOrganisation'))}
      onPress={onPress}
      className="shrink flex-row items-center"
    >
      <View>
        <TenantLogo tenant={tenant} />
        {isNameWrapped && (
          <View className="absolute -bottom-1.5 -right-1.5 rounded-full bg-surface p-0.5">
            {chevron}
          </View>
        )}
      </View>
      <TenantName
        tenant={tenant}
        onLayout={(event) => setNameHeight(event.nativeEvent.layout.height)}
      />
      {/* A constant width keeps the chevron's position from changing where the name wraps. */}
      <View style={{ width: CHEVRON_SIZE }}>{!isNameWrapped && chevron}</View>
    </Touchable>
  );
}

/** The organisation's logo and name, a button with `onSwitch`. Children are at the right. */
export function TenantHeader({ tenant, onSwitch, children }) {
  return (
    <View className="flex-row items-center justify-between gap-3 px-4 pb-3 pt-2.5">
      {onSwitch ? (
        <SwitchButton tenant={tenant} onPress={onSwitch} />
      ) : (
        <View className="shrink flex-row items-center">
          <TenantLogo tenant={tenant} />
          <TenantName tenant={tenant} />
        </View>
      )}
      {children}
    </View>
  );
}
