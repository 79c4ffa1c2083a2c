import { useDetailQuery, useListQuery } from '@/lib/api/queries';
import { queryKeys } from '@/lib/queries/queryKeys';

const LIST_KEY = [...queryKeys.assets, 'list'];

export function useAssetsQuery() {
  return useListQuery(LIST_KEY, '/assets');
}

export function useAssetQuery(id) {
  return useDetailQuery(queryKeys.assets, '/assets/{id}', id, { listKey: LIST_KEY });
}
