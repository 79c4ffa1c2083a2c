import { partialMatchKey, replaceEqualDeep } from '@tanstack/react-query';

import { i18n } from '@/i18n';

import { mapPages, mergePages } from './pagination';
import { getDetailsKey, getListKey } from './queryKeys';
import { BELL_UPDATE_TYPE } from './updates';
import { ApiError } from '../api/ApiError';
import { findTarget } from '../navigation/modules';

/** @import { Query } from '@tanstack/react-query' */

// The limit of POST /withdrawals/lookup.
export const MAX_TARGET_COUNT = 1000;

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/** Returns the objects in `value` that name their own type: agenda entries and search results. */
function listTypedEntries(value) {
  if (!isObject(value)) return [];
  if (value.id && findTarget(value.type)) return [{ type: value.type, id: value.id }];
  return Object.values(value).flatMap(listTypedEntries);
}

function findDetailId(queryKey) {
  const [type, , id] = queryKey;
  return partialMatchKey(queryKey, getDetailsKey(type)) ? id : undefined;
}

function holdsBell(queryKey, data) {
  return data !== undefined && partialMatchKey(queryKey, getListKey(BELL_UPDATE_TYPE));
}

/** A cancellation keeps its text when its target is withdrawn. */
function canBeWithdrawn({ isWithdrawn, isCancellation }) {
  return !isWithdrawn && !isCancellation;
}

function listBellTargets(list) {
  const entries = mergePages(list).results.filter(canBeWithdrawn);
  return entries.map(({ targetType, targetId }) => ({ type: targetType, id: targetId }));
}

/** Returns the bell's `list` with the entries about `ids` as the server now renders them. */
function withdrawBellEntries(list, ids) {
  const title = i18n.t('common.unavailable.title');
  const updateEntry = (entry) =>
    canBeWithdrawn(entry) && ids.includes(entry.targetId)
      ? { ...entry, title, body: '', isWithdrawn: true, event: null, meeting: null }
      : entry;
  return mapPages(list, (page) => ({ ...page, results: page.results.map(updateEntry) }));
}

/** @param {Query} query */
function listTargets({ queryKey, state: { data } }) {
  if (holdsBell(queryKey, data)) return listBellTargets(data);
  const [type] = queryKey;
  if (data === undefined || !findTarget(type)) return listTypedEntries(data);
  const detailId = findDetailId(queryKey);
  if (detailId) return [{ type, id: detailId }];
  if (!partialMatchKey(queryKey, getListKey(type))) return [];
  const rows = data.pages.flatMap(({ results, folders = [] }) => [...results, ...folders]);
  return rows.filter(({ id }) => id).map(({ id }) => ({ type, id }));
}

/**
 * Returns the ids of the items in `queries` that the member can no longer see.
 *
 * @param {import('../api/createApiClient').ApiClient} api
 * @param {Query[]} queries
 */
export async function fetchWithdrawnIds(api, queries) {
  const targetsById = new Map(queries.flatMap(listTargets).map((target) => [target.id, target]));
  const targets = [...targetsById.values()];
  const withdrawnIds = [];
  for (let index = 0; index < targets.length; index += MAX_TARGET_COUNT) {
    const body = { targets: targets.slice(index, index + MAX_TARGET_COUNT) };
    withdrawnIds.push(...(await api.post('/withdrawals/lookup', { body })).withdrawnIds);
  }
  return withdrawnIds;
}

/** Returns a copy of `value` whose arrays, at any depth, hold no item with one of `ids`. */
function omitItems(value, ids) {
  if (!isObject(value)) return value;
  if (Array.isArray(value)) {
    return value.filter((item) => !ids.includes(item?.id)).map((item) => omitItems(item, ids));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, omitItems(child, ids)]),
  );
}

function isKeyedByAny({ queryKey }, ids) {
  return queryKey.some((part) => ids.includes(part));
}

/**
 * Removes the items with `ids` from `queries`. A query of such an item becomes a 404.
 *
 * @param {Query[]} queries
 */
export function removeFromQueries(queries, ids) {
  for (const query of queries) {
    const previousData = query.state.data;
    if (isKeyedByAny(query, ids)) {
      const error = new ApiError('not_found', { status: 404 });
      query.setState({ data: undefined, status: 'error', error, errorUpdatedAt: Date.now() });
    } else {
      const removeItems = holdsBell(query.queryKey, previousData) ? withdrawBellEntries : omitItems;
      const data = replaceEqualDeep(previousData, removeItems(previousData, ids));
      if (data !== previousData) query.setState({ data, isInvalidated: true });
    }
  }
}

/**
 * Drops the data of `missingQuery`, which has answered 404, and its item from all `queries`.
 * Otherwise a later offline error would replace the 404, and show that data again.
 */
export function removeMissingData(missingQuery, queries) {
  const detailId = findDetailId(missingQuery.queryKey);
  if (detailId) removeFromQueries(queries, [detailId]);
  else missingQuery.setState({ data: undefined });
}
