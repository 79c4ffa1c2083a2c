import { findRouteModule } from '@/lib/navigation/modules';

// In foyer://events/1 the first path segment stands where an http URL has its host.
const URL_PREFIX_PATTERN = /^(https?:\/\/[^/]+|[\w.+-]+:)\/*/;

/**
 * Returns the path to open for a `url` whose route is guarded in the session's `phase`, and null
 * when the router handles `url` itself.
 */
export function getDeferredPath(url, phase) {
  const route = url?.replace(URL_PREFIX_PATTERN, '') ?? '';
  // A signed-in member accepts an invitation in the switcher.
  if (phase === 'ready')
    return route.startsWith('sign-in?invite=') ? '/settings/organisations' : null;
  const [routeName] = route.split('?');
  return routeName === 'notifications' || findRouteModule(routeName) ? `/${route}` : null;
}
