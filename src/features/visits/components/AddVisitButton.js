import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';

import { useCreateVisitMutation } from '../api';
import { VisitFormSheet } from './VisitFormSheet';

function buildBlankVisit(id) {
  const expectedAt = roundToNearestMinutes(new Date(), { nearestTo: 30, roundingMethod: 'ceil' });
  return { id, visitorName: '', company: '', expectedAt };
}

export function AddVisitButton({ onAdded }) {
  const { t } = useTranslation();
  const { generateUuid } = useServices();
  const creation = useCreateVisitMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [blankVisit, setBlankVisit] = useState(() => buildBlankVisit(generateUuid()));

  function handleSaved({ visitorName }) {
    setIsOpen(false);
    setBlankVisit(buildBlankVisit(generateUuid()));
    showToast(t('visits.form.saved', { name: visitorName }), { icon: 'check' });
    onAdded();
  }

  return (
    <>
      <Button label={t('visits.add')} icon="user-plus" onPress={() => setIsOpen(true)} />
      <VisitFormSheet
        isOpen={isOpen}
        title={t('visits.add')}
        message={t('visits.form.addMessage')}
        submitLabel={t('visits.form.submit')}
        defaultValues={blankVisit}
        mutation={creation}
        onSaved={handleSaved}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
