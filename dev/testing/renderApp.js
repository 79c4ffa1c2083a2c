import './nativeStyles/install';

import { AppProviders } from '@/shell/AppProviders';
import { createApp } from '@/shell/createApp';
import { act, renderRouter } from 'expo-router/testing-library';

import { createTestServices } from './createTestServices';

/** Advances the fake timers that renderApp turns on, and settles the work that they start. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app at `url`. Other options go to createTestServices; pass the `services`
 * of an unmounted app instead to simulate a restart.
 */
export function renderApp({ url = '/', services: existingServices, ...serviceOptions } = {}) {
  const services = existingServices ?? createTestServices(serviceOptions);
  const app = createApp(services);
  const { unmount } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders app={app}>{children}</AppProviders>,
  });
  return { ...app, backend: services.backend, unmount };
}
