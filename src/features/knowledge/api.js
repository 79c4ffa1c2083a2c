import { useQuery, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '@/lib/api/pagination';
import { getDetailKey, queryKeys } from '@/lib/queryKeys';
import { useApi } from '@/lib/session/hooks';

const CATEGORY_LIST_KEY = [...queryKeys.knowledge, 'categories'];

export function useCategoriesQuery() {
  const api = useApi();
  return useQuery({ queryKey: CATEGORY_LIST_KEY, queryFn: () => api.get('/categories') });
}

/** Returns the category from the cached list, to title its screen before its articles load. */
export function useCachedCategory(id) {
  const categories = useQueryClient().getQueryData(CATEGORY_LIST_KEY)?.results;
  return categories?.find((category) => category.id === id);
}

export function useArticlesQuery(categoryId) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.knowledge, 'articles', categoryId],
    fetchPage: (cursor) =>
      api.get('/categories/{id}/articles', {
        params: { path: { id: categoryId }, query: { cursor } },
      }),
  });
}

export function useArticleQuery(id) {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(queryKeys.knowledge, id),
    queryFn: () => api.get('/articles/{id}', { params: { path: { id } } }),
  });
}
