import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ConfirmButton';
import { Button } from '@/components/ui';
import { navigateBack } from '@/lib/navigation/navigation';
import { toDate } from '@/lib/time/dates';
import { showToast } from '@/lib/ui/toast';

import { useCancelVisitMutation, useUpdateVisitMutation } from '../api';
import { VisitFormSheet } from './VisitFormSheet';

export function ExpectedVisitActions({ visit: { id, visitorName, company, occursAt } }) {
  const { t } = useTranslation();
  const update = useUpdateVisitMutation();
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
      <Button label={t('visits.form.editTitle')} tone="muted" onPress={() => setIsEditing(true)} />
      <ConfirmButton
        label={t('visits.cancel.action')}
        confirmation={{
          title: t('visits.cancel.title'),
          message: t('visits.cancel.message', { name: visitorName }),
          confirmLabel: t('visits.cancel.confirm'),
          cancelLabel: t('visits.cancel.keep'),
        }}
        requiresConnection
        isPending={cancellation.isPending}
        onConfirm={cancelVisit}
      />
      <VisitFormSheet
        isOpen={isEditing}
        title={t('visits.form.editTitle')}
        submitLabel={t('common.save')}
        defaultValues={{ id, visitorName, company: company ?? '', expectedAt: toDate(occursAt) }}
        mutation={update}
        onSaved={closeSheet}
        onClose={closeSheet}
      />
    </>
  );
}
