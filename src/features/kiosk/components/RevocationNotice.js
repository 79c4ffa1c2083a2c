import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useSession } from '@/lib/session/hooks';

import { KioskHeader } from './KioskHeader';

export function RevocationNotice() {
  const { t } = useTranslation();
  const { discardKiosk } = useSession().kioskMode;
  return (
    <Screen header={<KioskHeader />}>
      <ScrollContent>
        <EmptyState
          icon="power"
          tone="warning"
          title={t('kiosk.revoked.title')}
          message={t('kiosk.revoked.message')}
          action={{ label: t('kiosk.revoked.action'), tone: 'muted', onPress: discardKiosk }}
        />
      </ScrollContent>
    </Screen>
  );
}
