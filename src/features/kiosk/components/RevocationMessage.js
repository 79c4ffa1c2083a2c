import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent } from '@/components/ui';
import { useSession } from '@/lib/session/hooks';

import { KioskFrame } from './KioskFrame';

export function RevocationMessage() {
  const { t } = useTranslation();
  const { discardKiosk } = useSession().kioskMode;
  return (
    <KioskFrame>
      <ScrollContent>
        <EmptyState
          icon="power"
          tone="warning"
          title={t('kiosk.revoked.title')}
          message={t('kiosk.revoked.message')}
          action={{ label: t('kiosk.revoked.action'), tone: 'muted', onPress: discardKiosk }}
        />
      </ScrollContent>
    </KioskFrame>
  );
}
