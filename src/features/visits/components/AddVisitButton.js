import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { showToast } from '@/lib/ui/toast';

import { useCreateVisitMutation } from '../api';
import { VisitFormSheet } from './VisitFormSheet';

function buildBlankVisit() {
  const expectedAt = roundToNearestMinutes(new Date(), { nearestTo: 30, roundingMethod: 'ceil' });
  return { visitorName: '', company: '', expectedAt };
}

export function AddVisitButton({ onAdded }) {
  const { t } = useTranslation();
  const creation = useCreateVisitMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [blankVisit, setBlankVisit] = useState(null);
  const [savedCount, setSavedCount] = useState(0);
  const [formKey, setFormKey] = useState(0);

  function openSheet() {
    // The form keeps its text after a dismissal, and is empty after a save.
    setFormKey(savedCount);
    setBlankVisit(buildBlankVisit());
    setIsOpen(true);
  }

  function handleSaved({ visitorName }) {
    setSavedCount((count) => count + 1);
    setIsOpen(false);
    showToast(t('visits.form.saved', { name: visitorName }), { icon: 'check' });
    onAdded();
  }

  return (
    <>
      <Button label={t('visits.add')} icon="user-plus" onPress={openSheet} />
      {blankVisit && (
        <VisitFormSheet
          key={formKey}
          isOpen={isOpen}
          title={t('visits.add')}
          message={t('visits.form.addMessage')}
          submitLabel={t('visits.form.submit')}
          defaultValues={blankVisit}
          mutation={creation}
          onSaved={handleSaved}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
