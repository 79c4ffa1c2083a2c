import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet, ListRow, RowGroup } from '@/components/ui';
import { permissionStore, useNotificationPermission } from '@/lib/device/notificationPermission';

function closeOffer() {
  permissionStore.setState({ isOfferOpen: false });
}

/** Explains notifications before the system's prompt. `offerPermission` opens it. */
export function PermissionSheet() {
  const { t } = useTranslation();
  const { requestPermission } = useNotificationPermission();
  const isOpen = useStore(permissionStore, (state) => state.isOfferOpen);
  useEffect(() => closeOffer, []);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      tone="primary"
      title={t('notifications.offer.title')}
      message={t('notifications.offer.message')}
      confirmLabel={t('notifications.permission.allow')}
      cancelLabel={t('notifications.offer.decline')}
      onConfirm={requestPermission}
      onClose={closeOffer}
    >
      <RowGroup>
        <ListRow icon="bell" iconTone="soft" title={t('notifications.offer.reminders')} />
        <ListRow icon="calendar" iconTone="soft" title={t('notifications.offer.waitlist')} />
        <ListRow icon="clock" iconTone="soft" title={t('notifications.offer.changes')} />
      </RowGroup>
    </ConfirmSheet>
  );
}
