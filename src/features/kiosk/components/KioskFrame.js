import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TenantHeader } from '@/components/TenantHeader';
import { IconButton, Screen } from '@/components/ui';
import { TextZoomContext } from '@/components/ui/Text';
import { useSessionState } from '@/lib/session/hooks';
import { selectBrandTenant } from '@/lib/session/selectors';

import { useKioskLayout } from '../useKioskLayout';
import { BrandPanel } from './BrandPanel';

// Visitors read a mounted tablet from further away than a phone.
const TABLET_TEXT_ZOOM = 1.3;
const SIDE_PANEL_STYLE = { width: '42%', padding: 16 };

/** A branded Screen: under a header on a phone, and under or beside a panel on a tablet. */
export function KioskFrame({ footer, children }) {
  const { t } = useTranslation();
  const tenant = useSessionState(selectBrandTenant);
  const layoutName = useKioskLayout();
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
      <TextZoomContext value={layoutName === 'phone' ? 1 : TABLET_TEXT_ZOOM}>
        <Screen header={headers[layoutName]} footer={footer}>
          {children}
        </Screen>
      </TextZoomContext>
    </View>
  );
}
