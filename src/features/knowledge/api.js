import { useQueryClient } from '@tanstack/react-query';

import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { findListItem } from '@/lib/queries/pagination';
import { getListKey } from '@/lib/queries/queryKeys';

/** The key is an article list's, because a category counts its articles. */
export function useCategoriesQuery() {
  return useListQuery(getListKey('article', 'categories'), '/categories');
}

/**
 * Returns the category from the cached list, to title its screen before its articles load.
 *
 * @returns {import('@/lib/api/schema').components['schemas']['CategoryResponse'] | undefined}
 */
export function useCachedCategory(id) {
  return findListItem(useQueryClient(), 'article', id);
}

export function useArticlesQuery(categoryId) {
  return useListQuery(getListKey('article', categoryId), '/categories/{id}/articles', {
    path: { id: categoryId },
  });
}

export function useArticleQuery(id) {
  return useDetailQuery('article', '/articles/{id}', id);
}
