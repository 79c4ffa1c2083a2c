import { findRouteModule, listAvailableModules } from '@/lib/navigation/modules';
import { useMembership } from '@/lib/session/hooks';

import { NotFoundScreen } from './NotFoundScreen';

/** Replaces the screen at `routeName` when its module is not available to the member. */
export function ModuleGate({ routeName, children }) {
  const modules = listAvailableModules(useMembership());
  const routeModule = findRouteModule(routeName);
  return !routeModule || modules.includes(routeModule) ? children : <NotFoundScreen />;
}
