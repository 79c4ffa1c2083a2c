import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useSessionState } from '@/lib/session/hooks';
import { selectBrandTenant, selectSessionPhase } from '@/lib/session/selectors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { FONT_ASSETS } from '@/theme/typography';

import { DoubleTapGuard } from './DoubleTapGuard';
import { AppRuntimes } from './Runtimes';
import { ThemedStack } from './ThemedStack';
import { ToastHost } from './ToastHost';
import { useSessionLifecycle } from './useSessionLifecycle';

export function RootLayout() {
  useSessionLifecycle();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  const phase = useSessionState(selectSessionPhase);
  const primaryColor = useSessionState((state) => selectBrandTenant(state)?.primaryColor);
  const isReady = phase !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider primaryColor={primaryColor}>
        <StatusBar style="auto" />
        <ThemedStack>
          <Stack.Protected guard={phase === 'kiosk'}>
            <Stack.Screen name="(kiosk)" />
          </Stack.Protected>
          {/* A link can open an undeclared route, so every other root route is declared here. */}
          <Stack.Protected guard={phase !== 'kiosk'}>
            <Stack.Protected guard={phase === 'ready'}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={phase !== 'ready'}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
            <Stack.Screen name="+not-found" />
            <Stack.Screen name="health-rationale" />
          </Stack.Protected>
        </ThemedStack>
        <AppRuntimes />
        <ToastHost />
        <DoubleTapGuard />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
