import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { findListItem } from '@/lib/queries/pagination';
import { getDetailKey, getListKey } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';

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

/** `mutate` takes the `confirmation.version` that the member has read. */
export function useConfirmArticleMutation(id) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getDetailKey('article', id);
  return useApiMutation({
    mutationFn: (version) =>
      api.put('/articles/{id}/confirmation', { params: { path: { id } }, body: { version } }),
    listPatches: (version, savedArticle) => [
      { queryKey, updateData: (article) => savedArticle ?? article },
    ],
    onMutate: triggerLightHaptic,
    onSettled(savedArticle) {
      invalidateTarget(queryClient, 'article', id, { patchedKeys: savedArticle && [queryKey] });
    },
  });
}
