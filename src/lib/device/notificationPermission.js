import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useServices } from '@/services/ServicesContext';

const WAS_OFFERED_KEY = 'wasNotificationPermissionOffered';

/** NotificationRuntime keeps `status` current, and PermissionSheet renders `isOfferOpen`. */
export const permissionStore = createStore(() => ({ status: null, isOfferOpen: false }));

function createPermissionActions({ pushGateway, cacheStorage, linkOpener }) {
  async function refreshStatus() {
    permissionStore.setState({ status: await pushGateway.getPermissionStatus() });
  }

  async function requestPermission() {
    permissionStore.setState({ status: await pushGateway.requestPermission() });
  }

  async function offerPermission() {
    await refreshStatus();
    if (permissionStore.getState().status !== 'undetermined') return;
    if (await cacheStorage.getItem(WAS_OFFERED_KEY)) return;
    permissionStore.setState({ isOfferOpen: true });
    await cacheStorage.setItem(WAS_OFFERED_KEY, 'true');
  }

  return {
    refreshStatus,
    requestPermission,
    offerPermission,
    openSettings: () => linkOpener.openSettings(),
  };
}

/**
 * `status` is 'granted', 'denied', 'undetermined' (the system can still ask), or null until read.
 * `offerPermission` opens the explaining sheet, once per installation and only if the system can
 * still ask; `requestPermission` shows the system's prompt. The functions are stable.
 */
export function useNotificationPermission() {
  const services = useServices();
  const status = useStore(permissionStore, (state) => state.status);
  const actions = useMemo(() => createPermissionActions(services), [services]);
  return { status, ...actions };
}
