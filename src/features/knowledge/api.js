import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { queryKeys } from '@/lib/queries/queryKeys';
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
  return useListQuery(
    [...queryKeys.knowledge, 'articles', categoryId],
    '/categories/{id}/articles',
    { path: { id: categoryId } },
  );
}

export function useArticleQuery(id) {
  return useDetailQuery(queryKeys.knowledge, '/articles/{id}', id);
}
