import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ConfirmSheet } from '@/components/ui';
import { toDate } from '@/lib/dates';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { useCancelVisitMutation, useUpdateVisitMutation } from '../api';
import { VisitFormSheet } from './VisitFormSheet';

export function ExpectedVisitActions({ visit: { id, visitorName, company, occursAt } }) {
  const { t } = useTranslation();
  const update = useUpdateVisitMutation();
  const cancellation = useCancelVisitMutation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  function cancelVisit() {
    cancellation.mutate(id, {
      onSuccess() {
        navigateBack();
        showToast(t('visits.cancel.done'), { icon: 'check' });
      },
    });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label={t('visits.cancel.action')}
        tone="danger"
        className="flex-1"
        requiresConnection
        isPending={cancellation.isPending}
        onPress={() => setOpenSheetName('cancel')}
      />
      <Button
        label={t('visits.form.editTitle')}
        className="flex-1"
        onPress={() => setOpenSheetName('edit')}
      />
      <VisitFormSheet
        isOpen={openSheetName === 'edit'}
        title={t('visits.form.editTitle')}
        submitLabel={t('common.save')}
        defaultValues={{ id, visitorName, company: company ?? '', expectedAt: toDate(occursAt) }}
        mutation={update}
        onSaved={closeSheet}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheetName === 'cancel'}
        title={t('visits.cancel.title')}
        message={t('visits.cancel.message', { name: visitorName })}
        confirmLabel={t('visits.cancel.confirm')}
        cancelLabel={t('visits.cancel.keep')}
        onConfirm={cancelVisit}
        onClose={closeSheet}
      />
    </View>
  );
}
