import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TenantLogo } from '@/components/TenantLogo';
import { ConfirmSheet, IconCircle, ListRow, Spinner } from '@/components/ui';

import { useRequestDeletionMutation } from '../api';

/** `scope` is 'account', or 'tenant' or 'formerTenant' together with `tenant`. */
export function DeletionOption({ scope, tenant }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useRequestDeletionMutation();
  const getText = (key) => t(`privacy.deletion.${scope}.${key}`, { name: tenant?.name });
  return (
    <>
      <ListRow
        title={getText('title')}
        subtitle={getText('text')}
        leading={
          tenant ? <TenantLogo tenant={tenant} /> : <IconCircle icon="trash-2" tone="danger" />
        }
        trailing={deletion.isPending ? <Spinner /> : undefined}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={getText('confirmTitle')}
        message={getText('confirmText')}
        confirmLabel={t('privacy.deletion.confirm')}
        onConfirm={() => deletion.mutate(tenant?.id ?? null)}
      />
    </>
  );
}
