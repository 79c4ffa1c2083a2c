import { router } from 'expo-router';
import { useCallback } from 'react';

import { findTarget } from '@/lib/navigation/modules';
import { setPendingLink } from '@/lib/navigation/pendingLinkStore';
import { useMembership } from '@/lib/session/hooks';

const ALL_TASKS_PATH = '/tasks?scope=all';

/**
 * Returns the function that opens an entry in its organisation. After a switch of organisation,
 * going back returns to the list of all.
 */
export function useOpenEntry(selectTask) {
  const activeMembershipId = useMembership().membershipId;
  return useCallback(
    ({ type, id }, membershipId) => {
      const path = findTarget(type).getPath(id);
      if (membershipId !== activeMembershipId) {
        const paths = type === 'task' ? [`${ALL_TASKS_PATH}&taskId=${id}`] : [ALL_TASKS_PATH, path];
        setPendingLink({ membershipId, paths });
      } else if (type === 'task') {
        selectTask(id);
      } else {
        router.navigate(path);
      }
    },
    [activeMembershipId, selectTask],
  );
}
