import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useSession, useSessionState } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { useKioskStatusPolling } from '../api';
import { ArrivalStep } from '../components/ArrivalStep';
import { DepartureStep } from '../components/DepartureStep';
import { DisabledMessage } from '../components/DisabledMessage';
import { KioskStart } from '../components/KioskStart';

function KioskSteps() {
  const [step, setStep] = useState('start');
  const { setVisitorLanguage } = useSession().languagePreference;
  const resetKiosk = useCallback(() => {
    setStep('start');
    setVisitorLanguage(null);
  }, [setVisitorLanguage]);
  useEffect(() => () => setVisitorLanguage(null), [setVisitorLanguage]);
  const stepProps = { onBack: () => setStep('start'), onReset: resetKiosk };

  if (step === 'arrival') return <ArrivalStep {...stepProps} />;
  if (step === 'departure') return <DepartureStep {...stepProps} />;
  return (
    <KioskStart
      onArrive={() => setStep('arrival')}
      onLeave={() => setStep('departure')}
      onReset={resetKiosk}
    />
  );
}

export function KioskScreen() {
  const { backHandler } = useServices();
  const isRevoked = useSessionState((state) => state.kiosk?.isRevoked);
  const isModuleDisabled = useSessionState((state) => state.kiosk?.isModuleDisabled);
  useKioskStatusPolling();

  useFocusEffect(
    useCallback(() => {
      // Unhandled, Android's Back closes the app.
      const subscription = backHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }, [backHandler]),
  );

  return isRevoked || isModuleDisabled ? <DisabledMessage isRevoked={isRevoked} /> : <KioskSteps />;
}
