import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TenantLogo } from '@/components/TenantLogo';
import { Avatar, ConfirmSheet, IconCircle, ListRow, Spinner } from '@/components/ui';

import { useDependantDeletionMutation, useRequestDeletionMutation } from '../api';

function DeletionRow({ scope, name, leading, isPending, onConfirm }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const getText = (key) => t(`privacy.deletion.${scope}.${key}`, { name });
  return (
    <>
      <ListRow
        title={getText('title')}
        subtitle={getText('text')}
        leading={leading}
        trailing={isPending ? <Spinner /> : undefined}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={getText('confirmTitle')}
        message={getText('confirmText')}
        confirmLabel={t('privacy.deletion.confirm')}
        onConfirm={onConfirm}
      />
    </>
  );
}

/** `scope` is 'account', or 'tenant' or 'formerTenant' together with `tenant`. */
export function DeletionOption({ scope, tenant }) {
  const deletion = useRequestDeletionMutation();
  return (
    <DeletionRow
      scope={scope}
      name={tenant?.name}
      leading={
        tenant ? <TenantLogo tenant={tenant} /> : <IconCircle icon="trash-2" tone="danger" />
      }
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutate(tenant?.id ?? null)}
    />
  );
}

export function DependantDeletionOption({ dependant: { id, name } }) {
  const deletion = useDependantDeletionMutation(id);
  return (
    <DeletionRow
      scope="dependant"
      name={name}
      leading={<Avatar id={id} name={name} />}
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutate(true)}
    />
  );
}
