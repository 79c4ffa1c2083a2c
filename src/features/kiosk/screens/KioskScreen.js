import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSessionState } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { ArrivalConfirmation } from '../components/ArrivalConfirmation';
import { ArrivalForm } from '../components/ArrivalForm';
import { RevocationMessage } from '../components/RevocationMessage';

export function KioskScreen() {
  const { backHandler } = useServices();
  const isRevoked = useSessionState((state) => state.kiosk?.isRevoked);
  const [formKey, setFormKey] = useState(0);
  const [notifiedHost, setNotifiedHost] = useState(null);

  const resetKiosk = useCallback(() => {
    setFormKey((key) => key + 1);
    setNotifiedHost(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      // Unhandled, Android's Back closes the app.
      const subscription = backHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }, [backHandler]),
  );

  if (isRevoked) return <RevocationMessage />;
  if (notifiedHost) return <ArrivalConfirmation host={notifiedHost} onReset={resetKiosk} />;
  return <ArrivalForm key={formKey} onArrived={setNotifiedHost} onReset={resetKiosk} />;
}
