import {
  partialMatchKey,
  replaceEqualDeep,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { mapPages } from './pagination';
import { AGENDA_KEY, getDetailsKey, getListKey, HOME_KEY } from './queryKeys';
import { BELL_UPDATE_TYPE } from './updates';

/**
 * @typedef {object} Patch A change to the data of every query under `queryKey`.
 * @property {import('@tanstack/react-query').QueryClient} [queryClient] Defaults to that of the
 *   active membership.
 * @property {unknown[]} queryKey
 * @property {(data: any) => any} updateData Returns new data, and leaves its argument unchanged.
 */

/**
 * Returns the patches that map every cached item of `type`: details, rows, agenda and bell entries.
 *
 * @returns {Patch[]}
 */
export function buildTypePatches(type, updateItem) {
  const updatePage = (page) => ({ ...page, results: page.results.map(updateItem) });
  const updateEntry = (entry) =>
    entry.type === type ? { ...entry, detail: updateItem(entry.detail) } : entry;
  const updateEntries = (data) => ({ ...data, entries: data.entries.map(updateEntry) });
  const updateHome = (home) => ({
    ...updateEntries(home),
    replyEntries: home.replyEntries.map(updateEntry),
    postEntries: home.postEntries.map(updateEntry),
  });
  const updateBellEntry = (entry) =>
    entry[type] ? { ...entry, [type]: updateItem(entry[type]) } : entry;
  const updateBellPage = (page) => ({ ...page, results: page.results.map(updateBellEntry) });
  return [
    {
      queryKey: getListKey(BELL_UPDATE_TYPE),
      updateData: (list) => mapPages(list, updateBellPage),
    },
    { queryKey: getDetailsKey(type), updateData: updateItem },
    { queryKey: getListKey(type), updateData: (list) => mapPages(list, updatePage) },
    { queryKey: AGENDA_KEY, updateData: updateEntries },
    { queryKey: HOME_KEY, updateData: updateHome },
  ];
}

/** Returns the patches that map every cached copy of one item. */
export function buildItemPatches(type, id, updateItem) {
  return buildTypePatches(type, (item) => (item.id === id ? updateItem(item) : item));
}

/**
 * Writes confirmed `patches` to the cache. Unlike `setQueryData`, it leaves a stale query stale.
 *
 * @param {import('@tanstack/react-query').QueryClient} activeClient
 * @param {Patch[]} patches
 */
export function commitPatches(activeClient, patches) {
  for (const { queryClient = activeClient, queryKey, updateData } of patches) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      const previousData = query.state.data;
      if (previousData === undefined) continue;
      const data = replaceEqualDeep(previousData, updateData(previousData));
      if (data !== previousData) query.setState({ data });
    }
  }
}

/**
 * Returns a function that applies the patches of pending mutations to the data of `queryKey`.
 * The cache holds only confirmed data, so a refetch cannot revert a pending change and a failure
 * needs no rollback.
 */
export function usePendingOverlay(queryKey) {
  const activeClient = useQueryClient();
  const listMatchingPatches = ({ state }) =>
    state.context?.patches.filter((patch) => partialMatchKey(queryKey, patch.queryKey)) ?? [];
  const patchLists = useMutationState({
    filters: {
      status: 'pending',
      predicate: (mutation) => listMatchingPatches(mutation).length > 0,
    },
    select: listMatchingPatches,
  });
  return useCallback(
    (confirmedData, queryClient = activeClient) =>
      patchLists
        .flat()
        .filter((patch) => (patch.queryClient ?? activeClient) === queryClient)
        .reduce((data, { updateData }) => updateData(data), confirmedData),
    [patchLists, activeClient],
  );
}
