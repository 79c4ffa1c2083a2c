import { partialMatchKey } from '@tanstack/react-query';

import { replaceFirstPage } from './pagination';
import { getListKey, HOME_KEY } from './queryKeys';
import { BELL_UPDATE_TYPE, FULL_UPDATE_TYPE } from './updates';
import { ApiError } from '../api/ApiError';
import { findTarget } from '../navigation/modules';

/** @import { Query, QueryClient } from '@tanstack/react-query' */
/** @import { Update } from './updates' */

const UNREAD_COUNT_KEYS = [getListKey(BELL_UPDATE_TYPE), HOME_KEY];

function matchesAnyKey(query, queryKeys) {
  return queryKeys.some((queryKey) => partialMatchKey(query.queryKey, queryKey));
}

function isIdle(query) {
  return query.state.fetchStatus === 'idle';
}

function containsId(value, id) {
  if (typeof value !== 'object' || value === null) return value === id;
  return Object.values(value).some((child) => containsId(child, id));
}

export function holdsId({ queryKey, state }, id) {
  return containsId([queryKey, state.data], id);
}

/**
 * Returns how much of `query` an update outdates: 'all', its 'firstPage', a count that can wait
 * until the screen is next shown ('deferred'), or nothing (null).
 *
 * @param {Query} query
 * @param {Update} update
 */
function getRefetchScope(query, { type, id, isPersonal }) {
  if (type === FULL_UPDATE_TYPE) return 'all';
  if (type === BELL_UPDATE_TYPE) return matchesAnyKey(query, UNREAD_COUNT_KEYS) ? 'all' : null;
  const target = findTarget(type);
  if (!target) return null;
  if (id && holdsId(query, id)) return 'all';
  if (matchesAnyKey(query, [getListKey(type)])) {
    return isIdle(query) && query.state.data?.pages.length > 1 ? 'firstPage' : 'all';
  }
  if (!matchesAnyKey(query, target.dependentKeys)) return null;
  return target.requiresReply && !isPersonal ? 'deferred' : 'all';
}

/** @param {Query} query */
async function refetchFirstPage(query) {
  try {
    const firstPage = await query.options.queryFn({ pageParam: null });
    query.setState({ data: replaceFirstPage(query.state.data, firstPage) });
  } catch (error) {
    // After an ApiError the list is still stale, so it is fetched when next shown.
    if (!(error instanceof ApiError)) throw error;
  }
}

/**
 * Marks `query` stale if any of `updates` concerns it. On the focused screen it is refetched, once;
 * on any other screen, when that is next shown.
 */
async function refreshQuery(queryClient, query, updates) {
  const scopes = updates.map((update) => getRefetchScope(query, update)).filter(Boolean);
  if (scopes.length === 0) return;
  const filters = { queryKey: query.queryKey, exact: true };
  // The response to a hidden screen's earlier request would mark the query fresh again.
  queryClient.cancelQueries({ ...filters, type: 'inactive' });
  query.invalidate();
  if (!query.isActive()) return;
  if (scopes.includes('all')) await queryClient.refetchQueries(filters);
  else if (scopes.includes('firstPage')) await refetchFirstPage(query);
}

/** A query with `meta.isLocal` reads the device, so no change on the server outdates it. */
export function listServerQueries(queryClient) {
  return queryClient.getQueryCache().findAll({ predicate: ({ meta }) => !meta?.isLocal });
}

/**
 * @param {QueryClient} queryClient
 * @param {Update[]} updates
 */
export function applyUpdates(queryClient, updates) {
  const queries = listServerQueries(queryClient);
  return Promise.all(queries.map((query) => refreshQuery(queryClient, query, updates)));
}

/**
 * Refreshes whatever holds, or may gain, a target that the member has changed.
 *
 * @param {QueryClient} queryClient
 * @param {string} type
 * @param {string | null} id Null when many items of `type` have changed.
 * @param {{patchedKeys?: unknown[][]}} [options] `patchedKeys` are the queries that the response
 *   has brought up to date. They are refetched only if an older request is in flight.
 */
export function invalidateTarget(queryClient, type, id, { patchedKeys = [] } = {}) {
  const isCurrent = (query) => matchesAnyKey(query, patchedKeys) && isIdle(query);
  const queries = listServerQueries(queryClient).filter((query) => !isCurrent(query));
  const updates = [{ type, id, isPersonal: true }];
  return Promise.all(queries.map((query) => refreshQuery(queryClient, query, updates)));
}
