import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Text } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatLongDay } from '@/lib/time/dates';
import { showToast } from '@/lib/ui/toast';

import { useCancelDeletionMutation, useDependantDeletionMutation } from '../api';

function showCancelledToast() {
  showToast(i18n.t('privacy.deletion.cancelled'), { icon: 'check' });
}

function DeletionCard({ title, status, detail, isCancelling, onCancel }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="clock" tone="warning" />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" weight="bold" color="warning">
            {status}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </View>
      <Button
        label={t('privacy.deletion.cancel')}
        size="small"
        requiresConnection
        isPending={isCancelling}
        onPress={onCancel}
      />
    </Card>
  );
}

export function PendingDeletionCard({ request }) {
  const { t } = useTranslation();
  const cancellation = useCancelDeletionMutation(showCancelledToast);
  const scope = request.tenantId ? 'tenant' : 'account';
  return (
    <DeletionCard
      title={t(`privacy.deletion.${scope}.title`, { name: request.tenantName })}
      status={
        request.isPostponed
          ? t('privacy.deletion.postponed')
          : t('privacy.deletion.completesOn', { date: formatLongDay(request.completesAt) })
      }
      detail={t('privacy.deletion.requestedOn', { date: formatLongDay(request.requestedAt) })}
      isCancelling={cancellation.isPending}
      onCancel={() => cancellation.mutate(request.id)}
    />
  );
}

export function PendingDependantDeletionCard({ dependant: { id, name, deletionDueAt } }) {
  const { t } = useTranslation();
  const deletion = useDependantDeletionMutation(id, showCancelledToast);
  return (
    <DeletionCard
      title={t('privacy.deletion.dependant.title', { name })}
      status={t('privacy.deletion.completesOn', { date: formatLongDay(deletionDueAt) })}
      detail={t('privacy.deletion.dependant.pendingText')}
      isCancelling={deletion.isPending}
      onCancel={() => deletion.mutate(false)}
    />
  );
}
