import { useListQuery } from '@/lib/queries/hooks';
import { getListKey } from '@/lib/queries/queryKeys';

export function useSitesQuery() {
  return useListQuery(getListKey('site'), '/sites');
}
