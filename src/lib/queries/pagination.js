import { getListKey } from './queryKeys';

export function getNextCursor(page) {
  return page.next ? new URL(page.next).searchParams.get('cursor') : undefined;
}

/** Returns the first page with every page's `results`. */
export function mergePages({ pages }) {
  return { ...pages[0], results: pages.flatMap((page) => page.results) };
}

export function mapPages(list, updatePage) {
  return { ...list, pages: list.pages.map(updatePage) };
}

/**
 * Returns `list` with a new `firstPage`. The rows pushed off the end of that page stay on it, so
 * that no gap opens before the second page.
 */
export function replaceFirstPage(list, firstPage) {
  const [previousPage, ...laterPages] = list.pages;
  const isOnFirstPage = (item) => firstPage.results.some(({ id }) => id === item.id);
  const displacedItems = previousPage.results.slice(
    previousPage.results.findLastIndex(isOnFirstPage) + 1,
  );
  const pages = [
    { ...firstPage, next: previousPage.next, results: [...firstPage.results, ...displacedItems] },
    ...laterPages.map((page) => ({
      ...page,
      results: page.results.filter((item) => !isOnFirstPage(item)),
    })),
  ];
  return { ...list, pages };
}

/** Returns the row with `id` from any cached list of `type`. */
export function findListItem(queryClient, type, id) {
  return queryClient
    .getQueriesData({ queryKey: getListKey(type) })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.results)
    .find((item) => item.id === id);
}
