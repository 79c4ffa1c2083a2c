import { useInfiniteQuery } from '@tanstack/react-query';

function getNextCursor(page) {
  return page.next ? new URL(page.next).searchParams.get('cursor') : undefined;
}

function mergePages({ pages }) {
  return { ...pages[0], results: pages.flatMap((page) => page.results) };
}

/** Loads `{results, next}` pages. `data` is the first page with every page's `results`. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    // A persisted first page has the parameter null.
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: mergePages,
    ...options,
  });
}

/** Maps every item of the paged queries under `queryKey`. */
export function updatePagedItems(queryClient, queryKey, updateItem) {
  queryClient.setQueriesData(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, results: page.results.map(updateItem) })),
      },
  );
}

/** Returns the item with `id` from any paged query under `queryKey`, to draw its detail at once. */
export function findPagedItem(queryClient, queryKey, id) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.results)
    .find((item) => item.id === id);
}
