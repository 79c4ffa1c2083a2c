import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ConfirmButton';

import { useDisconnectMutation } from '../healthApi';

export function DisconnectButton({ onDisconnected }) {
  const { t } = useTranslation();
  const disconnection = useDisconnectMutation();
  return (
    <ConfirmButton
      label={t('challenges.disconnect.action')}
      confirmation={{
        title: t('challenges.disconnect.title'),
        message: t('challenges.disconnect.message'),
        confirmLabel: t('challenges.disconnect.confirm'),
      }}
      requiresConnection
      isPending={disconnection.isPending}
      onConfirm={() => disconnection.mutate(undefined, { onSuccess: onDisconnected })}
    />
  );
}
