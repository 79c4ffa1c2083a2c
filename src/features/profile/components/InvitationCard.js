import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TenantLogo } from '@/components/TenantLogo';
import { Button, ListRow } from '@/components/ui';

import { useAcceptInvitationMutation } from '../api';

export function InvitationCard({ membership: { id, tenant }, logoSize }) {
  const { t } = useTranslation();
  const acceptance = useAcceptInvitationMutation();
  return (
    <View className="rounded-card bg-surface pb-4">
      <ListRow
        title={tenant.name}
        subtitle={t('profile.organisations.invited')}
        leading={<TenantLogo tenant={tenant} size={logoSize} />}
      />
      <Button
        label={t('profile.organisations.accept')}
        accessibilityLabel={t('profile.organisations.acceptFrom', { name: tenant.name })}
        size="small"
        className="mx-4"
        requiresConnection
        isPending={acceptance.isPending}
        onPress={() => acceptance.mutate(id)}
      />
    </View>
  );
}
