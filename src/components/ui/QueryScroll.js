import { getAvailableData } from '@/lib/api/getAvailableData';

import { ScrollContent } from './ScrollContent';
import { DetailSkeleton } from './Skeleton';
import { QueryPlaceholder } from './StateViews';
import { useRefreshControl } from './useRefreshControl';

/** The body of a detail screen in all its states. `children` is a function of the data. */
export function QueryScroll({
  query,
  errorTitle,
  skeleton = <DetailSkeleton />,
  children,
  ...props
}) {
  const refreshControl = useRefreshControl(query);
  const data = getAvailableData(query);
  return (
    <ScrollContent refreshControl={refreshControl} {...props}>
      {data === undefined ? (
        <QueryPlaceholder query={query} errorTitle={errorTitle} skeleton={skeleton} />
      ) : (
        children(data)
      )}
    </ScrollContent>
  );
}
