import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { queryKeys } from '@/lib/queries/queryKeys';

import { useOutboxStore } from './outbox/outboxStore';

/** @typedef {import('@/lib/api/schema').components['schemas']['FormResponse']} Form */

const FORM_LIST_KEY = [...queryKeys.forms, 'list'];
const SUBMISSIONS_KEY = [...queryKeys.forms, 'submissions'];
const LIST_KEYS = { forms: FORM_LIST_KEY, submissions: [...SUBMISSIONS_KEY, 'list'] };

/** @param {'forms' | 'submissions'} listName */
export function useFormsListQuery(listName) {
  return useListQuery(LIST_KEYS[listName], `/${listName}`);
}

export function useFormQuery(id) {
  return useDetailQuery(queryKeys.forms, '/forms/{id}', id, { listKey: FORM_LIST_KEY });
}

export function useSubmissionQuery(id) {
  const lastSubmission = useOutboxStore((state) => state.lastSubmission);
  return useDetailQuery(SUBMISSIONS_KEY, '/submissions/{id}', id, {
    initialData: lastSubmission?.id === id ? lastSubmission : undefined,
    initialDataUpdatedAt: Date.now,
  });
}
