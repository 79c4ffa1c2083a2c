import { useStore } from 'zustand';

import { useMembership, useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { createFileCache } from './createFileCache';

// A membership's API client lives as long as the membership is the active one.
const fileCachesByApi = new WeakMap();

function getFileCache(options) {
  if (!fileCachesByApi.has(options.api)) fileCachesByApi.set(options.api, createFileCache(options));
  return fileCachesByApi.get(options.api);
}

export function useFileCache() {
  const services = useServices();
  const { connection } = useSession();
  const { api, storage, membershipId } = useMembership();
  return getFileCache({ services, connection, api, storage, membershipId });
}

export function useFileCacheState(selector) {
  return useStore(useFileCache().store, selector);
}
