import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TenantHeader } from '@/components/TenantHeader';
import { IconButton } from '@/components/ui';
import { useSessionState } from '@/lib/session/hooks';
import { selectBrandTenant } from '@/lib/session/selectors';

export function KioskHeader() {
  const { t } = useTranslation();
  return (
    <TenantHeader tenant={useSessionState(selectBrandTenant)}>
      <IconButton
        icon="lock"
        label={t('kiosk.exit')}
        onPress={() => router.navigate('/kiosk/exit')}
      />
    </TenantHeader>
  );
}
