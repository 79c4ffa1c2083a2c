import { getInviteCode } from '@/lib/navigation/inviteLinks';
import { findRouteModule } from '@/lib/navigation/modules';

// In foyer://events/1 the first path segment stands where an http URL has its host.
const URL_PREFIX_PATTERN = /^(https?:\/\/[^/]+|[\w.+-]+:)\/*/;

/**
 * Returns the path to open for a `url` whose route is guarded in the session's `phase`, and null
 * when the router handles `url` itself.
 */
export function getDeferredPath(url, phase) {
  if (phase === 'ready') {
    // A signed-in member accepts an invitation in the switcher.
    const inviteCode = getInviteCode(url);
    return inviteCode && `/settings/organisations?invite=${inviteCode}`;
  }
  const route = url?.replace(URL_PREFIX_PATTERN, '') ?? '';
  const [routeName] = route.split('?');
  return routeName === 'notifications' || findRouteModule(routeName) ? `/${route}` : null;
}
