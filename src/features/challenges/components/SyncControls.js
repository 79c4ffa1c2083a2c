import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/AlertCard';
import { Button, ConfirmSheet } from '@/components/ui';
import { showErrorToast, showToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { formatDailyLimit } from '../amounts';
import { formatDayList } from '../days';
import { useSyncMutation } from '../healthApi';
import { SyncSheet } from './SyncSheet';

const INSTALL_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

function PermissionDeniedWarning() {
  const { t } = useTranslation();
  const { healthSource } = useServices();
  return (
    <AlertCard
      icon="slash"
      title={t('challenges.sync.deniedTitle')}
      message={t('challenges.sync.deniedMessage')}
      action={{
        label: t('challenges.sync.openSettings'),
        onPress: () => healthSource.openSettings(),
      }}
    />
  );
}

/** The sync button with its sheet: consent, or the install link when `isInstalled` is false. */
export function SyncControls({ challenge, now, isInstalled }) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const sync = useSyncMutation(challenge);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [wasDenied, setWasDenied] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function showResult({ isDenied = false, syncedCount, excessiveDays }) {
    setWasDenied(isDenied);
    if (isDenied) return;
    if (excessiveDays.length > 0) {
      const limit = formatDailyLimit(challenge);
      showToast(t('challenges.sync.aboveLimit', { days: formatDayList(excessiveDays), limit }));
    } else {
      showToast(t('challenges.sync.synced', { count: syncedCount }), { icon: 'check' });
    }
  }

  function startSync(consent) {
    closeSheet();
    sync.mutate(consent, { onSuccess: showResult });
  }

  return (
    <>
      {wasDenied && <PermissionDeniedWarning />}
      <Button
        label={t('challenges.sync.action')}
        icon="refresh-cw"
        requiresConnection
        isPending={sync.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {isInstalled ? (
        <SyncSheet
          challenge={challenge}
          now={now}
          isOpen={isSheetOpen}
          onConsent={startSync}
          onClose={closeSheet}
        />
      ) : (
        <ConfirmSheet
          isOpen={isSheetOpen}
          title={t('challenges.sync.installTitle')}
          message={t('challenges.sync.installMessage')}
          confirmLabel={t('challenges.sync.install')}
          cancelLabel={t('challenges.sync.decline')}
          tone="primary"
          onConfirm={() => linkOpener.openUrl(INSTALL_URL).catch(showErrorToast)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
