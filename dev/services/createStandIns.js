import { createNetworkMonitor } from './networkMonitor';

/** The stand-ins that the browser preview and the Jest tests share. */
export function createStandIns() {
  return {
    networkMonitor: createNetworkMonitor(),
    crashReporter: { recordError: (error) => console.error(error) },
    // A browser owns its image cache and has no hardware Back button.
    imageCache: { clearImages: async () => {} },
    backHandler: { addEventListener: () => ({ remove() {} }) },
  };
}
