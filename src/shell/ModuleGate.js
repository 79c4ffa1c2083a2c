import { findRouteModule, isModuleEnabled } from '@/lib/navigation/modules';
import { useTenant } from '@/lib/session/hooks';

import { NotFoundScreen } from './NotFoundScreen';

/** Replaces the screen at `routeName` when its module is switched off. */
export function ModuleGate({ routeName, children }) {
  const tenant = useTenant();
  const routeModule = findRouteModule(routeName);
  return !routeModule || isModuleEnabled(tenant, routeModule.key) ? children : <NotFoundScreen />;
}
