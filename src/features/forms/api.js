import { getAvailableData } from '@/lib/api/getAvailableData';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { getListKey } from '@/lib/queries/queryKeys';

import { useOutboxStore } from './outbox/outboxStore';

/** @typedef {import('@/lib/api/schema').components['schemas']['FormResponse']} Form */

/** @param {'forms' | 'submissions'} listName */
export function useFormsListQuery(listName) {
  return useListQuery(getListKey(listName === 'forms' ? 'form' : 'submission'), `/${listName}`);
}

export function useFormQuery(id) {
  return useDetailQuery('form', '/forms/{id}', id, { startsFromList: true });
}

/** `submission` is the outbox's latest response while that is newer than the query's data. */
export function useSubmission(id) {
  const lastSubmission = useOutboxStore((state) => state.lastSubmission);
  const sentSubmission = lastSubmission?.id === id ? lastSubmission : undefined;
  const query = useDetailQuery('submission', '/submissions/{id}', id, {
    initialData: sentSubmission,
    // A decision may have been made since the response.
    initialDataUpdatedAt: sentSubmission?.decision ? 0 : Date.now,
  });
  const data = getAvailableData(query);
  return { query, submission: sentSubmission?.revision > data?.revision ? sentSubmission : data };
}
