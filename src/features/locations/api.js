import { useListQuery } from '@/lib/api/queries';
import { queryKeys } from '@/lib/queries/queryKeys';

export function useSitesQuery() {
  return useListQuery(queryKeys.locations, '/sites');
}
