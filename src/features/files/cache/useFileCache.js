import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';

import { useMembership, useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

import { createFileCache } from './createFileCache';

const FileCacheContext = createContext(null);

/** Owns the file cache of the MembershipProvider around it, and lives as long. */
export function FileCacheProvider({ children }) {
  const services = useServices();
  const { connection } = useSession();
  const { api, storage, membershipId } = useMembership();
  const [fileCache] = useState(() =>
    createFileCache({ services, connection, api, storage, membershipId }),
  );
  return <FileCacheContext value={fileCache}>{children}</FileCacheContext>;
}

export function useFileCache() {
  return use(FileCacheContext);
}

export function useFileCacheState(selector) {
  return useStore(useFileCache().store, selector);
}
