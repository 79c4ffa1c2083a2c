import { Redirect } from 'expo-router';

import { useSessionState } from '@/lib/session/hooks';
import { selectSessionPhase } from '@/lib/session/selectors';

import { NotFoundScreen } from './NotFoundScreen';

export function UnknownLinkScreen() {
  const phase = useSessionState(selectSessionPhase);
  // NotFoundScreen leads to Home, which is guarded until sign-in is complete.
  return phase === 'ready' ? <NotFoundScreen /> : <Redirect href="/sign-in" />;
}
