import { Stack } from 'expo-router';

import { useSessionState } from '@/lib/session/hooks';
import { selectSessionPhase } from '@/lib/session/selectors';

import { ThemedStack } from './ThemedStack';
import { TransientProviders } from './TransientProviders';

const ROUTE_NAMES_BY_PHASE = {
  signedOut: ['sign-in', 'code'],
  loadingAccount: ['loading'],
  needsName: ['welcome'],
  needsTenant: ['organisations', 'delete-account'],
};

export function AuthLayout() {
  const currentPhase = useSessionState(selectSessionPhase);
  if (!(currentPhase in ROUTE_NAMES_BY_PHASE)) return null;
  return (
    <TransientProviders>
      <ThemedStack>
        {Object.entries(ROUTE_NAMES_BY_PHASE).map(([phase, routeNames]) => (
          <Stack.Protected key={phase} guard={phase === currentPhase}>
            {routeNames.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
        ))}
      </ThemedStack>
    </TransientProviders>
  );
}
