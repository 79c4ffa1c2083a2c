import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDepartureMutation } from '../api';
import { Confirmation } from './Confirmation';
import { VisitorForm } from './VisitorForm';

export function DepartureStep({ onBack, onReset }) {
  const { t } = useTranslation();
  const [isNameShared, setIsNameShared] = useState(false);
  const [hasLeft, setHasLeft] = useState(false);
  const departure = useDepartureMutation({ onAmbiguousName: () => setIsNameShared(true) });

  if (hasLeft) {
    return (
      <Confirmation
        subtitle={t('kiosk.departure.done')}
        message={t('kiosk.departure.doneMessage')}
        onReset={onReset}
      />
    );
  }
  return (
    <VisitorForm
      step="departure"
      hasDetails={isNameShared}
      mutation={departure}
      onSuccess={() => setHasLeft(true)}
      onBack={onBack}
      onReset={onReset}
    />
  );
}
