import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ConfirmButton';
import { Button, ButtonRow } from '@/components/ui';
import { navigateBack } from '@/lib/navigation/navigation';
import { toDate } from '@/lib/time/dates';
import { showToast } from '@/lib/ui/toast';

import { useArrivalMutation, useCancelVisitMutation, useUpdateVisitMutation } from '../api';
import { VisitFormSheet } from './VisitFormSheet';

export function ExpectedVisitActions({ visit: { id, visitorName, company, occursAt } }) {
  const { t } = useTranslation();
  const update = useUpdateVisitMutation();
  const arrival = useArrivalMutation();
  const cancellation = useCancelVisitMutation();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  function cancelVisit() {
    cancellation.mutate(
      { id },
      {
        onSuccess() {
          navigateBack();
          showToast(t('visits.cancel.done'), { icon: 'check' });
        },
      },
    );
  }

  return (
    <>
      <ButtonRow>
        <ConfirmButton
          label={t('visits.cancel.action')}
          confirmation={{
            title: t('visits.cancel.title'),
            message: t('visits.cancel.message', { name: visitorName }),
            confirmLabel: t('visits.cancel.confirm'),
            cancelLabel: t('visits.cancel.keep'),
          }}
          className="flex-1"
          requiresConnection
          isPending={cancellation.isPending}
          onConfirm={cancelVisit}
        />
        <Button
          label={t('visits.form.editTitle')}
          tone="muted"
          className="flex-1"
          onPress={() => setIsEditing(true)}
        />
      </ButtonRow>
      <VisitFormSheet
        isOpen={isEditing}
        title={t('visits.form.editTitle')}
        submitLabel={t('common.save')}
        defaultValues={{ id, visitorName, company: company ?? '', expectedAt: toDate(occursAt) }}
        mutation={update}
        onSaved={closeSheet}
        onClose={closeSheet}
      />

      <Button
        label={t('visits.arrival.action')}
        requiresConnection
        isPending={arrival.isPending}
        onPress={() => arrival.mutate({ id })}
      />
    </>
  );
}
