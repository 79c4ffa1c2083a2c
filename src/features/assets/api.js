import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { getListKey } from '@/lib/queries/queryKeys';

export function useAssetsQuery() {
  return useListQuery(getListKey('asset'), '/assets');
}

export function useAssetQuery(id) {
  return useDetailQuery('asset', '/assets/{id}', id, { startsFromList: true });
}
