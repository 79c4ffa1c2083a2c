import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isModuleEnabled, findTarget } from '@/lib/navigation/modules';
import { navigateTo } from '@/lib/navigation/navigation';
import { useSession, useTenant } from '@/lib/session/hooks';
import { showToast } from '@/lib/ui/toast';

import { useMarkReadMutation } from './api';

function appendAction(path, action) {
  if (!action) return path;
  return `${path}${path.includes('?') ? '&' : '?'}action=${encodeURIComponent(action)}`;
}

/**
 * Returns the function that marks a bell entry or push read and opens its target. It also takes a
 * local reminder's data, which has no `id`.
 */
export function useOpenNotification() {
  const { t } = useTranslation();
  const tenant = useTenant();
  const { connection } = useSession();
  // The member asked to open the target, so a failure only leaves the entry unread.
  const { mutate: markRead } = useMarkReadMutation({ meta: { hasOwnErrorDisplay: true } });

  return useCallback(
    ({ id, read, targetType, targetId, action }) => {
      if (id && !read && !connection.isOffline()) markRead({ id });
      const target = findTarget(targetType);
      if (target && isModuleEnabled(tenant, target.moduleKey)) {
        navigateTo(appendAction(target.getPath(targetId), action));
      } else {
        showToast(t('common.unavailable.title'));
      }
    },
    [connection, markRead, t, tenant],
  );
}
