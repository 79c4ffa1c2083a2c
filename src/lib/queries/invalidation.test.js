import { InfiniteQueryObserver, QueryClient, QueryObserver } from '@tanstack/react-query';

import { invalidateTarget } from './invalidation';
import { mergePages } from './pagination';
import { buildItemPatches, commitPatches } from './patches';
import { getDetailKey, getListKey, HOME_KEY } from './queryKeys';

const LIST_KEY = getListKey('post');

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
  });
});

/** Caches `data` as the query of a focused screen. Returns its `queryFn`. */
function observeQuery(queryKey, data) {
  const queryFn = jest.fn().mockResolvedValue(data);
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: data }).subscribe(() => {});
  return queryFn;
}

function buildPage(ids, next = null) {
  return { results: ids.map((id) => ({ id })), next };
}

/** Caches the pages [a, b] and [c], after which the server gains the post 'new'. */
function observeTwoPages() {
  const queryFn = jest.fn(async ({ pageParam }) =>
    pageParam ? buildPage(['b', 'c']) : buildPage(['new', 'a'], 'a'),
  );
  new InfiniteQueryObserver(queryClient, {
    queryKey: LIST_KEY,
    queryFn,
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    initialData: { pages: [buildPage(['a', 'b'], 'b'), buildPage(['c'])], pageParams: [null, 'b'] },
  }).subscribe(() => {});
  return queryFn;
}

it('refetches a query of another type that embeds the id', async () => {
  const queryFn = observeQuery(getDetailKey('event', 'a'), { id: 'a', site: { id: 'b' } });

  await invalidateTarget(queryClient, 'site', 'b');

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('does not refetch the detail of another id', async () => {
  const queryFn = observeQuery(getDetailKey('event', 'a'), { id: 'a' });

  await invalidateTarget(queryClient, 'event', 'b');

  expect(queryFn).not.toHaveBeenCalled();
});

it('refetches the dependentKeys of the type', async () => {
  const queryFn = observeQuery(HOME_KEY, { entries: [] });

  await invalidateTarget(queryClient, 'event', 'a');

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('fetches only the first page of a list that does not hold the id', async () => {
  const queryFn = observeTwoPages();

  await invalidateTarget(queryClient, 'post', 'new');

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('keeps every loaded row when the first page gains one', async () => {
  observeTwoPages();

  await invalidateTarget(queryClient, 'post', 'new');

  const { results } = mergePages(queryClient.getQueryData(LIST_KEY));
  expect(results.map(({ id }) => id)).toEqual(['new', 'a', 'b', 'c']);
});

it('leaves a hidden query stale after a patch', async () => {
  const queryKey = getDetailKey('post', 'a');
  const markRead = (post) => ({ ...post, isRead: true });
  queryClient.setQueryData(queryKey, { id: 'a' });
  await invalidateTarget(queryClient, 'post', 'a');

  commitPatches(queryClient, buildItemPatches('post', 'a', markRead));

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

it('leaves a hidden query stale after the response to an earlier request', async () => {
  queryClient.setQueryData(HOME_KEY, { entries: [] });
  const queryFn = async () => ({ entries: [] });
  const request = queryClient.prefetchQuery({ queryKey: HOME_KEY, queryFn, staleTime: 0 });

  await invalidateTarget(queryClient, 'post', 'a');
  await request;

  expect(queryClient.getQueryState(HOME_KEY).isInvalidated).toBe(true);
});
