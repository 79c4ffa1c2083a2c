import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isModuleEnabled, findTarget } from '@/lib/navigation/modules';
import { navigateTo } from '@/lib/navigation/navigation';
import { useTenant } from '@/lib/session/hooks';
import { showToast } from '@/lib/ui/toast';

import { useMarkEntryRead } from './readState';

function appendAction(path, action) {
  if (!action) return path;
  return `${path}${path.includes('?') ? '&' : '?'}action=${encodeURIComponent(action)}`;
}

/**
 * Returns the function that marks a bell entry or push read and opens its target. It also takes a
 * local reminder's data, a test push or an e-mail's link, which have no `id`.
 */
export function useOpenNotification() {
  const { t } = useTranslation();
  const tenant = useTenant();
  const markEntryRead = useMarkEntryRead();

  return useCallback(
    ({ id, read, isTest, isWithdrawn, targetType, targetId, action }) => {
      if (id && !read) markEntryRead(id);
      const target = findTarget(targetType);
      if (isTest) {
        navigateTo('/settings/notifications');
      } else if (target && !isWithdrawn && isModuleEnabled(tenant, target.moduleKey)) {
        navigateTo(appendAction(target.getPath(targetId), action));
      } else {
        showToast(t('common.unavailable.title'));
      }
    },
    [markEntryRead, t, tenant],
  );
}
