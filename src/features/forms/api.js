import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findPagedItem, usePagedQuery } from '@/lib/api/pagination';
import { getDetailKey, queryKeys } from '@/lib/queryKeys';
import { useApi } from '@/lib/session/hooks';

import { useOutboxStore } from './outbox/outboxStore';

/** @typedef {import('@/lib/api/schema').components['schemas']['FormResponse']} Form */

const FORM_LIST_KEY = [...queryKeys.forms, 'list'];
const SUBMISSIONS_KEY = [...queryKeys.forms, 'submissions'];

function useListQuery(queryKey, path) {
  const api = useApi();
  const fetchPage = (cursor) => api.get(path, { params: { query: { cursor } } });
  return usePagedQuery({ queryKey, fetchPage });
}

export function useFormsQuery() {
  return useListQuery(FORM_LIST_KEY, '/forms');
}

export function useSubmissionsQuery() {
  return useListQuery([...SUBMISSIONS_KEY, 'list'], '/submissions');
}

export function useFormQuery(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(queryKeys.forms, id),
    queryFn: () => api.get('/forms/{id}', { params: { path: { id } } }),
    initialData: () => findPagedItem(queryClient, FORM_LIST_KEY, id),
    initialDataUpdatedAt: 0,
  });
}

export function useSubmissionQuery(id) {
  const api = useApi();
  const lastSubmission = useOutboxStore((state) => state.lastSubmission);
  return useQuery({
    queryKey: getDetailKey(SUBMISSIONS_KEY, id),
    queryFn: () => api.get('/submissions/{id}', { params: { path: { id } } }),
    initialData: lastSubmission?.id === id ? lastSubmission : undefined,
  });
}
