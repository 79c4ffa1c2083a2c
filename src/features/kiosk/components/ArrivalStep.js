import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArrivalMutation } from '../api';
import { Confirmation } from './Confirmation';
import { VisitorForm } from './VisitorForm';

export function ArrivalStep({ onBack, onReset }) {
  const { t } = useTranslation();
  const arrival = useArrivalMutation();
  const [notifiedHost, setNotifiedHost] = useState(null);

  if (notifiedHost) {
    return (
      <Confirmation
        subtitle={t('kiosk.arrival.done')}
        message={t('kiosk.arrival.doneMessage', { name: notifiedHost.displayName })}
        onReset={onReset}
      />
    );
  }
  return (
    <VisitorForm
      step="arrival"
      hasDetails
      mutation={arrival}
      onSuccess={setNotifiedHost}
      onBack={onBack}
      onReset={onReset}
    />
  );
}
