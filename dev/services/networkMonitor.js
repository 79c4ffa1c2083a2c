import { createStore } from 'zustand/vanilla';

/** A network state that the dev panel and tests switch with `setConnected`. */
export function createNetworkMonitor() {
  const store = createStore(() => true);
  return {
    setConnected: (isConnected) => store.setState(isConnected),
    isConnected: store.getState,
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe((isConnected) => listener(isConnected));
    },
  };
}
