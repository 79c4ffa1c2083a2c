import { useEffect } from 'react';

import { holdsId } from '@/lib/queries/invalidation';
import { useSession } from '@/lib/session/hooks';
import { listActiveMemberships } from '@/lib/session/selectors';

function listDependantIds(account, membershipId) {
  const membership = listActiveMemberships(account).find(({ id }) => id === membershipId);
  return membership?.dependants?.map(({ id }) => id) ?? [];
}

/** @param {import('@/lib/queries/createQueryCaches').MembershipCache} cache */
async function resetQueriesWithIds({ queryClient, restoration }, ids) {
  await restoration;
  await queryClient.resetQueries({ predicate: (query) => ids.some((id) => holdsId(query, id)) });
}

/** Drops every cached response that names a dependant once the account no longer lists them. */
export function GuardianshipRuntime() {
  const session = useSession();

  useEffect(() => {
    function handleChange({ account }, { account: previousAccount }) {
      for (const { id: membershipId } of listActiveMemberships(account)) {
        const currentIds = listDependantIds(account, membershipId);
        const previousIds = listDependantIds(previousAccount, membershipId);
        const formerIds = previousIds.filter((id) => !currentIds.includes(id));
        if (formerIds.length > 0) {
          resetQueriesWithIds(session.queryCaches.getCache(membershipId), formerIds);
        }
      }
    }
    return session.store.subscribe(handleChange);
  }, [session]);

  return null;
}
