/** Every module, in display order. A module without a tab has a tile on Home. */
export const MODULES = [{ key: 'events', path: '/events', icon: 'calendar', hasTab: true }];

export function isModuleEnabled(tenant, moduleKey) {
  return tenant.enabledModules.includes(moduleKey);
}

export function listEnabledModules(tenant) {
  return MODULES.filter(({ key }) => isModuleEnabled(tenant, key));
}

export function getModule(moduleKey) {
  return MODULES.find(({ key }) => key === moduleKey);
}

/** Returns the module that owns `routeName`, such as 'events/[id]', if any does. */
export function findRouteModule(routeName) {
  return MODULES.find(({ path }) => path === `/${routeName.split('/')[0]}`);
}
