import { useListQuery } from '@/lib/api/queries';
import { queryKeys } from '@/lib/queryKeys';

export function useSitesQuery() {
  return useListQuery(queryKeys.locations, '/sites');
}
