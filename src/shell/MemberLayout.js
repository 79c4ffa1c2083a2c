import { Stack } from 'expo-router';

import { useSessionState } from '@/lib/session/hooks';
import { selectActiveMembership } from '@/lib/session/selectors';

import { LanguageBoundary } from './LanguageBoundary';
import { MembershipProvider } from './MembershipProvider';
import { ModuleGate } from './ModuleGate';
import { MembershipRuntimes } from './Runtimes';
import { ThemedStack } from './ThemedStack';

function renderGatedScreen({ route, children }) {
  const screen = <ModuleGate routeName={route.name}>{children}</ModuleGate>;
  // A remount would reset the tab navigator, so each tab has its own boundary.
  return route.name === '(tabs)' ? screen : <LanguageBoundary>{screen}</LanguageBoundary>;
}

export function MemberLayout() {
  const membership = useSessionState(selectActiveMembership);
  const user = useSessionState((state) => state.account?.user);
  if (!membership) return null;
  return (
    // The key remounts every screen on a switch, so none shows the previous tenant's data.
    <MembershipProvider key={membership.id} user={user} membership={membership}>
      <ThemedStack screenLayout={renderGatedScreen}>
        <Stack.Screen name="(tabs)" />
      </ThemedStack>
      <MembershipRuntimes />
    </MembershipProvider>
  );
}
