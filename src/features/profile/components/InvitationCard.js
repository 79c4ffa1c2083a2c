import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TenantLogo } from '@/components/TenantLogo';
import { Button, ButtonRow, ConfirmSheet, ListRow } from '@/components/ui';

import { useAcceptInvitationMutation, useDeclineInvitationMutation } from '../api';

export function InvitationCard({ membership: { id, tenant }, logoSize }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptance = useAcceptInvitationMutation();
  const decline = useDeclineInvitationMutation();
  const { name } = tenant;
  return (
    <View className="rounded-card bg-surface pb-4">
      <ListRow
        title={name}
        subtitle={t('profile.organisations.invited')}
        leading={<TenantLogo tenant={tenant} size={logoSize} />}
      />
      <ButtonRow className="px-4">
        <Button
          label={t('profile.organisations.decline')}
          accessibilityLabel={t('profile.organisations.declineFrom', { name })}
          tone="muted"
          size="small"
          className="flex-1"
          requiresConnection
          isPending={decline.isPending}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={t('profile.organisations.accept')}
          accessibilityLabel={t('profile.organisations.acceptFrom', { name })}
          size="small"
          className="flex-1"
          requiresConnection
          isPending={acceptance.isPending}
          onPress={() => acceptance.mutate(id)}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profile.organisations.declineTitle')}
        message={t('profile.organisations.declineMessage', { name })}
        confirmLabel={t('profile.organisations.declineConfirm')}
        onConfirm={() => decline.mutate(id)}
      />
    </View>
  );
}
