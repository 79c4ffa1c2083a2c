import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { getListKey } from '@/lib/queries/queryKeys';

import { useOutboxStore } from './outbox/outboxStore';

/** @typedef {import('@/lib/api/schema').components['schemas']['FormResponse']} Form */

/** @param {'forms' | 'submissions'} listName */
export function useFormsListQuery(listName) {
  return useListQuery(getListKey('form', listName), `/${listName}`);
}

export function useFormQuery(id) {
  return useDetailQuery('form', '/forms/{id}', id, { startsFromList: true });
}

export function useSubmissionQuery(id) {
  const lastSubmission = useOutboxStore((state) => state.lastSubmission);
  return useDetailQuery('submission', '/submissions/{id}', id, {
    initialData: lastSubmission?.id === id ? lastSubmission : undefined,
    initialDataUpdatedAt: Date.now,
  });
}
