import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AlertCard } from '@/components/AlertCard';
import { useMembership, useSessionState } from '@/lib/session/hooks';
import { formatLongDay } from '@/lib/time/dates';

export function PendingDeletionAlert() {
  const { t } = useTranslation();
  const ownDueAt = useSessionState((state) => state.account?.deletionDueAt);
  const dependant = useMembership()?.dependants.find(({ deletionDueAt }) => deletionDueAt);
  const dueAt = ownDueAt ?? dependant?.deletionDueAt;
  if (!dueAt) return null;
  return (
    <AlertCard
      icon="clock"
      title={t('profile.pendingDeletion.title')}
      message={t('profile.pendingDeletion.message', { date: formatLongDay(dueAt) })}
      action={{
        label: t('profile.pendingDeletion.action'),
        onPress: () => router.navigate('/settings/delete-data'),
      }}
    />
  );
}
