import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TenantHeader } from '@/components/TenantHeader';
import { IconButton, Screen } from '@/components/ui';
import { useSessionState } from '@/lib/session/hooks';
import { selectBrandTenant } from '@/lib/session/selectors';

import { BrandPanel } from './BrandPanel';

const MIN_TABLET_SIDE_LENGTH = 600;
const SIDE_PANEL_STYLE = { width: '46%', padding: 16 };

function getLayoutName({ width, height }) {
  if (Math.min(width, height) < MIN_TABLET_SIDE_LENGTH) return 'phone';
  return width > height ? 'landscape' : 'portrait';
}

/** A branded Screen: under a header on a phone, and under or beside a panel on a tablet. */
export function KioskFrame({ footer, children }) {
  const { t } = useTranslation();
  const tenant = useSessionState(selectBrandTenant);
  const layoutName = getLayoutName(useWindowDimensions());
  const exitButton = (
    <IconButton
      icon="lock"
      label={t('kiosk.exit')}
      onPress={() => router.navigate('/kiosk/exit')}
    />
  );
  const panel = <BrandPanel tenant={tenant}>{exitButton}</BrandPanel>;
  const headers = {
    phone: <TenantHeader tenant={tenant}>{exitButton}</TenantHeader>,
    portrait: <View className="p-4">{panel}</View>,
  };
  return (
    <View className="flex-1 flex-row bg-background">
      {layoutName === 'landscape' && (
        <SafeAreaView edges={['top', 'bottom', 'left']} style={SIDE_PANEL_STYLE}>
          {panel}
        </SafeAreaView>
      )}
      <Screen header={headers[layoutName]} footer={footer}>
        {children}
      </Screen>
    </View>
  );
}
