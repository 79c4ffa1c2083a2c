import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSessionState } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { useKioskStatusPolling } from '../api';
import { ArrivalStep } from '../components/ArrivalStep';
import { DepartureStep } from '../components/DepartureStep';
import { DisabledMessage } from '../components/DisabledMessage';
import { KioskStart } from '../components/KioskStart';

function KioskSteps() {
  const [step, setStep] = useState('start');
  const resetKiosk = useCallback(() => setStep('start'), []);

  if (step === 'arrival') return <ArrivalStep onReset={resetKiosk} />;
  if (step === 'departure') return <DepartureStep onReset={resetKiosk} />;
  return <KioskStart onArrive={() => setStep('arrival')} onLeave={() => setStep('departure')} />;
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
