import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, Text } from '@/components/ui';
import { formatLongDay } from '@/lib/time/dates';
import { showToast } from '@/lib/ui/toast';

import { useCancelDeletionMutation } from '../api';

export function PendingDeletionCard({ request }) {
  const { t } = useTranslation();
  const cancellation = useCancelDeletionMutation(() =>
    showToast(t('privacy.deletion.cancelled'), { icon: 'check' }),
  );
  const scope = request.tenantId ? 'tenant' : 'account';
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="clock" tone="warning" />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle">
            {t(`privacy.deletion.${scope}.title`, { name: request.tenantName })}
          </Text>
          <Text variant="caption" weight="bold" color="warning">
            {request.isPostponed
              ? t('privacy.deletion.postponed')
              : t('privacy.deletion.completesOn', { date: formatLongDay(request.completesAt) })}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('privacy.deletion.requestedOn', { date: formatLongDay(request.requestedAt) })}
          </Text>
        </View>
      </View>
      <Button
        label={t('privacy.deletion.cancel')}
        size="small"
        requiresConnection
        isPending={cancellation.isPending}
        onPress={() => cancellation.mutate(request.id)}
      />
    </Card>
  );
}
