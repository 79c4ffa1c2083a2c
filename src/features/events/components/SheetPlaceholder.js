import { RetryCard } from '@/components/RetryCard';
import { Skeleton, SkeletonRows } from '@/components/ui';

/** What a sheet shows until `query` has its rows. */
export function SheetPlaceholder({ query, errorTitle }) {
  if (query.error && !query.isFetching) return <RetryCard title={errorTitle} query={query} />;
  return (
    <Skeleton>
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
