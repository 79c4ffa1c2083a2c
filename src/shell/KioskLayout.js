import { router, Stack, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useSessionState } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { ThemedStack } from './ThemedStack';
import { TransientProviders } from './TransientProviders';

// Long enough for an administrator to fetch the e-mailed code on another device.
const SIGN_IN_STEP_TIMEOUT_MS = 180_000;

export function KioskLayout() {
  const { screenWakeLock, crashReporter } = useServices();
  const kiosk = useSessionState((state) => state.kiosk);
  const pathname = usePathname();

  useEffect(() => {
    screenWakeLock.acquireLock().catch(crashReporter.recordError);
    return () => {
      screenWakeLock.releaseLock().catch(crashReporter.recordError);
    };
  }, [screenWakeLock, crashReporter]);

  useEffect(() => {
    if (!pathname.startsWith('/kiosk/')) return undefined;
    const timeoutId = setTimeout(() => router.dismissTo('/kiosk'), SIGN_IN_STEP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [pathname]);

  if (!kiosk) return null;
  return (
    <TransientProviders>
      <ThemedStack>
        <Stack.Screen name="kiosk/index" />
      </ThemedStack>
    </TransientProviders>
  );
}
