import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { showToast } from '@/lib/ui/toast';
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
  const [blankVisit, setBlankVisit] = useState(null);
  // One id per guest: it keeps the form's text after a dismissal, and makes a retry idempotent.
  const unsavedIdRef = useRef(null);

  function openSheet() {
    unsavedIdRef.current ??= generateUuid();
    setBlankVisit(buildBlankVisit(unsavedIdRef.current));
    setIsOpen(true);
  }

  function handleSaved({ visitorName }) {
    unsavedIdRef.current = null;
    setIsOpen(false);
    showToast(t('visits.form.saved', { name: visitorName }), { icon: 'check' });
    onAdded();
  }

  return (
    <>
      <Button label={t('visits.add')} icon="user-plus" onPress={openSheet} />
      {blankVisit && (
        <VisitFormSheet
          key={blankVisit.id}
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
