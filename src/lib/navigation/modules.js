/** Every module, in display order. A module without a tab has a tile on Home. */
export const MODULES = [
  { key: 'events', path: '/events', icon: 'calendar', hasTab: true },
  { key: 'tasks', path: '/tasks', icon: 'check-circle', hasTab: true },
  { key: 'news', path: '/news', icon: 'radio' },
  { key: 'meetings', path: '/meetings', icon: 'users' },
  { key: 'bookings', path: '/bookings', icon: 'clock' },
  { key: 'forms', path: '/forms', icon: 'edit-3' },
  { key: 'challenges', path: '/challenges', icon: 'award' },
  { key: 'files', path: '/files', icon: 'folder' },
  { key: 'knowledge', path: '/knowledge', icon: 'book-open' },
  // Metro reserves /assets.
  { key: 'assets', path: '/my-assets', icon: 'package' },
  { key: 'locations', path: '/locations', icon: 'map-pin' },
  { key: 'visits', path: '/visits', icon: 'user-check' },
];

export function isModuleEnabled(tenant, moduleKey) {
  return tenant.enabledModules.includes(moduleKey);
}

export function listEnabledModules(tenant) {
  return MODULES.filter(({ key }) => isModuleEnabled(tenant, key));
}

/** Returns the module that owns `routeName`, such as 'events/[id]', if any does. */
export function findRouteModule(routeName) {
  return MODULES.find(({ path }) => path === `/${routeName.split('/')[0]}`);
}
