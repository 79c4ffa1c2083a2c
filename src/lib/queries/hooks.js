import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { findListItem, getNextCursor, mergePages } from './pagination';
import { usePendingOverlay } from './patches';
import { getDetailKey } from './queryKeys';
import { useApi } from '../session/hooks';

/** @import { UseInfiniteQueryResult, UseQueryOptions, UseQueryResult } from '@tanstack/react-query' */
/** @import { ApiError } from '../api/ApiError' */
/** @import { ApiPath, RequestOptions, ResponseBody } from '../api/createApiClient' */

/**
 * `useQuery` for a screen's server data. It fetches only while the screen is focused, and its
 * `data` includes pending changes.
 *
 * @template Data
 * @param {Omit<UseQueryOptions<Data, ApiError>, 'enabled' | 'select'>} options
 * @returns {UseQueryResult<Data, ApiError>}
 */
export function useScreenQuery(options) {
  const isFocused = useIsFocused();
  const applyOverlay = usePendingOverlay(options.queryKey);
  return useQuery({ ...options, enabled: isFocused, select: applyOverlay });
}

/**
 * `useScreenQuery` for `{results, next}` pages. `data` is the first page with every page's
 * `results`.
 *
 * @template Page
 * @param {unknown[]} queryKey
 * @param {(cursor?: string) => Promise<Page>} fetchPage
 * @returns {UseInfiniteQueryResult<Page, ApiError>}
 */
export function usePagedQuery(queryKey, fetchPage) {
  const isFocused = useIsFocused();
  const applyOverlay = usePendingOverlay(queryKey);
  const select = useCallback((list) => mergePages(applyOverlay(list)), [applyOverlay]);
  return useInfiniteQuery({
    queryKey,
    // A persisted first page has the parameter null.
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    enabled: isFocused,
    select,
  });
}

/**
 * Pages through the active tenant's `apiPath`.
 *
 * @template {ApiPath<'get'>} Path
 * @param {unknown[]} queryKey
 * @param {Path} apiPath
 * @param {RequestOptions<'get', Path>['params']} [params]
 * @returns {UseInfiniteQueryResult<ResponseBody<'get', Path>, ApiError>}
 */
export function useListQuery(queryKey, apiPath, params = {}) {
  const api = useApi();
  return usePagedQuery(queryKey, (cursor) =>
    api.get(apiPath, { params: { ...params, query: { ...params.query, cursor } } }),
  );
}

/**
 * Loads item `id` from `apiPath`, such as '/events/{id}'. With `startsFromList`, the item's row in
 * a cached list of `type` is the data until the response arrives.
 *
 * @template {ApiPath<'get'>} Path
 * @param {string} type
 * @param {Path} apiPath
 * @param {string} id
 * @param {{startsFromList?: boolean} & Partial<UseQueryOptions>} [options]
 * @returns {UseQueryResult<ResponseBody<'get', Path>, ApiError>}
 */
export function useDetailQuery(type, apiPath, id, { startsFromList = false, ...options } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: getDetailKey(type, id),
    queryFn: () => api.get(apiPath, { params: { path: { id } } }),
    initialData: () => (startsFromList ? findListItem(queryClient, type, id) : undefined),
    initialDataUpdatedAt: 0,
    ...options,
  });
}
