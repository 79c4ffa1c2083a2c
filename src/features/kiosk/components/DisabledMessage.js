import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent } from '@/components/ui';
import { useSession } from '@/lib/session/hooks';

import { KioskFrame } from './KioskFrame';

/** A kiosk that is not revoked resumes by itself, so it offers visitors no way out. */
export function DisabledMessage({ isRevoked }) {
  const { t } = useTranslation();
  const { discardKiosk } = useSession().kioskMode;
  return (
    <KioskFrame>
      <ScrollContent>
        <EmptyState
          icon="power"
          tone="warning"
          title={t('kiosk.disabled.title')}
          message={t('kiosk.disabled.message')}
          action={
            isRevoked && { label: t('kiosk.disabled.action'), tone: 'muted', onPress: discardKiosk }
          }
        />
      </ScrollContent>
    </KioskFrame>
  );
}
